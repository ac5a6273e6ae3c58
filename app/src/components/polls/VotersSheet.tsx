import {
  type Chat,
  mayClosePoll,
  type Message,
  votersOf,
} from '@kith/protocol';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { confirm, toastError } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { selectSight } from '../../redux/features/messages/shown';
import { queueClosing } from '../../redux/features/outbox/changeThunks';
import { RecipientRow } from '../conversation/PeopleSheets';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { NoticeStrip } from '../ui/NoticeStrip';
import { Row } from '../ui/Row';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';

/** Blocked people count, so that everyone sees one result, but are not named. */
function People({
  chatId,
  title,
  userIds,
}: {
  chatId: string;
  title: string;
  userIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { blockedIds } = useAppSelector(state => selectSight(state, chatId));
  const named = userIds.filter(id => !blockedIds.includes(id));
  const count = userIds.length - named.length;
  return (
    <View role="group" aria-label={title}>
      <SectionTitle>{`${title} · ${userIds.length}`}</SectionTitle>
      {named.map(userId => (
        <RecipientRow key={userId} userId={userId} />
      ))}
      {count > 0 && <Row color="quiet" title={t('polls.blocked', { count })} />}
    </View>
  );
}

interface Props {
  chat: Chat;
  message: Message;
  onClose(): void;
}

/** Who chose what, and who has not voted. */
export function VotersSheet({
  chat,
  message,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { myId, canWrite } = useThreadScope();
  const { currentData, isError, refetch } = groupsApi.useListMembersQuery({
    params: { id: chat.id },
  });
  const { poll } = message;
  if (!poll) return null;
  const voters = votersOf(poll);
  const silent = (currentData?.members ?? [])
    // Those who joined later cannot see the poll.
    .filter(({ joinedAt }) => chat.peer || joinedAt <= message.createdAt)
    .map(({ id }) => id)
    .filter(id => !voters.includes(id));

  async function close(): Promise<void> {
    onClose();
    const sure = await confirm({
      title: t('polls.closeTitle'),
      text: t('polls.closeText'),
      action: t('polls.close'),
      icon: Lock,
    });
    if (sure) await dispatch(queueClosing(message.id)).catch(toastError);
  }

  return (
    <Sheet title={t('polls.results')} onClose={onClose}>
      {poll.options.map(({ text, voterIds }) => (
        <People key={text} chatId={chat.id} title={text} userIds={voterIds} />
      ))}
      {silent.length > 0 && (
        <People chatId={chat.id} title={t('polls.notVoted')} userIds={silent} />
      )}
      {isError && !currentData && (
        <NoticeStrip
          text={t('polls.membersFailed')}
          action={{ title: t('common.retry'), onPress: refetch }}
        />
      )}
      {canWrite && !poll.closed && mayClosePoll(message, myId, chat) && (
        <Footer>
          <Button
            kind="quiet"
            icon={Lock}
            title={t('polls.close')}
            onPress={close}
          />
        </Footer>
      )}
    </Sheet>
  );
}
