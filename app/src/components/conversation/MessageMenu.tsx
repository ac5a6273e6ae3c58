// What a long press offers.
import {
  type Chat,
  editProblem,
  mayDeleteForEveryone,
  type Message,
} from '@kith/protocol';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedMessages } from '../../context/SelectedMessages';
import { confirm, copyAndSay, toastError } from '../../hooks/prompts';
import { useExcerpt } from '../../hooks/conversation/useExcerpt';
import { useKeepingActions } from '../../hooks/conversation/useKeepingActions';
import { usePendingActions } from '../../hooks/conversation/usePendingActions';
import {
  type BubblePlace,
  useThreadScope,
} from '../../hooks/conversation/useThreadScope';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { i18n } from '../../i18n';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { deleteMessage } from '../../redux/features/outbox/outboxThunks';
import { selectIsSealed } from '../../redux/features/sealing/sealingSelectors';
import type { Action } from '../ui/ActionSheet';
import { EmojiPill, type ReactingProps } from './EmojiPickers';
import { LiftedMenu } from './LiftedMenu';

const copying = (text: string | null): Action | null =>
  text
    ? {
        title: i18n.t('common.copy'),
        icon: Copy,
        onPress: () => copyAndSay(text),
      }
    : null;

export function PendingMenu({
  send,
  ...menu
}: {
  send: PendingSend;
  place: BubblePlace;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { retry, discard } = usePendingActions(send);
  const { text, error } = send;
  return (
    <LiftedMenu
      {...menu}
      label={t(error ? 'chats.status.failed' : 'chats.status.queued')}
      item={send}
      actions={[
        error && { title: t('common.retry'), icon: RotateCw, onPress: retry },
        copying(text),
        {
          title: t('common.discard'),
          icon: Trash,
          destructive: true,
          onPress: discard,
        },
      ]}
    />
  );
}

interface Props extends ReactingProps {
  chat: Chat;
  place: BubblePlace;
  onEdit(message: Message): void;
  onShow(kind: 'emoji' | 'forward' | 'receipts'): void;
}

export function MessageMenu({
  chat,
  message,
  onReact,
  onEdit,
  onShow,
  ...menu
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { myId, canWrite, canPost, request, quote } = useThreadScope();
  const { name } = useExcerpt(message.id);
  const { toggle } = useSelectedMessages();
  const present = !message.deleted;
  const readable = present && !message.seal?.problem;
  const answerable = readable && canPost;
  const beforeSeal =
    useAppSelector(state => selectIsSealed(state, chat.id)) && !message.seal;
  const keeping = useKeepingActions(chat, message);

  async function remove(scope: 'me' | 'everyone'): Promise<void> {
    const sure = await confirm({
      title: t(`conversation.confirm.${scope}`),
      text: t(`conversation.confirm.${scope}Text`),
      action: t('common.delete'),
      icon: Trash,
      destructive: true,
    });
    if (sure) {
      await dispatch(deleteMessage(message.id, scope)).catch(toastError);
    }
  }

  return (
    <LiftedMenu
      {...menu}
      label={name}
      item={message}
      pill={
        readable &&
        canWrite && (
          <EmojiPill
            message={message}
            onReact={onReact}
            onMore={() => onShow('emoji')}
          />
        )
      }
      actions={[
        answerable && {
          title: t('conversation.menu.quote'),
          icon: Reply,
          onPress: () => quote(message),
        },
        readable &&
          !request && {
            title: t('conversation.menu.forward'),
            icon: Forward,
            onPress: () => onShow('forward'),
          },
        copying(message.text),
        ...keeping,
        answerable &&
          !beforeSeal &&
          !editProblem(message, myId, Date.now()) && {
            title: t('common.edit'),
            icon: Pencil,
            onPress: () => onEdit(message),
          },
        present &&
          message.senderId === myId && {
            title: t('conversation.menu.receipts'),
            icon: CheckCheck,
            onPress: () => onShow('receipts'),
          },
        readable && {
          title: t('tidying.select.action'),
          icon: CircleCheck,
          onPress: () => toggle(message),
        },
        {
          title: t('conversation.menu.deleteForMe'),
          icon: Trash,
          destructive: true,
          onPress: () => remove('me'),
        },
        present &&
          mayDeleteForEveryone(message, myId, chat) && {
            title: t('conversation.menu.deleteForEveryone'),
            icon: UsersRound,
            destructive: true,
            onPress: () => remove('everyone'),
          },
      ]}
    />
  );
}
