import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupScreen } from '../../components/groups/GroupScreen';
import { MemberPicker } from '../../components/groups/MemberPicker';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/Field';
import { Loaded } from '../../components/ui/Loaded';
import { useNameOf } from '../../hooks/circle/useShownName';
import { useReportLeftOut } from '../../hooks/groups/useReportLeftOut';
import { useGoBack } from '../../hooks/useGoBack';
import { errorCode } from '../../i18n/errorText';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import type { ScreenProps } from '../../types/routes';

export function AddMembersScreen({
  route,
}: ScreenProps<'AddMembers'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const reportLeftOut = useReportLeftOut();
  const nameOf = useNameOf();
  const params = { id: route.params.chatId };
  const members = groupsApi.useListMembersQuery({ params });
  const [addMembers, { isLoading, error, reset }] =
    groupsApi.useAddMembersMutation();
  const [chosen, setChosen] = useState<string[]>([]);

  function choose(ids: string[]): void {
    setChosen(ids);
    if (error) reset();
  }

  async function add(): Promise<void> {
    const { data } = await addMembers({ params, body: { userIds: chosen } });
    if (!data) return;
    goBack();
    await reportLeftOut(params.id, chosen);
  }

  return (
    <GroupScreen forAdmins chatId={params.id} title={t('groups.addMembers')}>
      {() => (
        <Loaded query={members}>
          {data => (
            <MemberPicker
              chosen={chosen}
              onChange={choose}
              except={data.members.map(member => member.id)}
            >
              {errorCode(error) === 'cannot_add' ? (
                <FieldError>
                  {t('groups.leftOut', {
                    names: chosen.map(id => nameOf(id)).join(', '),
                  })}
                </FieldError>
              ) : (
                <FieldError of={error} />
              )}
              <Button
                title={t('groups.add', { count: chosen.length })}
                disabled={chosen.length === 0}
                busy={isLoading}
                onPress={add}
              />
            </MemberPicker>
          )}
        </Loaded>
      )}
    </GroupScreen>
  );
}
