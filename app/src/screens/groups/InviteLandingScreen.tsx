import { LIMITS } from '@kith/protocol';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NewsStrip } from '../../components/invitations/NewsStrip';
import {
  SignOutToUse,
  useIsElsewhere,
} from '../../components/invitations/SignOutToUse';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Empty } from '../../components/ui/Empty';
import { FieldError } from '../../components/ui/Field';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useGoToChat } from '../../hooks/chats/useGoToChat';
import { errorCode } from '../../i18n/errorText';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';

export function InviteLandingScreen({
  route,
}: ScreenProps<'InviteLanding'>): ReactElement {
  const { t } = useTranslation();
  const openChat = useGoToChat();
  const { code, server } = route.params;
  const elsewhere = useIsElsewhere(server);
  const call = { params: { code } };
  const preview = groupsApi.usePreviewInviteQuery(call, {
    refetchOnMountOrArgChange: true,
    skip: elsewhere,
  });
  const [apply, { isLoading, error }] = groupsApi.useApplyToJoinMutation();
  const dead = ['not_found', 'invalid'].includes(
    errorCode(preview.error) ?? '',
  );
  return (
    <Screen canvas title={t('groups.join.title')}>
      <NewsStrip />
      {elsewhere ? (
        <SignOutToUse link={{ kind: 'group', token: code, server }} />
      ) : dead ? (
        <Empty
          icon={Link2Off}
          title={t('groups.join.goneTitle')}
          text={t('groups.join.goneText')}
        />
      ) : (
        <Loaded query={preview}>
          {({ title, memberCount, state, chatId }) => (
            <Column padded>
              <Card style={styles.card}>
                <Avatar id={chatId} name={title} size={108} />
                <Text variant="name" center style={styles.text}>
                  {title}
                </Text>
                <Text color="quiet">
                  {t('groups.memberCount', { count: memberCount })}
                </Text>
                <Text
                  aria-live="polite"
                  color={state === 'open' ? 'quiet' : 'green'}
                  center
                >
                  {state === 'open' && memberCount >= LIMITS.groupMembers
                    ? t('invitations.link.full', { title })
                    : t(`groups.join.${state}`)}
                </Text>
              </Card>
              {state === 'open' && memberCount < LIMITS.groupMembers && (
                <Button
                  title={t('groups.join.ask')}
                  busy={isLoading || preview.isFetching}
                  onPress={() => apply(call)}
                />
              )}
              {chatId && (
                <Button
                  title={t('groups.join.openChat')}
                  onPress={() => openChat(chatId)}
                />
              )}
              <FieldError of={error} />
            </Column>
          )}
        </Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingVertical: 32,
    paddingHorizontal: space.xxl,
  },
  text: { maxWidth: '100%' },
});
