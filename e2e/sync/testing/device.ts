import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { selectChat } from '../../../app/src/redux/features/chats/chatSelectors';
import { selectThread } from '../../../app/src/redux/features/messages/messageSelectors';
import { selectOutbox } from '../../../app/src/redux/features/outbox/outboxSelectors';
import { sendMessage } from '../../../app/src/redux/features/outbox/outboxThunks';
import {
  signIn,
  startSession,
} from '../../../app/src/redux/features/session/sessionThunks';
import { type AppStore, createStore } from '../../../app/src/redux/store';
import type { Platform } from '../../../app/src/services/platform';
import { type OpenSocket, openSocket } from '../../../app/src/services/socket';
import { Disk, Switch } from './hardware';

// Every request under way listens for the end of its sign-in.
setMaxListeners(100);

type Filter = (event: string, payload: any) => boolean;

/** The app's real store on a pretend phone, which can be killed and opened again. */
export class Device {
  store!: AppStore;
  disk = new Disk();
  readonly online = new Switch();
  readonly foreground = new Switch();
  readonly removedFiles: string[] = [];
  readonly wipes: { files: boolean }[] = [];
  /** Socket events that never reach the app, and that never leave it. */
  losesIncoming: Filter = () => false;
  losesOutgoing: Filter = () => false;
  private unplug = () => {};

  constructor(
    readonly address: string,
    readonly overrides: Partial<Platform> = {},
    private readonly dial: OpenSocket = openSocket,
  ) {}

  async start() {
    const { unplug, ...storage } = this.disk.mount();
    this.unplug = unplug;
    this.store = createStore({
      ...storage,
      defaultAddress: this.address,
      allowsPlainHttp: true,
      online: this.online,
      foreground: this.foreground,
      tabs: { lock: (_, work) => work(), post() {}, listen: () => () => {} },
      openSocket: this.openSocket,
      upload: () => Promise.reject(new Error('No uploader')),
      removeFile: async key => void this.removedFiles.push(key),
      wipe: async what => void this.wipes.push(what),
      shareAccess() {},
      deviceName: () => 'Test phone',
      uuid: randomUUID,
      timeScale: 0.1,
      ...this.overrides,
    });
    await this.dispatch(startSession());
    return this;
  }

  async signIn(phone: string, code: string) {
    await this.dispatch(signIn({ phone, code }));
    return this;
  }

  /** As the system would: what was not saved yet is lost. */
  kill() {
    this.unplug();
    this.engine.stop();
  }

  restart() {
    this.kill();
    return this.start();
  }

  get dispatch() {
    return this.store.dispatch;
  }

  get state() {
    return this.store.getState();
  }

  get engine() {
    return this.dispatch((_dispatch, _getState, engine) => engine);
  }

  get outbox() {
    return selectOutbox(this.state);
  }

  chat({ id }: { id: string }) {
    return selectChat(this.state, id);
  }

  thread({ id }: { id: string }) {
    return selectThread(this.state, id);
  }

  /** The texts on screen, without notices. */
  texts(chat: { id: string }) {
    const { messages } = this.thread(chat);
    return messages.filter(one => one.clientId).map(one => one.text);
  }

  send({ id }: { id: string }, content: string | object) {
    const fields = typeof content === 'string' ? { text: content } : content;
    return this.dispatch(sendMessage({ chatId: id, ...fields }));
  }

  private readonly openSocket: OpenSocket = (address, token, handlers) => {
    const socket = this.dial(address, token, {
      ...handlers,
      received: (event, payload) =>
        this.losesIncoming(event, payload) || handlers.received(event, payload),
    });
    return {
      ...socket,
      emit: (event, payload) =>
        this.losesOutgoing(event, payload) || socket.emit(event, payload),
    };
  };
}
