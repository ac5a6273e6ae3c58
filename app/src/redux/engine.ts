import {
  Chat,
  routes,
  User,
  type Route,
  type RouteInput,
  type RouteResponse,
  type Topic,
} from '@kith/protocol';
import { reportIfFault } from '../services/failure';
import { createHttp, type Http } from '../services/http';
import type { Platform } from '../services/platform';
import { request } from '../services/request';
import { inBackground, JobQueue } from '../services/scheduling';
import { parseServerAddress, requireKithAt } from '../services/serverAddress';
import type { Records } from '../services/storage/records';
import { Tokens } from '../services/tokens';
import { api, type Caller } from './api';
import { createContext, type StoreAccess } from './context';
import { accountCleared, type Ending } from './events';
import { uploadProgressed } from './features/outbox/outboxSlice';
import {
  DELETED,
  deleteOnServer,
  endingOf,
  signOutOnServer,
} from './features/session/endSignIn';
import { pendingSignOut } from './features/session/pendingSignOut';
import {
  askAbout,
  lastSignIn,
  patience,
  type SavedSignIn,
} from './features/session/savedSignIn';
import {
  addressSet,
  signedIn,
  userChanged,
} from './features/session/sessionSlice';
import { signInByCookie } from './features/session/signInByCookie';
import { startLiveSession, type LiveSession } from './liveSession';
import { Persistence } from './persistence';

interface TabMessage {
  records?: Records;
  progress?: Parameters<typeof uploadProgressed>[0];
  signedIn?: true;
  ended?: Ending;
}

/** A call that answers as `verifyCode` does. */
type SignInRoute = Route & {
  response: { entries: typeof routes.verifyCode.response.entries };
};

const ADDRESS_KEY = 'serverAddress';

/** Starts and ends sign-ins. Thunks get it as their extra argument. */
export class Engine implements Caller {
  private readonly plainHttp: Http;
  persistence!: Persistence;
  live: LiveSession | null = null;
  private store!: StoreAccess;
  private tokens: Tokens | null = null;
  /** The device holds records that could not be read, of someone unknown. */
  private unread = false;
  private readonly steps = new JobQueue();
  private readonly watchers: (() => void)[] = [];

  constructor(readonly platform: Platform) {
    this.plainHttp = createHttp({
      address: () => this.session.address,
      tokens: () => this.tokens,
    });
  }

  /** While someone is signed in, it seals and opens what it carries. */
  get http(): Http {
    return this.live?.context.http ?? this.plainHttp;
  }

  attach(store: StoreAccess): void {
    this.store = store;
    this.persistence = new Persistence(store, this.platform);
  }

  /** Opens from the device, whether or not the server answers. */
  start(): Promise<void> {
    const { tabs, foreground, preferences, defaultAddress } = this.platform;
    return this.inTurn('start', async () => {
      if (this.session.status !== 'starting') return;
      const address = preferences.get(ADDRESS_KEY) ?? defaultAddress;
      this.store.dispatch(addressSet(address));
      this.watchers.push(
        tabs.listen(message => this.hear(message as TabMessage)),
        foreground.watch(() => inBackground(this.persistence.flush())),
      );
      await this.restore();
    });
  }

  /** Lets go of sockets, timers and locks, and leaves the device as it is. */
  stop(): void {
    this.watchers.splice(0).forEach(unwatch => unwatch());
    this.halt();
  }

  async setAddress(text: string): Promise<void> {
    const address = parseServerAddress(text, this.platform.allowsPlainHttp);
    if (address === this.session.address) return;
    await requireKithAt(address);
    if (this.tokens) await this.signOut();
    this.platform.preferences.set(ADDRESS_KEY, address);
    this.store.dispatch(addressSet(address));
    this.store.dispatch(api.util.resetApiState());
  }

  /** `onSuccess` runs in the same tick as the store hears of it. */
  signIn<R extends SignInRoute = typeof routes.verifyCode>(
    proof: RouteInput<R>['body' & keyof RouteInput<R>] & object,
    route = routes.verifyCode as Route as R,
    onSuccess?: (answer: RouteResponse<R>) => void,
  ): Promise<void> {
    const { platform } = this;
    return this.inTurn(`sign in ${JSON.stringify(proof)}`, async () => {
      if (this.tokens) return;
      const { address } = this.session;
      const deviceName = platform.deviceName();
      const body = { ...proof, deviceName, cookie: !platform.keychain };
      const whole = await request(route, { body }, { address });
      const answer = whole as RouteResponse<typeof routes.verifyCode>;
      const { user } = answer;
      pendingSignOut.clear(platform);
      if (this.unread) await this.load().catch(reportIfFault);
      const { owner } = this.session.saved;
      const anothers =
        owner && (owner.userId !== user.id || owner.address !== address);
      if (anothers || this.unread) await this.wipe({ keepUnsent: false });
      const tokens = await Tokens.issue(platform, address, answer);
      onSuccess?.(whole);
      this.run(tokens, user);
      await this.persistence.flush().catch(reportIfFault);
      platform.tabs.post({ signedIn: true });
    });
  }

  async signOut(): Promise<void> {
    const { tokens, http, platform } = this;
    if (tokens) await signOutOnServer(http, tokens, platform);
    await this.end({ keepUnsent: false });
  }

  async deleteAccount(): Promise<void> {
    await deleteOnServer(this.http, this.tokens!);
    await this.end(DELETED);
  }

  async call(route: Route, input: unknown, changes: Topic[]): Promise<unknown> {
    const answer: unknown = await this.http.call(route, input as never);
    if (route.response === Chat) this.live?.summaries.accept([answer as Chat]);
    else if (route.response === User) {
      this.store.dispatch(userChanged(answer as User));
    } else if (changes.includes('chats') || changes.includes('blocks')) {
      await this.live?.account.sync().catch(reportIfFault);
    }
    return answer;
  }

  private get session() {
    return this.store.getState().session;
  }

  private inTurn(name: string, step: () => Promise<void>) {
    return this.steps.run('session', name, step);
  }

  private async load() {
    await this.persistence.load();
    this.unread = false;
  }

  private async restore() {
    const { platform } = this;
    const { address } = this.session;
    let saved: SavedSignIn | null = null;
    try {
      if (lastSignIn.stands(platform)) {
        saved = await askAbout(platform, address);
      }
      await this.load();
      const { user, owner } = this.session.saved;
      if (user && owner?.address === address) {
        saved ??= await askAbout(platform, address);
      } else {
        saved?.tokens.end();
        saved = null;
      }
    } catch (error) {
      reportIfFault(error);
      saved?.tokens.end();
      // What cannot be read now may be readable later, so nothing is wiped.
      this.unread = true;
      return this.reset({ keepUnsent: true });
    }
    const { user, owner } = this.session.saved;
    if (!owner) return this.startEmpty();
    if (saved && user && !(await saved.hasEnded())) {
      return this.run(saved.tokens, user);
    }
    saved?.tokens.end();
    await this.wipe(endingOf(saved?.tokens));
    inBackground(pendingSignOut.send(platform, address));
  }

  private async startEmpty() {
    const { platform } = this;
    const { address } = this.session;
    const asking = signInByCookie(platform, address);
    const waiting = new AbortController();
    const atOnce = await Promise.race([
      asking,
      patience(platform, waiting.signal),
    ]);
    waiting.abort();
    if (!atOnce) await this.wipe({ keepUnsent: true });
    const found = await asking;
    if (found) this.run(found.tokens, found.user);
    else inBackground(pendingSignOut.send(platform, address));
  }

  private run(tokens: Tokens, user: User) {
    const { store, platform } = this;
    const save = () => this.persistence.flush();
    const context = createContext(store, tokens, {
      platform,
      save,
      userId: user.id,
    });
    tokens.onExpired = () => inBackground(this.end(endingOf(tokens)));
    this.tokens = tokens;
    lastSignIn.note(platform);
    this.live = startLiveSession(context, tokens);
    store.dispatch(signedIn(user));
    platform.keepStorage?.().catch(reportIfFault);
  }

  private halt() {
    this.tokens?.end();
    this.tokens = null;
    this.live = null;
  }

  private end(ending: Ending) {
    this.platform.tabs.post({ ended: ending });
    return this.endHere(ending);
  }

  private endHere(ending: Ending) {
    this.halt();
    return this.inTurn(`end ${ending.keepUnsent}`, () => this.wipe(ending));
  }

  private reset(ending: Ending) {
    this.halt();
    this.persistence.unrecorded(() =>
      this.store.dispatch(accountCleared(ending)),
    );
    this.store.dispatch(api.util.resetApiState());
  }

  private async wipe(ending: Ending) {
    const { platform, persistence, store } = this;
    lastSignIn.forget(platform);
    const hadUser = this.session.saved.user !== undefined;
    store.dispatch(accountCleared(ending));
    store.dispatch(api.util.resetApiState());
    const files = this.session.saved.owner === undefined;
    const steps = [
      Tokens.erase(platform),
      persistence
        .flush()
        .finally(() => !ending.keepUnsent && persistence.clear()),
      (hadUser || !ending.keepUnsent) && platform.wipe({ files }),
    ];
    await Promise.all(
      steps.map(step => Promise.resolve(step).catch(reportIfFault)),
    );
  }

  private hear({ records, progress, signedIn: joined, ended }: TabMessage) {
    if (records && this.session.saved.owner) this.persistence.absorb(records);
    if (progress) this.store.dispatch(uploadProgressed(progress));
    if (ended) inBackground(this.endHere(ended));
    if (joined) {
      const rejoin = () => {
        this.reset({ keepUnsent: false });
        return this.restore();
      };
      inBackground(this.inTurn('rejoin', rejoin));
    }
  }
}
