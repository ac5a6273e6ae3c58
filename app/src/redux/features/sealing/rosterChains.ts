import {
  type PersonKeys,
  type Roster,
  type RosterChain,
  routes,
} from '@kith/protocol';
import * as crypto from '../../../crypto';
import type { SyncContext } from '../../context';
import {
  selectChatTrust,
  selectIdentities,
  selectStanding,
} from './sealingSelectors';
import {
  chatTrusted,
  type Keyring,
  keyringFetched,
  pinned,
} from './sealingSlice';
import { type ChatTrust, following, passingOver, type Pin } from './trust';

/** What fails a check has no signer, or no key. */
interface Checked {
  roster: Roster;
  signer: string | null;
  key: string | null;
}

/** Fetches a chat's rosters, and decides which of them count. */
export class RosterChains {
  constructor(
    private readonly context: SyncContext,
    /** Resolves once the device has heard what the account's other devices trust. */
    private readonly vaultIsRead: () => Promise<void>,
  ) {}

  async ask(chatId: string, after?: string): Promise<RosterChain> {
    const { http, getState } = this.context;
    const answer = await http.call(routes.listRosters, {
      params: { id: chatId },
      query: { after },
    });
    // Keys that come meanwhile open a vault that has yet to be read.
    for (let keys; keys !== getState().sealing.keys;) {
      keys = getState().sealing.keys;
      await this.vaultIsRead();
    }
    return answer;
  }

  async fetch(chatId: string): Promise<void> {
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

  async absorb(chatId: string, chain: RosterChain): Promise<void> {
    const { dispatch, getState } = this.context;
    const { rosters, ...rest } = chain;
    const heldKeys = getState().sealing.keys;
    const checked = await Promise.all(
      rosters.map(async ({ roster, box }): Promise<Checked> => {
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
    // Unlocked meanwhile.
    if (getState().sealing.keys !== heldKeys) return this.fetch(chatId);
    this.judge(chatId, checked, rest.members);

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
    const readerIds = selectStanding(getState(), chatId)?.readerIds;
    this.pinUnknown(
      rest.members.filter(one => readerIds?.includes(one.userId)),
    );
  }

  /** For a roster that the user has made, or that counts. */
  follow(
    chatId: string,
    roster: Roster,
    firstSight = this.isFirstSight(chatId),
  ): void {
    const trust = following(this.trustIn(chatId), roster, firstSight);
    this.trust(chatId, trust);
    this.pinUnknown(
      roster.members.filter(one => trust.memberIds.includes(one.userId)),
    );
  }

  private judge(chatId: string, checked: Checked[], present: PersonKeys[]) {
    const firstSight = this.isFirstSight(chatId);
    for (const { roster, signer } of checked) {
      const trust = this.trustIn(chatId);
      if (!signer || trust.rosterIds.includes(roster.id)) continue;
      const { signerId } = roster;
      const isReader = trust.memberIds.includes(signerId);
      if (firstSight || (isReader && this.accepts(signerId, signer))) {
        this.follow(chatId, roster, firstSight);
      } else if (
        isReader &&
        present.some(one => one.userId === signerId && one.identity === signer)
      ) {
        // A member's new keys: this and all that follows wait until the user accepts them.
        return;
      } else this.trust(chatId, passingOver(trust, roster));
    }
  }

  /** Not for a chat that the user has made, whose readers they chose. */
  private isFirstSight(chatId: string): boolean {
    const { rosterIds, memberIds } = this.trustIn(chatId);
    return rosterIds.length === 0 && !memberIds.includes(this.context.userId);
  }

  private accepts(userId: string, identity: string): boolean {
    const known = selectIdentities(this.context.getState(), userId);
    const isFirstUse = known.length === 0 && userId !== this.context.userId;
    return isFirstUse || known.includes(identity);
  }

  private trustIn(chatId: string): ChatTrust {
    return selectChatTrust(this.context.getState(), chatId);
  }

  private trust(chatId: string, trust: ChatTrust): void {
    this.context.dispatch(chatTrusted({ chatId, trust }));
  }

  private keyring(chatId: string): Keyring | undefined {
    return this.context.getState().sealing.keyrings[chatId];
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
