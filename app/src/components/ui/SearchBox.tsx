import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { radius, space, TOUCH } from '../../theme';
import { textSize } from '../../theme/textSize';
import { useLargeText } from '../../theme/useLargeText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchBox({ label, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const large = useLargeText();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon of={Search} size={18} color="quiet" />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={large ? t('common.search') : label}
        placeholderTextColor={colors.prompt}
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
    borderRadius: radius.toast,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  focused: { borderColor: colors.pink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    fontSize: textSize(16),
    color: colors.ink,
  },
}));
