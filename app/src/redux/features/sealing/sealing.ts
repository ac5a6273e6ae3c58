import {
  type Chat,
  chatIdFrom,
  type Message,
  type Route,
  routes,
  type RouteResponse,
} from '@kith/protocol';
import { toFailure } from '../../../services/failure';
import type { Http } from '../../../services/http';
import { inBackground, JobQueue } from '../../../services/scheduling';
import { api } from '../../api';
import type { SyncContext } from '../../context';
import { historyDropped } from '../messages/messagesSlice';
import { withAmendment } from './amendments';
import { findIn, type Found } from './answers';
import { heldMessages } from './heldMessages';
import { type Call, withMembership } from './membership';
import type { Sealer } from './sealer';
import {
  selectIsSealed,
  selectKeyCount,
  selectStanding,
  selectTrust,
} from './sealingSelectors';
import { ownKeysFetched, sealSeen } from './sealingSlice';

/**
 * Stands between the server and the rest of the engine, which sees only opened
 * messages. Where nothing is sealed it passes all on, and loads no cryptography.
 */
export class Sealing {
  /** Opens what it answers. */
  readonly http: Http;
  private readonly jobs = new JobQueue();
  private loaded: Promise<Sealer> | undefined;
  private keysAreStale = true;
  private batches = 0;

  constructor(
    private readonly context: SyncContext,
    /** Fetches a chat's summary and its open history again. */
    private readonly refetch: (chatId: string) => Promise<void>,
  ) {
    const call = (route: Route, input?: unknown) =>
      withAmendment(
        context,
        () => this.sealer(),
        { route, input } as Call,
        one => this.call(one),
      );
    this.http = { ...context.http, call } as Http;
    let seen = context.getState();
    context.onEnd(
      context.subscribe(() => {
        const before = seen;
        seen = context.getState();
        if (seen.sealing === before.sealing) return;
        if (
          selectTrust(seen) !== selectTrust(before) ||
          seen.sealing.keys !== before.sealing.keys
        ) {
          inBackground(this.keysChanged());
        }
      }),
    );
  }

  /** The account's keys are known by then. Whatever decides on trust waits for the vault by itself. */
  async sealer(): Promise<Sealer> {
    if (!this.context.getState().sealing.account.own || this.keysAreStale) {
      await this.refreshKeys();
    }
    return (this.loaded ??= import('./sealer').then(
      ({ Sealer }) => new Sealer(this.context, () => this.refreshKeys()),
      (error: unknown) => {
        this.loaded = undefined;
        throw error;
      },
    ));
  }

  keysChanged(): Promise<void> {
    this.keysAreStale = true;
    return this.resume();
  }

  /** Takes up whatever is left undone, as at each heartbeat. */
  async resume(): Promise<void> {
    await this.refreshKeys();
    const state = this.context.getState();
    const keyCount = selectKeyCount(state);
    const sealed = Object.keys(state.sealing.chats).flatMap(
      id => state.chats.byId[id] ?? [],
    );
    await Promise.all(
      sealed.map(async chat => {
        await this.follow(chat);
        const mayOpenNow = heldMessages(state, chat.id).some(
          ({ seal }) => (seal?.keyCount ?? keyCount) !== keyCount,
        );
        if (mayOpenNow) await this.reopen(chat.id);
      }),
    );
  }

  /** For events. A sealed chat's are handed on in their order. One that a bad link loses is found at the next heartbeat. */
  receive(chatId: string, messages: Message[], handOn: () => void): void {
    const sealed = this.sealedIn({
      chats: [],
      messages: messages.map(message => ({ message, chatId })),
    });
    if (sealed.length === 0) return handOn();
    const open = () => this.open(sealed).then(handOn);
    inBackground(this.jobs.run(chatId, `batch ${this.batches++}`, open));
  }

  private async call(call: Call): Promise<unknown> {
    const { route, input } = call;
    const ask = () =>
      this.context.http.call(route, input as never) as Promise<unknown>;
    const answer = await withMembership(
      this.context,
      () => this.sealer(),
      call,
      ask,
    );
    const id = input?.params?.id;
    const inOneChat = id && /^\/(chats|messages)\//.test(route.path);
    const found = findIn(
      answer,
      route.response,
      inOneChat ? chatIdFrom(id) : undefined,
    );
    await this.open(
      this.sealedIn(found),
      route === routes.sync && this.tellsOfLoss(answer as never),
    );
    return answer;
  }

  /** After a restore, what the device holds is rightly newer than what the server has. */
  private tellsOfLoss({
    epoch,
    rolledBack,
  }: RouteResponse<typeof routes.sync>) {
    return (
      Boolean(rolledBack) ||
      epoch !== this.context.getState().chats.account.synced?.epoch
    );
  }

  private remember(chatId: string) {
    const { dispatch, getState } = this.context;
    if (!selectIsSealed(getState(), chatId)) dispatch(sealSeen(chatId));
  }

  /** The messages that have to be opened, with the sealed chat that each is checked against. */
  private sealedIn({ chats, messages }: Found): Found['messages'] {
    for (const chat of chats) if (chat.sealed) this.remember(chat.id);
    for (const { message, chatId } of messages) {
      if (message.sealed) this.remember(chatId);
    }
    const state = this.context.getState();
    return messages.flatMap(({ message, chatId: givenFor }) => {
      const named = [givenFor, message.chatId, chatIdFrom(message.id)];
      const chatId = named.find(id => selectIsSealed(state, id));
      return chatId ? { message, chatId } : [];
    });
  }

  /** Changes the answer in place, which no one else has seen yet. */
  private async open(sealed: Found['messages'], afterLoss = false) {
    if (sealed.length === 0) return;
    const sealer = await this.sealer();
    await Promise.all(
      [...new Set(sealed.map(one => one.chatId))].map(async chatId => {
        const messages = sealed
          .filter(one => one.chatId === chatId)
          .map(one => one.message);
        const opened = await sealer.open(chatId, messages, { afterLoss });
        messages.forEach((message, at) => {
          for (const field of Object.keys(message)) {
            Reflect.deleteProperty(message, field);
          }
          Object.assign(message, opened[at]);
        });
      }),
    );
  }

  private refreshKeys() {
    return this.jobs.run('account', 'keys', async () => {
      if (!this.keysAreStale) return;
      this.keysAreStale = false;
      try {
        await this.context.platform.tabs.lock('keys', () => this.fetchKeys());
      } catch (error) {
        // A server of release 0.1 keeps no keys.
        if (toFailure(error).code === 'not_found') return;
        this.keysAreStale = true;
        throw error;
      }
    });
  }

  private async fetchKeys() {
    const { http, dispatch, getState } = this.context;
    const own = await http.call(routes.getOwnKeys);
    const { keys, chats, choices } = getState().sealing;
    const atRest =
      own.held &&
      !own.vault &&
      Object.keys({ ...chats, ...choices }).length === 0;
    if (atRest && Object.keys(keys).join() === own.identity) {
      dispatch(ownKeysFetched(own));
    } else await (await import('./sealer')).reconcileKeys(this.context, own);
  }

  /** Fetches a chat's keys if its members may have changed, and gives a key to those whom the user has let in. */
  private async follow(chat: Chat) {
    const state = this.context.getState();
    const keyring = state.sealing.keyrings[chat.id];
    const isBehind = (keyring?.memberRev ?? -1) < chat.memberRev;
    // Nothing tells of the other's first keys, so it asks while they may be needed. A waiting send asks by itself.
    const restsKeyless =
      selectStanding(state, chat.id)?.keylessIds.length &&
      keyring?.lastSeq === chat.lastSeq &&
      !(chat.id in state.messages.open);
    const owesKey = chat.sealed
      ? state.sealing.chats[chat.id]?.pendingIds.some(id =>
          keyring?.members.some(one => one.userId === id),
        )
      : !restsKeyless;
    if (!isBehind && !owesKey) return;
    const sealer = await this.sealer();
    if (isBehind) await sealer.keyrings.refresh(chat.id);
    if (owesKey) inBackground(sealer.keyrings.keyForSending(chat.id));
  }

  private reopen(chatId: string) {
    return this.jobs.run(`reopen ${chatId}`, 'all', async () => {
      this.context.dispatch(historyDropped({ chatId }));
      this.context.dispatch(api.util.invalidateTags(['chats']));
      await this.refetch(chatId);
    });
  }
}
