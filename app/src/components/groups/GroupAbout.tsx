import { valibotResolver } from '@hookform/resolvers/valibot';
import { type Chat, GroupDescription } from '@kith/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { GUTTER } from '../../theme';
import { Description } from '../conversation/Description';
import { FormField } from '../ui/FormField';
import { FormSheet } from '../ui/FormSheet';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const resolver = valibotResolver(v.object({ description: GroupDescription }));

function DescriptionSheet({
  chat,
  onClose,
}: {
  chat: Chat;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const defaultValues = { description: chat.description ?? '' };
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues,
  });
  const [update, { isLoading, error }] = groupsApi.useUpdateGroupMutation();
  const edited = formState.isDirty;
  const save = handleSubmit(async body => {
    if (!edited || !(await update({ params: { id: chat.id }, body })).error) {
      onClose();
    }
  });
  return (
    <FormSheet
      title={t(chat.description ? 'groupRules.edit' : 'groupRules.add')}
      action={t('common.save')}
      attempt={{ busy: isLoading, error }}
      edited={edited}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        autoFocus
        multiline
        control={control}
        name="description"
        label={t('groupRules.description')}
        hint={t('groupRules.hint')}
      />
    </FormSheet>
  );
}

/** The group's description, which an admin can change. */
export function GroupAbout({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const { description } = chat;
  const editable = useServerHasLevel(2) && chat.role === 'admin';
  return (
    <>
      {(description || editable) && (
        <Section title={description && t('groupRules.description')}>
          {description && (
            <Description chat={chat} style={styles.description} />
          )}
          {editable && (
            <Row
              icon={Pencil}
              tint="violet"
              title={t(description ? 'groupRules.edit' : 'groupRules.add')}
              onPress={() => setEditing(true)}
            />
          )}
        </Section>
      )}
      {editing && (
        <DescriptionSheet chat={chat} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ description: { padding: GUTTER } });
