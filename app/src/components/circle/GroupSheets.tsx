import type { Contact, ContactGroup } from '@kith/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelection } from '../../hooks/circle/useSelection';
import { confirm, toastError } from '../../hooks/prompts';
import {
  useDeleteContactGroupMutation,
  useUpdateContactGroupMutation,
} from '../../redux/features/circle/circleApi';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ContactPicker } from './ContactPicker';
import { GroupNameSheet } from './GroupNameSheet';
import { SaveFooter } from './SaveFooter';

interface Props {
  group: ContactGroup;
  /** The whole Circle. */
  contacts: Contact[];
  onClose(): void;
}

export function GroupPeopleSheet({
  group,
  contacts,
  onClose,
}: Props): ReactElement {
  const [update] = useUpdateContactGroupMutation();
  const members = contacts.filter(({ groupIds }) =>
    groupIds.includes(group.id),
  );
  const [userIds, setUserIds] = useSelection(
    members.map(({ userId }) => userId),
  );
  const params = { id: group.id };
  return (
    <Sheet title={group.name} onClose={onClose} tall>
      <ContactPicker chosen={userIds} onChange={setUserIds} />
      <SaveFooter
        save={() =>
          update({ params, body: { userIds } }).unwrap().then(onClose)
        }
      />
    </Sheet>
  );
}

export function GroupMenu(props: Props): ReactElement {
  const { group, onClose } = props;
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'rename' | 'people'>('menu');
  const [deleteGroup] = useDeleteContactGroupMutation();

  async function remove() {
    onClose();
    const sure = await confirm({
      title: t('circle.deleteGroupTitle', { name: group.name }),
      text: t('circle.deleteGroupText'),
      action: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      await deleteGroup({ params: { id: group.id } })
        .unwrap()
        .catch(toastError);
    }
  }

  if (step === 'people') return <GroupPeopleSheet {...props} />;
  if (step === 'rename') {
    return <GroupNameSheet group={group} onClose={onClose} />;
  }
  return (
    <Sheet title={group.name} onClose={onClose}>
      <Section close>
        <Row
          icon={Users}
          tint="violet"
          title={t('circle.choosePeople')}
          onPress={() => setStep('people')}
        />
        <Row
          icon={Pencil}
          tint="blue"
          title={t('circle.renameGroup')}
          onPress={() => setStep('rename')}
        />
      </Section>
      <Section close>
        <Row
          icon={Trash}
          destructive
          title={t('circle.deleteGroup')}
          onPress={remove}
        />
      </Section>
    </Sheet>
  );
}
