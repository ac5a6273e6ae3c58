import type { Chat } from '@kith/protocol';
import { StackActions, useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupAbout } from '../../components/groups/GroupAbout';
import { GroupPermissions } from '../../components/groups/GroupPermissions';
import { GroupOptions } from '../../components/groups/GroupOptions';
import { GroupHeading } from '../../components/groups/GroupHeading';
import { GroupScreen } from '../../components/groups/GroupScreen';
import { MemberList } from '../../components/groups/MemberList';
import { Column } from '../../components/ui/Column';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useLeaveGroup } from '../../hooks/groups/useLeaveGroup';
import type { ScreenProps } from '../../types/routes';

function GroupDetails({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveGroup = useLeaveGroup();

  async function leave(): Promise<void> {
    if (await leaveGroup(chat)) navigation.dispatch(StackActions.popToTop());
  }

  return (
    <Column>
      <GroupHeading chat={chat} />
      <GroupOptions chat={chat} />
      <GroupAbout chat={chat} />
      <MemberList chat={chat} />
      <GroupPermissions chat={chat} />
      <Section>
        <Row
          icon={LogOut}
          destructive
          title={t('groups.leave.action')}
          onPress={leave}
        />
      </Section>
    </Column>
  );
}

export function GroupDetailsScreen({
  route,
}: ScreenProps<'GroupDetails'>): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupScreen canvas chatId={route.params.chatId} title={t('groups.info')}>
      {chat => <GroupDetails key={chat.id} chat={chat} />}
    </GroupScreen>
  );
}
