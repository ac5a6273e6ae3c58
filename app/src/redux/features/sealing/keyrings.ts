import {
  type RosterChain,
  type PersonKeys,
  type Roster,
  routes,
} from '@kith/protocol';
import * as crypto from '../../../crypto';
import { FailureError, toFailure } from '../../../services/failure';
import { JobQueue } from '../../../services/scheduling';
import type { SyncContext } from '../../context';
import { requireOwnKeys } from './ownKeys';
import {
  selectIdentities,
  selectStanding,
  type Standing,
} from './sealingSelectors';
import {
  chatTrusted,
  type Keyring,
  keyringFetched,
  pinned,
} from './sealingSlice';
import {
  type ChatTrust,
  following,
  NO_ROSTER,
  passingOver,
  type Pin,
  requireKeysOf,
} from './trust';

/** Each lost race means that another member has made a key, which will most likely do. */
const ROTATION_TRIES = 4;

export interface ChatKey {
  keyId: string;
  key: string;
}

/** Follows each sealed chat's rosters, and makes the next when a send needs it. */
export class Keyrings {
  private readonly jobs = new JobQueue();

  constructor(private readonly context: SyncContext) {}

  /** Resolves once the keyring holds all that happened before the call. */
  refresh(chatId: string): Promise<void> {
    return this.jobs.run(chatId, 'refresh', () => this.fetch(chatId));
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
      await this.fetch(chatId);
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
      const answer = await this.ask(chatId);
      if (answer.headId) return this.absorb(chatId, answer);
      requireKeysOf(answer.members);
      const changed = answer.members.filter(one => this.hasChanged(one));
      if (changed.length > 0) {
        throw new FailureError(
          'keys_changed',
          changed.map(one => one.userId),
        );
      }
      await this.post(chatId, answer, answer.members, []);
    });
  }

  private trustIn(chatId: string): ChatTrust {
    return this.context.getState().sealing.chats[chatId] ?? NO_ROSTER;
  }

  private trust(chatId: string, trust: ChatTrust): void {
    this.context.dispatch(chatTrusted({ chatId, trust }));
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
    const { roster, key, boxes } = await crypto.newRoster(keys, chatId, {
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
    this.follow(chatId, roster, this.trustIn(chatId).rosterIds.length === 0);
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

  private ask(chatId: string, after?: string) {
    return this.context.http.call(routes.listRosters, {
      params: { id: chatId },
      query: { after },
    });
  }

  private async fetch(chatId: string) {
    const held = this.keyring(chatId);
    const { rosterIds } = this.trustIn(chatId);
    // Rosters that wait for someone's new keys to be accepted are fetched again.
    const followed = Object.keys(held?.keys ?? {}).every(id =>
      rosterIds.includes(id),
    );
    const answer = await this.ask(
      chatId,
      (followed && held?.head?.id) || undefined,
    );
    // The keyring was dropped meanwhile, and this answer holds only its end.
    if (held && !this.keyring(chatId)) await this.fetch(chatId);
    else await this.absorb(chatId, answer);
  }

  private async absorb(
    chatId: string,
    { rosters, ...rest }: RosterChain,
  ): Promise<void> {
    const { dispatch, getState } = this.context;
    const heldKeys = getState().sealing.keys;
    // What fails a check has no signer, or no key, and is treated accordingly below.
    const checked = await Promise.all(
      rosters.map(async ({ roster, box }) => {
        const signer = await crypto.signerOf(chatId, roster).catch(() => null);
        const own = roster.members
          .map(one => heldKeys[one.identity])
          .find(Boolean);
        const key =
          signer && own && box
            ? await crypto.openChatKey(own, roster, box).catch(() => null)
            : null;
        return { roster, signer, key };
      }),
    );
    if (getState().sealing.keys !== heldKeys) {
      return this.absorb(chatId, { rosters, ...rest });
    }

    const firstSight = this.trustIn(chatId).rosterIds.length === 0;
    for (const { roster, signer } of checked) {
      const trust = this.trustIn(chatId);
      if (trust.rosterIds.includes(roster.id)) continue;
      const { signerId } = roster;
      const isMember = signer !== null && trust.memberIds.includes(signerId);
      if (
        signer &&
        (firstSight ||
          (isMember && selectIdentities(getState(), signerId).includes(signer)))
      ) {
        this.follow(chatId, roster, firstSight);
      } else if (
        isMember &&
        rest.members.some(
          one => one.userId === signerId && one.identity === signer,
        )
      ) {
        // A member's new keys: this and all that follows wait until the user accepts them.
        break;
      } else this.trust(chatId, passingOver(trust, roster));
    }

    const held = this.keyring(chatId);
    const signed = checked.filter(one => one.signer).map(one => one.roster);
    const keyring: Keyring = {
      ...rest,
      keys: {
        ...held?.keys,
        ...Object.fromEntries(
          checked.map(({ roster, key }) => [
            roster.id,
            key ?? held?.keys[roster.id] ?? null,
          ]),
        ),
      },
      head:
        [held?.head, ...signed].findLast(
          roster => roster?.id === rest.headId,
        ) ?? null,
    };
    dispatch(keyringFetched({ chatId, keyring }));
    const readerIds = this.standing(chatId)?.readerIds;
    this.pinUnknown(
      rest.members.filter(one => readerIds?.includes(one.userId)),
    );
  }

  private follow(chatId: string, roster: Roster, firstSight: boolean) {
    const trust = following(this.trustIn(chatId), roster, firstSight);
    this.trust(chatId, trust);
    this.pinUnknown(
      roster.members.filter(one => trust.memberIds.includes(one.userId)),
    );
  }

  /** Trust on first use. */
  private pinUnknown(people: PersonKeys[]) {
    const { dispatch, getState, userId: me } = this.context;
    const { pins } = getState().sealing;
    const fresh: Record<string, Pin> = {};
    for (const { userId, identity } of people) {
      if (identity && userId !== me && !pins[userId]) {
        fresh[userId] = { identities: [identity], verified: false };
      }
    }
    dispatch(pinned(fresh));
  }
}
