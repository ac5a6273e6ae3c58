import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useChat } from '../../hooks/chats/useChat';
import { FLOATING, radius, space } from '../../theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touch } from '../ui/Touch';

export function JumpButton({
  chatId,
  onPress,
}: {
  chatId: string;
  onPress(): void;
}): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const count = useChat(chatId)?.unreadCount ?? 0;
  return (
    <Touch
      label={
        count > 0
          ? t('conversation.toLatestUnread', { count })
          : t('conversation.toLatest')
      }
      press="icon"
      onPress={onPress}
      style={styles.button}
    >
      <Icon of={ChevronDown} />
      <View style={styles.badge}>
        <Badge count={count} />
      </View>
    </Touch>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    boxShadow: FLOATING,
  },
  badge: { position: 'absolute', top: -10 },
}));
