import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space, TOUCH } from '../../theme';
import { textSize } from '../../theme/textSize';
import { useLargeText } from '../../theme/useLargeText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { useSurface } from './Surface';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchBox({ label, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inset } = useSurface();
  const large = useLargeText();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, styles[inset], focused && styles.focused]}>
      <Icon of={Search} size={18} color="quiet" />
      <Input
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={large ? t('common.search') : label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          size={16}
          color="quiet"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.small,
    outlineOffset: -2,
  },
  page: { backgroundColor: colors.page },
  canvas: { backgroundColor: colors.canvas },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    fontSize: textSize(16),
  },
}));
