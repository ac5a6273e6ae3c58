import { type ReactElement, useEffect, useMemo } from 'react';
import { ChatGone } from '../../components/chats/ChatGone';
import { Conversation } from '../../components/conversation/Conversation';
import { NotLoaded } from '../../components/conversation/NotLoaded';
import { Screen } from '../../components/ui/Screen';
import { SelectedMessages } from '../../context/SelectedMessages';
import { useChat } from '../../hooks/chats/useChat';
import { useIsGone } from '../../hooks/conversation/useIsGone';
import { useStopGoneNote } from '../../hooks/media/useStopGoneNote';
import { usePauseOnLeaving } from '../../hooks/media/useVoiceNote';
import { useAppDispatch } from '../../hooks/redux';
import { openChat } from '../../redux/features/messages/messageThunks';
import type { ScreenProps } from '../../types/routes';

export function ConversationScreen({
  route,
}: ScreenProps<'Conversation'>): ReactElement {
  const dispatch = useAppDispatch();
  const { params } = route;
  const { chatId } = params;
  // The seq may come from a mistyped address.
  const asked = useMemo(() => {
    const { seq = 0 } = params;
    return Number.isInteger(seq) && seq > 0 ? { seq } : undefined;
  }, [params]);
  const chat = useChat(chatId);
  const gone = useIsGone(chatId);
  useEffect(() => dispatch(openChat(chatId)), [dispatch, chatId]);
  usePauseOnLeaving(chatId);
  useStopGoneNote(chatId);

  if (chat) {
    return (
      <SelectedMessages key={chatId}>
        <Conversation chat={chat} asked={asked} />
      </SelectedMessages>
    );
  }
  return (
    <Screen title="">
      {gone ? <ChatGone /> : <NotLoaded chatId={chatId} />}
    </Screen>
  );
}
