import { inBackground } from '../../../services/scheduling';
import type { AppThunk } from '../../thunk';
import { selectChat } from '../chats/chatSelectors';
import { readLocally } from '../chats/chatsSlice';
import { fileChat } from '../chats/filing';
import { VIEW_SIZE } from './history';
import { selectThread } from './messageSelectors';
import {
  chatClosed,
  chatOpened,
  loadEnded,
  viewReturned,
  viewTrimmed,
} from './messagesSlice';

type Load = AppThunk<Promise<void>>;

/** A link or a search result can lead to a chat before the list has it. */
const ensureChat =
  (chatId: string): Load =>
  async (dispatch, getState, { live }) => {
    const isKnown = () => chatId in getState().chats.byId;
    if (isKnown()) return;
    try {
      await live?.account.sync();
    } finally {
      if (!isKnown()) dispatch(loadEnded({ chatId, failed: true }));
    }
  };

/** Shows the chat's end: loads it if need be, and leaves a window further back. */
export const loadLatest =
  (chatId: string): Load =>
  async (dispatch, getState, { live }) => {
    dispatch(viewReturned({ chatId }));
    const cached = chatId in getState().messages.byChat;
    const loaded = dispatch(ensureChat(chatId)).then(() =>
      live?.histories.open(chatId),
    );
    if (cached) inBackground(loaded);
    else await loaded;
  };

const dropUnreadMark =
  (chatId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectChat(getState(), chatId)?.markedUnread) {
      dispatch(fileChat(chatId, { markedUnread: false }));
    }
  };

/** Without opening it. */
export const markChatRead =
  (chatId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(dropUnreadMark(chatId));
    const chat = selectChat(getState(), chatId);
    if (chat?.unreadCount) dispatch(readLocally({ chatId, seq: chat.lastSeq }));
  };

/** For a copy that a screen holds, so that it goes on time. */
export const watchExpiry =
  (at: number): AppThunk =>
  (_dispatch, _getState, { live }) =>
    live?.expiry.watch(at);

/** Answers the function that closes it. */
export const openChat =
  (chatId: string): AppThunk<() => void> =>
  dispatch => {
    dispatch(chatOpened({ chatId }));
    dispatch(dropUnreadMark(chatId));
    inBackground(dispatch(loadLatest(chatId)));
    return () => void dispatch(chatClosed({ chatId }));
  };

export const loadOlder =
  (chatId: string): Load =>
  async (_dispatch, _getState, { live }) =>
    live?.histories.loadPage(chatId, 'older');

export const loadNewer =
  (chatId: string): Load =>
  async (_dispatch, _getState, { live }) =>
    live?.histories.loadPage(chatId, 'newer');

/** Moves the open chat's window to a message, and loads nothing that lies between. */
export const loadAround =
  (chatId: string, seq: number): Load =>
  async (dispatch, _getState, { live }) => {
    await dispatch(ensureChat(chatId));
    await live?.histories.loadAround(chatId, seq);
  };

export const needQuoted =
  (messageId: string): AppThunk =>
  (_dispatch, _getState, { live }) =>
    live?.histories.needQuoted(messageId);

/** Marks the chat read up to `seq`, the newest message on screen. */
export const markSeen =
  (chatId: string, screen: { seq: number; atBottom: boolean }): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const chat = state.chats.byId[chatId];
    if (!chat || !state.connection.foreground) return;
    const { messages, endSeq } = selectThread(state, chatId);
    const showsEnd =
      screen.atBottom && screen.seq >= (messages.at(-1)?.seq ?? 0);
    // Below the last bubble there may be messages that this user cannot see.
    const seq = Math.max(screen.seq, (showsEnd && endSeq) || 0);
    if (seq > (state.chats.reading[chatId] ?? chat.lastReadSeq)) {
      dispatch(readLocally({ chatId, seq }));
    }
    if (showsEnd && messages.length > VIEW_SIZE && endSeq !== null) {
      dispatch(viewTrimmed({ chatId }));
    }
  };
