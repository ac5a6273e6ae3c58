import { useTranslate } from '../../context/LanguageContext';
import { errorText } from '../../i18n/errorText';
import {
  unreadableIn,
  withdrawUpload,
} from '../../redux/features/media/mediaThunks';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import {
  discardItem,
  retryItem,
} from '../../redux/features/outbox/outboxThunks';
import { isRetryable } from '../../services/failure';
import { confirm, toast } from '../prompts';
import { useAppStore } from '../redux';

/** With no answer from the server, it is only certain of a message whose files are not up yet. */
const cannotHaveArrived = ({ error, attachments }: PendingSend): boolean =>
  (error !== null && error.code !== 'damaged' && !isRetryable(error)) ||
  attachments.some(file => !file.uploadedId);

export function usePendingActions(send: PendingSend): {
  /** Why it failed, if it has. */
  reason: string | null;
  retry(): void;
  discard(): Promise<void>;
  /** Asks first if a file would be lost for good. */
  withdraw(): Promise<void>;
} {
  const t = useTranslate();
  const store = useAppStore();
  const { id, error } = send;

  function explain(): string {
    if (error?.code === 'message_unavailable') {
      return t(
        `chats.sourceGone.${send.forwardedFromId ? 'forward' : 'quote'}`,
      );
    }
    const file = unreadableIn(send);
    if (!file) return errorText(error);
    return t('media.unreadable', {
      name: file.fileName,
      reason: errorText(error),
    });
  }

  return {
    reason: error && explain(),
    retry: () => store.dispatch(retryItem(id)),
    async discard() {
      const sure = await confirm({
        title: t('chats.stranded.discardTitle'),
        text: t(
          cannotHaveArrived(send)
            ? 'chats.stranded.discardText'
            : 'chats.stranded.discardUnsure',
        ),
        action: t('common.discard'),
        destructive: true,
      });
      if (!sure) return;
      if (id in store.getState().outbox.items) store.dispatch(discardItem(id));
      else toast(t('chats.stranded.alreadySent'), { failed: true });
    },
    async withdraw() {
      const sure =
        !send.attachments.some(file => file.onlyCopy) ||
        (await confirm({
          title: t('chats.stranded.discardTitle'),
          text: t('media.onlyCopyLost'),
          action: t('common.discard'),
          destructive: true,
        }));
      if (sure && !store.dispatch(withdrawUpload(id))) {
        toast(t('chats.stranded.alreadySent'), { failed: true });
      }
    },
  };
}
