import { type Chat, mayPost, regionOf } from '@kith/protocol';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import {
  type AskedMessage,
  useThreadPlace,
} from '../../hooks/conversation/useThreadPlace';
import {
  type ThreadScope,
  ThreadScopeContext,
} from '../../hooks/conversation/useThreadScope';
import { useUnreadMark } from '../../hooks/conversation/useUnreadMark';
import { useAppSelector } from '../../hooks/redux';
import { useWide } from '../../hooks/useWide';
import { selectThread } from '../../redux/features/messages/messageSelectors';
import {
  selectBlockedIds,
  selectUser,
  selectUserId,
} from '../../redux/features/session/sessionSelectors';
import { enterSends } from '../../services/device/enterSends';
import { KeyboardAvoidingView } from '../../services/device/keyboard';
import { isStored } from '../../redux/features/conversation/rows';
import { ConnectionStrip } from '../chats/ConnectionStrip';
import { SealStrip } from '../sealing/SealStrip';
import { PlainView, selfContained } from '../ui/plain';
import type { ComposerHandle } from './Composer';
import { MessageList } from './MessageList';
import { MessageSheets, type OpenSheet } from './MessageSheets';
import { NotLoaded } from './NotLoaded';
import { PinStrip } from './PinStrip';
import { Refusals } from './Refusals';
import { ThreadFoot } from './ThreadFoot';
import { ThreadHeader } from './ThreadHeader';
import { Unsent } from './Unsent';

export function Conversation({
  chat,
  asked,
}: {
  chat: Chat;
  asked: AskedMessage | undefined;
}): ReactElement {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const composer = useRef<ComposerHandle>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const ready = useAppSelector(
    state => selectThread(state, chat.id).status === 'ready',
  );
  const unread = useUnreadMark(chat);
  const { place, moving, goTo } = useThreadPlace(chat.id, asked, unread);

  const { request, peer } = chat;
  const myId = useAppSelector(selectUserId) ?? '';
  const phone = useAppSelector(state => selectUser(state)?.phone);
  const blocked = useAppSelector(state =>
    selectBlockedIds(state).includes(peer?.id ?? ''),
  );
  const canWrite = !request && !blocked && !peer?.deleted;
  const canPost = canWrite && mayPost(chat);
  const group = chat.type === 'group';
  const wide = useWide();
  // At a desk, dragging across a bubble selects its text.
  const swipes = !(wide && enterSends());
  const scope = useMemo<ThreadScope>(
    () => ({
      myId,
      region: phone ? regionOf(phone) : undefined,
      group,
      request,
      canWrite,
      canPost,
      swipes,
      openMenu: (item, bubble) =>
        setSheet({
          kind: isStored(item) ? 'menu' : 'pending',
          id: item.id,
          place: bubble,
        }),
      showReactors: ({ id }) => setSheet({ kind: 'reactors', id }),
      showVoters: id => setSheet({ kind: 'voters', id }),
      quote: message => composer.current?.quote(message),
      jumpTo: goTo,
    }),
    [myId, phone, group, request, canWrite, canPost, swipes, goTo],
  );

  return (
    <ThreadScopeContext value={scope}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, which the foot already clears.
        keyboardVerticalOffset={-bottom}
        style={[
          selfContained,
          styles.screen,
          { paddingLeft: left, paddingRight: right },
        ]}
      >
        <ThreadHeader chat={chat} />
        {!request && <PinStrip chatId={chat.id} />}
        {/* On a wide window the chat list says so. */}
        {!wide && <ConnectionStrip />}
        {!request && <SealStrip chat={chat} />}
        <PlainView style={styles.thread}>
          {place && ready ? (
            <MessageList
              key={place.window}
              chatId={chat.id}
              unread={unread}
              place={place}
              moving={moving}
              goTo={goTo}
            />
          ) : (
            <>
              <PlainView style={styles.above}>
                <NotLoaded chatId={chat.id} />
              </PlainView>
              <Unsent chatId={chat.id} />
            </>
          )}
        </PlainView>
        <Refusals chatId={chat.id} />
        <PlainView style={[styles.foot, { paddingBottom: bottom }]}>
          <ThreadFoot chat={chat} composer={composer} />
        </PlainView>
      </KeyboardAvoidingView>
      {sheet && (
        <MessageSheets
          chat={chat}
          sheet={sheet}
          onSheet={setSheet}
          onEdit={message => composer.current?.edit(message)}
        />
      )}
    </ThreadScopeContext>
  );
}

const useStyles = makeStyles(colors => ({
  screen: { backgroundColor: colors.page },
  thread: { position: 'relative', flex: 1, minHeight: 60 },
  above: { flex: 1, overflow: 'hidden' },
  foot: { flexShrink: 1 },
}));
