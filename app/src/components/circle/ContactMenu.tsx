import type { ContactGroup } from '@kith/protocol';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Tags from 'lucide-react-native/icons/tags';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockAction } from '../../hooks/circle/useBlocking';
import { useArchiving } from '../../hooks/circle/useArchiving';
import { useConnecting } from '../../hooks/circle/useConnecting';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { useUpdateContactMutation } from '../../redux/features/circle/circleApi';
import type { NamedContact } from '../../redux/features/circle/circleSelectors';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { AssignGroupsSheet } from './AssignGroupsSheet';
import { NameSheet } from './NameSheet';
import { OptionalName } from './optionalName';

interface Props {
  contact: NamedContact;
  groups: ContactGroup[];
  onClose(): void;
}

/** What can be done with one contact, and the sheets that it leads to. */
export function ContactMenu({ contact, groups, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'rename' | 'groups'>('menu');
  const [update] = useUpdateContactMutation();
  const toggleArchived = useArchiving();
  const { userId, name, archived } = contact;
  const block = useBlockAction(userId, name);
  const { remove } = useConnecting(userId, name);
  const removable = useServerHasLevel(2);
  const closeAnd = (action: () => unknown) => () => {
    onClose();
    action();
  };

  if (step === 'groups') {
    return (
      <AssignGroupsSheet contact={contact} groups={groups} onClose={onClose} />
    );
  }
  if (step === 'rename') {
    return (
      <NameSheet
        title={t('circle.rename')}
        label={t('circle.name')}
        hint={t('circle.nameHint')}
        initial={contact.localName ?? ''}
        schema={OptionalName}
        save={text =>
          update({
            params: { userId },
            body: { localName: text || null },
          }).unwrap()
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Section close>
        <Row
          icon={Tags}
          tint="violet"
          title={t('circle.assign')}
          onPress={() => setStep('groups')}
        />
        <Row
          icon={Pencil}
          tint="blue"
          title={t('circle.rename')}
          onPress={() => setStep('rename')}
        />
        <Row
          icon={Archive}
          tint="grey"
          title={t(archived ? 'circle.unarchive' : 'circle.archive')}
          onPress={closeAnd(() => toggleArchived(contact))}
        />
      </Section>
      <Section close>
        {removable && (
          <Row
            icon={UserMinus}
            destructive
            title={t('connect.remove')}
            onPress={closeAnd(remove)}
          />
        )}
        <Row {...block} onPress={closeAnd(block.onPress)} />
      </Section>
    </Sheet>
  );
}
