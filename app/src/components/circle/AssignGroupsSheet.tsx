import type { Contact, ContactGroup } from '@kith/protocol';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelection } from '../../hooks/circle/useSelection';
import { useUpdateContactMutation } from '../../redux/features/circle/circleApi';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { GroupNameSheet } from './GroupNameSheet';
import { SaveFooter } from './SaveFooter';

interface Props {
  contact: Contact;
  groups: ContactGroup[];
  onClose(): void;
}

export function AssignGroupsSheet({
  contact,
  groups,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [update] = useUpdateContactMutation();
  const [ticked, setTicked] = useSelection(contact.groupIds);
  // One may be deleted on another device while this is open.
  const groupIds = groups.map(({ id }) => id).filter(id => ticked.includes(id));
  const toggle = (id: string) =>
    setTicked(
      ticked.includes(id) ? ticked.filter(one => one !== id) : [...ticked, id],
    );
  const [creating, setCreating] = useState(false);
  const params = { userId: contact.userId };

  if (creating) {
    return (
      <GroupNameSheet
        onSaved={({ id }) => toggle(id)}
        onClose={() => setCreating(false)}
      />
    );
  }
  return (
    <Sheet title={t('circle.assign')} onClose={onClose}>
      <Section close>
        {groups.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={name}
            checked={groupIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        <Row
          icon={Plus}
          color="pink"
          title={t('circle.newGroup')}
          onPress={() => setCreating(true)}
        />
      </Section>
      <SaveFooter
        save={() =>
          update({ params, body: { groupIds } }).unwrap().then(onClose)
        }
      />
    </Sheet>
  );
}
