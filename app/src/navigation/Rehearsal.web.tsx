// The first conversation takes a browser twice as long as any other: its code runs
// cold, and its styles have yet to be made. So one is rendered ahead and thrown away.
import { NavigationRouteContext } from '@react-navigation/native';
import { Activity, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';
import { useAppSelector } from '../hooks/redux';
import { selectChatsByActivity } from '../redux/features/chats/chatSelectors';
import { selectWindow } from '../redux/features/messages/messageSelectors';
import type * as Phone from './Rehearsal';
import { screens } from './screens';

const Conversation = screens.Conversation!.component;

export const Rehearsal: typeof Phone.Rehearsal = function Rehearsal() {
  const [stage, setStage] = useState<'before' | 'on' | 'over'>('before');
  const chatId = useAppSelector(state => {
    const id = stage !== 'over' && selectChatsByActivity(state)[0]?.id;
    return id && selectWindow(state, id) ? id : null;
  });
  const anyOpen = useAppSelector(
    state => Object.keys(state.messages.open).length > 0,
  );
  if (anyOpen && stage !== 'over') setStage('over');
  const [nowhere] = useState(() => document.createElement('div'));
  const ready = chatId !== null;
  useEffect(() => {
    if (!ready) return undefined;
    const end = (): void => setStage('over');
    const rendered = new MutationObserver(end);
    rendered.observe(nowhere, { childList: true });
    // If its code does not load, opening a chat tries again and says so.
    Conversation.preload!().then(
      () => setStage(now => (now === 'before' ? 'on' : now)),
      end,
    );
    return () => rendered.disconnect();
  }, [ready, nowhere]);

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
