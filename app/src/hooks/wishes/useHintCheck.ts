import type { Person, Wish } from '@kith/protocol';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { peopleInChats } from '../../redux/features/wishes/peopleInChats';
import { useNameOf } from '../circle/useShownName';
import { confirm } from '../prompts';
import { useAppDispatch } from '../redux';
import { useAudience } from './useAudience';

const NAMED = 3;

/** Answers a function that says whether to send a hint, and asks first if it would reach someone who cannot see the wish. */
export function useHintCheck(): (
  wish: Wish,
  chatIds: string[],
) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSharedWith = useAudience();
  const nameOf = useNameOf();

  function warningOf(people: Person[]): string {
    const names = people.map(one => nameOf(one.id, one));
    if (names.length === 1) return t('wishes.unseenBy', { name: names[0] });
    const listed = Math.min(names.length - 1, NAMED);
    const more = names.length - listed;
    return t('wishes.unseenBySeveral', {
      names: names.slice(0, listed).join(', '),
      last: more > 1 ? t('wishes.more', { more }) : names.at(-1),
    });
  }

  return async (wish, chatIds) => {
    const people = await dispatch(peopleInChats(chatIds));
    const left = people?.filter(({ id }) => !isSharedWith(wish, id));
    if (left?.length === 0) return true;
    return confirm({
      icon: EyeOff,
      title: t(left ? 'wishes.unseenTitle' : 'wishes.uncheckedTitle'),
      text: left ? warningOf(left) : t('wishes.unchecked'),
      action: t('wishes.sendAnyway'),
    });
  };
}
