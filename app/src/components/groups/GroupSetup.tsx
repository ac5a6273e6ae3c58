import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../hooks/circle/useShownName';
import type { CreateGroup } from '../../hooks/groups/useCreateGroup';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { listNames } from '../../utils/wordMessage';
import { PhotoField } from '../media/PhotoField';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FieldError } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function GroupSetup({ group }: { group: CreateGroup }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const [uploading, setUploading] = useState(false);
  const { form, memberIds, photo, setPhoto, create, busy, error } = group;
  const seals = useServerHasLevel(2);
  const names = listNames(
    t,
    memberIds.map(id => nameOf(id)),
  );
  return (
    <>
      <PhotoField
        label={t('groups.photo')}
        shape="round"
        url={photo?.thumbnailUrl ?? null}
        onChange={setPhoto}
        onBusyChange={setUploading}
      />
      <FormField
        autoFocus
        control={form.control}
        name="title"
        label={t('groups.name')}
        enterKeyHint="done"
        onSubmitEditing={uploading ? undefined : create}
      />
      <Text color="quiet" center>
        {names ? t('groups.with', { names }) : t('groups.alone')}
      </Text>
      {seals && (
        <Section flush>
          <ChoiceRow
            role="switch"
            icon={Lock}
            tint="green"
            title={t('sealing.seal.newGroup')}
            note={t('sealing.seal.newGroupNote')}
            checked={group.seal}
            onPress={() => group.setSeal(!group.seal)}
          />
        </Section>
      )}
      <FieldError of={error} />
      <Button
        title={t('groups.create')}
        busy={busy}
        disabled={uploading}
        onPress={create}
      />
    </>
  );
}
