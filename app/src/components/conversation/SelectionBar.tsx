import { type Chat, mayDeleteForEveryone } from '@kith/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useSelectedMessages } from '../../context/SelectedMessages';
import { copyAndSay, toastError } from '../../hooks/prompts';
import { useNames } from '../../hooks/circle/useShownName';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { useAppDispatch } from '../../hooks/redux';
import { formatDate, formatTime } from '../../i18n/format';
import { deleteMessage } from '../../redux/features/outbox/outboxThunks';
import { useBackKey } from '../../services/device/useBackKey';
import { space } from '../../theme';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ForwardSheet } from './ForwardSheet';

/** What a chat's header holds while messages are selected: their count, and what can be done with them. */
export function SelectionBar({
  chat,
}: {
  chat: Pick<Chat, 'type' | 'role' | 'request'>;
}): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { myId } = useThreadScope();
  const { messages, clear } = useSelectedMessages();
  const nameOf = useNames(messages.map(one => one.senderId));
  const [sheet, setSheet] = useState<'forward' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  const count = messages.length;
  const written = messages.filter(one => one.text);
  useBackKey(clear, sheet === null);

  function copy(): void {
    const lines = written.map(({ createdAt: at, senderId, text }) =>
      written.length > 1
        ? `[${formatDate(at)}, ${formatTime(at)}] ${nameOf(senderId)}: ${text}`
        : text,
    );
    void copyAndSay(lines.join('\n'));
    clear();
  }

  function remove(scope: 'me' | 'everyone'): void {
    Promise.all(
      messages.map(({ id }) => dispatch(deleteMessage(id, scope))),
    ).then(clear, toastError);
  }

  return (
    <>
      <IconButton icon={X} label={t('common.cancel')} onPress={clear} />
      <Text
        role="status"
        variant="button"
        numberOfLines={1}
        style={styles.count}
      >
        {t('tidying.select.count', { count })}
      </Text>
      <IconButton
        icon={Copy}
        size={20}
        label={t('common.copy')}
        disabled={written.length === 0}
        onPress={copy}
      />
      {!chat.request && (
        <IconButton
          icon={Forward}
          size={20}
          label={t('conversation.menu.forward')}
          onPress={() => setSheet('forward')}
        />
      )}
      <IconButton
        icon={Trash}
        size={20}
        color="red"
        label={t('common.delete')}
        onPress={() => setSheet('delete')}
      />
      {sheet === 'forward' && (
        <ForwardSheet messages={messages} onClose={close} onSent={clear} />
      )}
      {sheet === 'delete' && (
        <ActionSheet
          title={t('tidying.select.deleteTitle', { count })}
          onClose={close}
          actions={[
            {
              title: t('conversation.menu.deleteForMe'),
              icon: Trash,
              destructive: true,
              onPress: () => remove('me'),
            },
            messages.every(one => mayDeleteForEveryone(one, myId, chat)) && {
              title: t('conversation.menu.deleteForEveryone'),
              icon: UsersRound,
              destructive: true,
              onPress: () => remove('everyone'),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, marginLeft: space.xs, textAlign: 'left' },
});
