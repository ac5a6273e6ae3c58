import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export function SearchPill({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const large = useLargeText();
  return (
    <Touch onPress={onPress} style={styles.pill}>
      <Icon of={Search} size={18} color="quiet" />
      <Text variant="action" color="quiet" style={styles.text}>
        {t(large ? 'common.search' : 'chats.searchMessages')}
      </Text>
    </Touch>
  );
}

const useStyles = makeStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.small,
    backgroundColor: colors.canvas,
  },
  text: { flex: 1, textAlign: 'left', fontWeight: '400' },
}));
