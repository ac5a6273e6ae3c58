import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupScreen } from '../../components/groups/GroupScreen';
import { ApplicantRow, InviteLink } from '../../components/groups/InviteLink';
import { Column } from '../../components/ui/Column';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { Section } from '../../components/ui/Section';
import { succeeds } from '../../hooks/prompts';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import type { ScreenProps } from '../../types/routes';

export function InviteLinkScreen({
  route,
}: ScreenProps<'InviteLink'>): ReactElement {
  const { t } = useTranslation();
  const { chatId } = route.params;
  const call = { params: { id: chatId } };
  const invite = groupsApi.useGetInviteQuery(call, {
    refetchOnMountOrArgChange: true,
  });
  const [create, { isLoading }] = groupsApi.useCreateInviteMutation();
  return (
    <GroupScreen
      forAdmins
      canvas
      chatId={chatId}
      title={t('groups.invite.title')}
    >
      {chat => (
        <Loaded query={invite}>
          {({ code, applicants }) =>
            code ? (
              <Column>
                {applicants.length > 0 && (
                  <Section title={t('groups.invite.waiting')}>
                    {applicants.map(person => (
                      <ApplicantRow
                        key={person.id}
                        chatId={chatId}
                        person={person}
                      />
                    ))}
                  </Section>
                )}
                <InviteLink chat={chat} code={code} />
              </Column>
            ) : (
              <Empty
                icon={Link}
                title={t('groups.invite.noneTitle')}
                text={t('groups.invite.explain')}
                action={{
                  title: t('groups.invite.create'),
                  busy: isLoading,
                  onPress: () => succeeds(create(call)),
                }}
              />
            )
          }
        </Loaded>
      )}
    </GroupScreen>
  );
}
