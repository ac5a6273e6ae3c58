import { ContactGroupName, type ContactGroup } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateContactGroupMutation,
  useUpdateContactGroupMutation,
} from '../../redux/features/circle/circleApi';
import { NameSheet } from './NameSheet';

interface Props {
  /** Left out, a new one is made. */
  group?: ContactGroup;
  onSaved?(group: ContactGroup): void;
  onClose(): void;
}

export function GroupNameSheet({
  group,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [create] = useCreateContactGroupMutation();
  const [update] = useUpdateContactGroupMutation();
  const save = (name: string) =>
    group
      ? update({ params: { id: group.id }, body: { name } })
      : create({ body: { name } });
  return (
    <NameSheet
      title={t(group ? 'circle.renameGroup' : 'circle.newGroup')}
      label={t('circle.groupName')}
      initial={group?.name ?? ''}
      schema={ContactGroupName}
      save={name => save(name).unwrap().then(onSaved)}
      onClose={onClose}
    />
  );
}
