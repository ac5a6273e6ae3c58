import type { Chat } from '@kith/protocol';
import { StackActions, useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupOptions } from '../../components/groups/GroupOptions';
import { AdminRows } from '../../components/groups/AdminRows';
import { GroupHeading } from '../../components/groups/GroupHeading';
import { GroupScreen } from '../../components/groups/GroupScreen';
import { MemberRow } from '../../components/groups/MemberRow';
import { List } from '../../components/ui/List';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useLeaveGroup } from '../../hooks/groups/useLeaveGroup';
import { useAppSelector } from '../../hooks/redux';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import type { ScreenProps } from '../../types/routes';
import { inListOrder } from '../../utils/chats/memberOrder';

function GroupDetails({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const myId = useAppSelector(selectUserId);
  const members = groupsApi.useListMembersQuery({ params: { id: chat.id } });
  const leaveGroup = useLeaveGroup();

  async function leave(): Promise<void> {
    if (await leaveGroup(chat)) navigation.dispatch(StackActions.popToTop());
  }

  return (
    <List
      data={inListOrder(members.currentData?.members ?? [], myId)}
      keyExtractor={member => member.id}
      renderItem={({ item }) => <MemberRow chat={chat} member={item} />}
      ListHeaderComponent={
        <>
          <GroupHeading chat={chat} />
          <GroupOptions chat={chat} />
          <SectionTitle>{t('groups.members')}</SectionTitle>
          {chat.role === 'admin' && <AdminRows chat={chat} />}
          <Loaded query={members}>{() => null}</Loaded>
        </>
      }
      ListFooterComponent={
        <Row
          icon={LogOut}
          color="red"
          title={t('groups.leave.action')}
          onPress={leave}
        />
      }
    />
  );
}

export function GroupDetailsScreen({
  route,
}: ScreenProps<'GroupDetails'>): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupScreen chatId={route.params.chatId} title={t('groups.info')}>
      {chat => <GroupDetails key={chat.id} chat={chat} />}
    </GroupScreen>
  );
}
