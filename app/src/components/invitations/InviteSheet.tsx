import { valibotResolver } from '@hookform/resolvers/valibot';
import { type Invitation, LIMITS } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useIsHost } from '../../hooks/invitations/useIsHost';
import { useAppSelector } from '../../hooks/redux';
import { selectChatsByActivity } from '../../redux/features/chats/chatSelectors';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { space } from '../../theme';
import { phoneNear } from '../../utils/typedPhone';
import { ChatAvatar } from '../chats/ChatAvatar';
import { OptionalName } from '../circle/optionalName';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FormField } from '../ui/FormField';
import { FormSheet } from '../ui/FormSheet';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { InvitationSheet } from './InvitationSheet';

const formFor = (ownPhone: string) =>
  v.object({
    name: OptionalName,
    phone: v.lazy(text =>
      String(text).trim() ? phoneNear(ownPhone) : v.pipe(v.string(), v.trim()),
    ),
  });

interface Props {
  /** A group that is chosen from the start. */
  chatId?: string;
  onClose(): void;
}

/** Makes an invitation, and then shows its link. */
export function InviteSheet({ chatId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isHost = useIsHost();
  const ownPhone = useAppSelector(selectUser)?.phone ?? '';
  const groups = useAppSelector(selectChatsByActivity).filter(
    chat => chat.role === 'admin' && !chat.request,
  );
  const [chatIds, setChatIds] = useState(chatId ? [chatId] : []);
  const [made, setMade] = useState<Invitation>();
  const [create, { isLoading, error }] =
    invitationsApi.useCreateInvitationMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formFor(ownPhone)),
    defaultValues: { name: '', phone: '' },
  });
  if (made) return <InvitationSheet invitation={made} onClose={onClose} />;

  const submit = handleSubmit(async ({ name, phone }) => {
    if (isLoading) return;
    const body = {
      name: name || undefined,
      phone: phone || undefined,
      chatIds,
    };
    setMade((await create({ body })).data);
  });
  const toggle = (id: string): void =>
    setChatIds(
      chatIds.includes(id)
        ? chatIds.filter(other => other !== id)
        : [...chatIds, id].slice(0, LIMITS.invitationGroups),
    );
  return (
    <FormSheet
      title={t('invitations.invite')}
      action={t('invitations.form.create')}
      attempt={{ busy: isLoading, error }}
      edited={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('invitations.form.name')}
        autoComplete="off"
        onSubmitEditing={() => submit()}
      />
      {isHost ? (
        <FormField
          control={control}
          name="phone"
          label={t('invitations.form.phone')}
          hint={t('invitations.form.phoneHint')}
          inputMode="tel"
          autoComplete="off"
          onSubmitEditing={() => submit()}
        />
      ) : (
        <Text variant="preview" color="quiet">
          {t('invitations.form.unvouched')}
        </Text>
      )}
      {groups.length > 0 && (
        <View style={styles.flush}>
          <SectionTitle>{t('invitations.form.groups')}</SectionTitle>
          {groups.map(chat => (
            <ChoiceRow
              key={chat.id}
              role="checkbox"
              leading={<ChatAvatar chat={chat} size={36} />}
              title={chat.title ?? ''}
              checked={chatIds.includes(chat.id)}
              onPress={() => toggle(chat.id)}
            />
          ))}
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ flush: { marginHorizontal: -space.lg } });
