import { sendMessage } from '../../redux/features/outbox/outboxThunks';
import { toastError } from '../prompts';
import { useAppDispatch } from '../redux';

type Hint = (
  wishId: string,
  chatIds: string[],
  quotedMessageId?: string | null,
) => Promise<boolean>;

/** Queues a wish's card for these chats, and answers whether it is stored. */
export function useHint(): Hint {
  const dispatch = useAppDispatch();
  return async (wishId, chatIds, quotedMessageId) => {
    try {
      for (const chatId of chatIds) {
        await dispatch(sendMessage({ chatId, wishId, quotedMessageId }));
      }
      return true;
    } catch (error) {
      toastError(error);
      return false;
    }
  };
}
