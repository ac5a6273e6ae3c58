import type { Person } from '@kith/protocol';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { succeeds } from '../../hooks/chats/succeeds';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

/** A stranger until approved, so their picture is not fetched. */
export function ApplicantRow({
  chatId,
  person,
}: {
  chatId: string;
  person: Person;
}): ReactElement {
  const { t } = useTranslation();
  const [approve, { isLoading }] = groupsApi.useApproveApplicantMutation();
  const [decline] = groupsApi.useDeclineApplicantMutation();
  const name = person.displayName ?? t('common.someone');
  const call = { params: { id: chatId, userId: person.id } };
  return (
    <Row
      leading={<Avatar id={person.id} name={name} size={32} />}
      title={name}
      actions={
        <>
          <Button
            small
            title={t('groups.invite.approve')}
            label={t('groups.invite.approveName', { name })}
            busy={isLoading}
            onPress={() => succeeds(approve(call))}
          />
          <IconButton
            icon={X}
            color="quiet"
            label={t('groups.invite.declineName', { name })}
            onPress={() => succeeds(decline(call))}
          />
        </>
      }
    />
  );
}
