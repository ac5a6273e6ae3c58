import { useTranslate } from '../../context/LanguageContext';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { useNameOf } from '../circle/useShownName';
import { toast } from '../prompts';
import { useAppDispatch } from '../redux';

/** After adding people to a group, says who is not in it. The server gives no reason, and nor does this. */
export function useReportLeftOut(): (
  chatId: string,
  wanted: string[],
) => Promise<void> {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const nameOf = useNameOf();
  return async (id, wanted) => {
    const { data, isError } = await dispatch(
      groupsApi.endpoints.listMembers.initiate(
        { params: { id } },
        { subscribe: false, forceRefetch: true },
      ),
    );
    if (isError || !data) return toast(t('groups.checkMembers'));
    const names = wanted
      .filter(userId => !data.members.some(member => member.id === userId))
      .map(userId => nameOf(userId));
    if (names.length === 0) return;
    toast(t('groups.leftOut', { names: names.join(', ') }), { failed: true });
  };
}
