// What the app does in the seconds that the system gives it off the screen.
import { pause } from '../../../services/scheduling';
import type { AppThunk } from '../../thunk';
import { readLocally } from '../chats/chatsSlice';
import { selectConnection } from '../connection/connectionSlice';
import { NO_DRAFT } from '../drafts/draftsSlice';
import { returnToDraft } from '../drafts/draftThunks';
import { selectOutbox, selectPendingSends } from '../outbox/outboxSelectors';
import { sendMessage } from '../outbox/outboxThunks';

/** iOS allows 15 seconds for a notification's action. */
const LONGEST_WAIT_MS = 12_000;
const LOOK_MS = 300;

/** Resolves once what has come is announced. It waits on no timer. */
export const fetchNews =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { live, persistence }) => {
    if (!live) return;
    live.link.wake();
    await live.account.sync();
    const chats = Object.values(getState().chats.byId);
    const unread = chats.filter(chat => chat.unreadCount > 0);
    await Promise.all(unread.map(chat => live.histories.catchUp(chat.id)));
    await live.people.lookUpWanted();
    await persistence.flush();
  };

/** Resolves once the link has answered and nothing waits to go out, or the time is up. */
export const waitUntilIdle =
  (): AppThunk<Promise<void>> => async (_dispatch, getState, engine) => {
    const { live, persistence } = engine;
    const { signal } = new AbortController();
    const until =
      Date.now() + LONGEST_WAIT_MS * (engine.platform.timeScale ?? 1);
    const isIdle = () =>
      live?.link.answers &&
      selectConnection(getState()) === 'online' &&
      Object.keys(getState().chats.reading).length === 0 &&
      selectOutbox(getState()).every(item => item.error);
    live?.link.wake();
    // Twice in a row, so that delivered marks have been gathered and sent.
    for (let quiet = 0; quiet < 2 && engine.live && Date.now() < until;) {
      await pause(LOOK_MS, signal);
      quiet = isIdle() ? quiet + 1 : 0;
    }
    await persistence.flush();
  };

/** Up to the newest message that the notification told of. */
export const markReadUpTo =
  (chatId: string, seq: number): AppThunk =>
  (dispatch, getState) => {
    const { byId, reading } = getState().chats;
    const chat = byId[chatId];
    if (chat && seq > (reading[chatId] ?? chat.lastReadSeq)) {
      dispatch(readLocally({ chatId, seq: Math.min(seq, chat.lastSeq) }));
    }
  };

/** Answers its id in the outbox, unless it has gone already. A reply that cannot be queued joins the chat's draft. */
export const queueReply =
  (chatId: string, text: string): AppThunk<Promise<string | undefined>> =>
  async (dispatch, getState) => {
    try {
      await dispatch(sendMessage({ chatId, text }));
    } catch (error) {
      dispatch(returnToDraft(chatId, { ...NO_DRAFT, text }));
      throw error;
    }
    return selectPendingSends(getState(), chatId).at(-1)?.id;
  };
