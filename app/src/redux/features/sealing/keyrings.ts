import { type PersonKeys, type RosterChain, routes } from '@kith/protocol';
import { newRoster } from '../../../crypto';
import { FailureError, toFailure } from '../../../services/failure';
import { JobQueue } from '../../../services/scheduling';
import type { SyncContext } from '../../context';
import { requireOwnKeys } from './ownKeys';
import type { RosterChains } from './rosterChains';
import {
  selectChatTrust,
  selectIdentities,
  selectStanding,
  type Standing,
} from './sealingSelectors';
import { type Keyring, keyringFetched } from './sealingSlice';
import { type ChatTrust, requireKeysOf } from './trust';

/** Each lost race means that another member has made a key, which will most likely do. */
const ROTATION_TRIES = 4;

export interface ChatKey {
  keyId: string;
  key: string;
}

/** Keeps each sealed chat's keys, and makes the next when a send needs it. */
export class Keyrings {
  private readonly jobs = new JobQueue();

  constructor(
    private readonly context: SyncContext,
    private readonly chains: RosterChains,
  ) {}

  /** Resolves once the keyring holds all that happened before the call. */
  refresh(chatId: string): Promise<void> {
    return this.jobs.run(chatId, 'refresh', () => this.chains.fetch(chatId));
  }

  /** A key that only the chat's readers have. Rejects with the reason if there can be none yet. */
  async keyForSending(chatId: string): Promise<ChatKey> {
    requireOwnKeys(this.context);
    const { chats, sealing } = this.context.getState();
    const isBehind =
      (sealing.keyrings[chatId]?.memberRev ?? -1) <
      (chats.byId[chatId]?.memberRev ?? 0);
    const atHand = !isBehind && !this.problem(chatId) && this.usableKey(chatId);
    if (atHand) return atHand;
    await this.rotate(chatId);
    const key = !this.problem(chatId) && this.usableKey(chatId);
    if (!key) throw new FailureError('stale_key');
    return key;
  }

  /** Fetches the chat's keys, and makes the next unless the newest is for just its readers. */
  rotate(chatId: string): Promise<void> {
    return this.inRaces(chatId, 'rotate', async () => {
      await this.chains.fetch(chatId);
      const problem = this.problem(chatId);
      if (problem) throw problem;
      if (this.usableKey(chatId)) return;
      const readers = this.readers(chatId);
      const addedIds = this.trustIn(chatId).pendingIds.filter(id =>
        readers.some(one => one.userId === id),
      );
      await this.post(
        chatId,
        this.keyring(chatId) as Keyring,
        readers,
        addedIds,
      );
    });
  }

  /** Seals a chat for those who are in it now. The device remembers that only once it is so. */
  seal(chatId: string): Promise<void> {
    return this.inRaces(chatId, 'seal', async () => {
      const { getState, userId: me } = this.context;
      const peer = getState().chats.byId[chatId]?.peer;
      const answer = await this.chains.ask(chatId);
      if (answer.headId) return this.chains.absorb(chatId, answer);
      const readers = requireKeysOf(
        answer.members.filter(
          ({ userId }) => !peer || userId === me || userId === peer.id,
        ),
      );
      const changed = readers.filter(one => this.hasChanged(one));
      if (changed.length > 0) {
        throw new FailureError(
          'keys_changed',
          changed.map(one => one.userId),
        );
      }
      await this.post(chatId, answer, readers, []);
    });
  }

  private trustIn(chatId: string): ChatTrust {
    return selectChatTrust(this.context.getState(), chatId);
  }

  private keyring(chatId: string): Keyring | undefined {
    return this.context.getState().sealing.keyrings[chatId];
  }

  private standing(chatId: string): Standing | null {
    return selectStanding(this.context.getState(), chatId);
  }

  private hasChanged({ userId, identity }: PersonKeys) {
    const [pin] =
      this.context.getState().sealing.pins[userId]?.identities ?? [];
    return pin !== undefined && pin !== identity;
  }

  private problem(chatId: string): FailureError | null {
    const standing = this.standing(chatId);
    if (!standing) return new FailureError('stale_key');
    const { isLetIn, changedIds, keylessIds } = standing;
    if (!isLetIn) return new FailureError('not_let_in');
    if (changedIds.length > 0) {
      return new FailureError('keys_changed', changedIds);
    }
    return keylessIds.length > 0
      ? new FailureError('keys_missing', keylessIds)
      : null;
  }

  /** The readers, with the keys that the user has for them. The server's word counts only for who has left. */
  private readers(chatId: string): PersonKeys[] {
    const { userId: me, getState } = this.context;
    const otherIds = (this.standing(chatId)?.readerIds ?? []).filter(
      id => id !== me,
    );
    return [
      { userId: me, identity: requireOwnKeys(this.context).identity },
      ...otherIds.map(userId => ({
        userId,
        identity: selectIdentities(getState(), userId)[0] ?? null,
      })),
    ];
  }

  private usableKey(chatId: string): ChatKey | null {
    const { head, keys, headIsCurrent } = this.keyring(chatId) ?? {};
    const key = head && keys?.[head.id];
    if (!key || !headIsCurrent) return null;
    const readers = new Map(
      this.readers(chatId).map(one => [one.userId, one.identity]),
    );
    const same =
      head.members.length === readers.size &&
      head.members.every(one => readers.get(one.userId) === one.identity);
    return same ? { keyId: head.id, key } : null;
  }

  private inRaces(chatId: string, name: string, attempt: () => Promise<void>) {
    return this.jobs.run(chatId, name, async () => {
      for (let tries = 1; ; tries++) {
        try {
          return await attempt();
        } catch (error) {
          if (
            toFailure(error).code !== 'stale_key' ||
            tries === ROTATION_TRIES
          ) {
            throw error;
          }
        }
      }
    });
  }

  private async post(
    chatId: string,
    seen: Omit<RosterChain, 'rosters'>,
    readers: PersonKeys[],
    addedIds: string[],
  ) {
    const { http, userId } = this.context;
    const keys = requireOwnKeys(this.context);
    const members = requireKeysOf(readers).map(one =>
      one.userId === userId ? { userId, identity: keys.identity } : one,
    );
    const { roster, key, boxes } = await newRoster(keys, chatId, {
      previousId: seen.headId,
      sealedAfter: seen.headId
        ? (this.trustIn(chatId).sealedAfter ?? 0)
        : seen.lastSeq,
      signerId: userId,
      members,
      addedIds,
    });
    await http.call(routes.addRoster, {
      params: { id: chatId },
      body: { roster, boxes },
    });
    this.chains.follow(chatId, roster);
    const { members: present, lastSeq, memberRev } = seen;
    const keyring = {
      members: present,
      lastSeq,
      // A roster raises it by one. Any other change then shows as a difference.
      memberRev: memberRev + 1,
      keys: { ...this.keyring(chatId)?.keys, [roster.id]: key },
      head: roster,
      headId: roster.id,
      headIsCurrent: true,
    };
    this.context.dispatch(keyringFetched({ chatId, keyring }));
  }
}
