import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { joinLinkIn } from '../../utils/chats/inviteLinks';
import { Field } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';

/** A phone cannot hand links to a self-hosted server over to the app, so they are pasted. */
export function PasteLinkSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [refused, setRefused] = useState<string | null>(null);

  function follow(): void {
    const link = joinLinkIn(text);
    if (!link) return setRefused(text);
    onClose();
    const { kind, token } = link;
    // Only a phone can turn to another server.
    const server = Platform.OS === 'web' ? undefined : link.server;
    if (kind === 'group') {
      navigation.navigate('InviteLanding', { code: token, server });
    } else navigation.navigate('Invitation', { token, server });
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
