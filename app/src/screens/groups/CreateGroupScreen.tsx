import { LIMITS } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupSetup } from '../../components/groups/GroupSetup';
import { MemberPicker } from '../../components/groups/MemberPicker';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/Field';
import { FormScreen } from '../../components/ui/FormScreen';
import { Screen } from '../../components/ui/Screen';
import { useCreateGroup } from '../../hooks/groups/useCreateGroup';

export function CreateGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const [naming, setNaming] = useState(false);
  const stepBack = () => setNaming(false);
  const group = useCreateGroup(naming ? stepBack : undefined);
  const count = group.memberIds.length;
  const tooMany = count + 1 > LIMITS.groupMembers;
  if (naming) {
    return (
      <FormScreen title={t('groups.newGroup')} onBack={stepBack}>
        <GroupSetup group={group} />
      </FormScreen>
    );
  }
  return (
    <Screen title={t('groups.newGroup')}>
      <MemberPicker chosen={group.memberIds} onChange={group.setMemberIds}>
        <FieldError of={tooMany && { code: 'group_full' }} />
        <Button
          kind={count > 0 ? 'fill' : 'outline'}
          title={count > 0 ? t('groups.next', { count }) : t('groups.skip')}
          disabled={tooMany}
          onPress={() => setNaming(true)}
        />
      </MemberPicker>
    </Screen>
  );
}
