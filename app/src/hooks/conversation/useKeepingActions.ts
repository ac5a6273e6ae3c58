import { type Chat, mayPin, type Message } from '@kith/protocol';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslate } from '../../context/LanguageContext';
import { queuePin, queueSave } from '../../redux/features/outbox/changeThunks';
import { toast, toastError } from '../prompts';
import { useAppDispatch } from '../redux';
import { useSaved } from '../saved/useSaved';
import { useThreadScope } from './useThreadScope';

/** Pin and Save, for a message's menu. */
export function useKeepingActions(
  chat: Chat,
  { id, pinned, deleted }: Message,
) {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { canWrite, request } = useThreadScope();
  const { offered, saved } = useSaved();
  if (!offered || deleted || request) return [];
  const isSaved = saved.some(one => one.id === id);
  return [
    canWrite &&
      mayPin(chat) && {
        title: t(pinned ? 'chats.unpin' : 'chats.pin'),
        icon: pinned ? PinOff : Pin,
        onPress: () => dispatch(queuePin(id, !pinned)).catch(toastError),
      },
    {
      title: t(isSaved ? 'keeping.unsave' : 'keeping.save'),
      icon: isSaved ? BookmarkMinus : Bookmark,
      onPress: () =>
        dispatch(queueSave(id, !isSaved)).then(() => {
          if (!isSaved) toast(t('keeping.wasSaved'));
        }, toastError),
    },
  ];
}
