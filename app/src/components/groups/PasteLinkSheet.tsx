import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteCodeIn } from '../../utils/chats/inviteLinks';
import { Field } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';

/** A phone cannot hand links to a self-hosted server over to the app, so they are pasted. */
export function PasteLinkSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [refused, setRefused] = useState<string | null>(null);

  function follow(): void {
    const code = inviteCodeIn(text);
    if (!code) return setRefused(text);
    onClose();
    navigation.navigate('InviteLanding', { code });
  }

  return (
    <FormSheet
      title={t('groups.join.byLink')}
      action={t('groups.join.look')}
      edited={text !== ''}
      onSubmit={follow}
      onClose={onClose}
    >
      <Field
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        label={t('groups.join.paste')}
        hint={t('groups.join.pasteHint')}
        error={refused === text ? t('groups.join.notALink') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={follow}
      />
    </FormSheet>
  );
}
