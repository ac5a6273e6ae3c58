// The first conversation takes a browser twice as long as any other: its code runs
// cold, and its styles have yet to be made. So one is rendered ahead and thrown away.
import { NavigationRouteContext } from '@react-navigation/native';
import { Activity, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';
import { useAppSelector } from '../hooks/redux';
import { selectChatsByActivity } from '../redux/features/chats/chatSelectors';
import { selectWindow } from '../redux/features/messages/messageSelectors';
import { conversationScreens } from './areas/conversation';
import type * as Phone from './Rehearsal';

/** The start has more pressing things to do. */
const AFTER_MS = 300;
/** Enough for a slow device to get round to it. */
const FOR_MS = 5000;

const Conversation = conversationScreens.Conversation!.component;

export const Rehearsal: typeof Phone.Rehearsal = function Rehearsal() {
  const [stage, setStage] = useState<'before' | 'on' | 'over'>('before');
  const chatId = useAppSelector(state => {
    const id = stage !== 'over' && selectChatsByActivity(state)[0]?.id;
    return id && selectWindow(state, id) ? id : null;
  });
  const [nowhere] = useState(() => document.createElement('div'));
  const ready = chatId !== null;
  useEffect(() => {
    if (!ready) return undefined;
    const begin = () =>
      Conversation.preload!().then(
        () => setStage('on'),
        // Opening a chat tries again, and says what is wrong.
        () => setStage('over'),
      );
    const timer =
      stage === 'on'
        ? setTimeout(setStage, FOR_MS, 'over')
        : setTimeout(begin, AFTER_MS);
    return () => clearTimeout(timer);
  }, [ready, stage]);

  if (!ready || stage !== 'on') return null;
  const route = { key: 'rehearsal', name: 'Conversation', params: { chatId } };
  // What is hidden renders when nothing else does, and runs no effect.
  return createPortal(
    <ErrorBoundary>
      <Activity mode="hidden">
        <NavigationRouteContext value={route}>
          <Conversation route={route} />
        </NavigationRouteContext>
      </Activity>
    </ErrorBoundary>,
    nowhere,
  );
};
