import type { Chat } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { succeeds } from '../../hooks/prompts';
import { useTitleForm } from '../../hooks/groups/useTitleForm';
import { useKeepEdits } from '../../hooks/useKeepEdits';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

export function GroupRename({
  chat,
  onDone,
}: {
  chat: Chat;
  onDone(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useTitleForm(chat.title ?? '');
  const [update, { isLoading }] = groupsApi.useUpdateGroupMutation();
  useKeepEdits(formState.isDirty);
  const save = handleSubmit(async body => {
    const same = body.title === chat.title;
    if (same || (await succeeds(update({ params: { id: chat.id }, body })))) {
      onDone();
    }
  });
  return (
    <View style={styles.form}>
      <FormField
        autoFocus
        control={control}
        name="title"
        label={t('groups.name')}
        onSubmitEditing={() => save()}
      />
      <View style={styles.buttons}>
        <Button
          small
          kind="quiet"
          title={t('common.cancel')}
          onPress={onDone}
        />
        <Button
          small
          title={t('common.save')}
          busy={isLoading}
          onPress={save}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 420, gap: space.xs, marginTop: space.md },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
});
