import * as v from 'valibot';
import {
  ById,
  Count,
  freeText,
  Id,
  idList,
  nameText,
  Timestamp,
} from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { Person } from './accounts';
import { Message } from './messages';

export const Role = v.picklist(['admin', 'member']);
export type Role = v.InferOutput<typeof Role>;

/** Messages that someone never saw, and who no longer counts. They stay at this tick. */
export const TickGap = v.object({
  after: Count,
  upTo: Count,
  tick: v.picklist(['sent', 'delivered']),
});
export type TickGap = v.InferOutput<typeof TickGap>;

/** A chat as one member sees it. */
export const Chat = v.object({
  id: Id,
  type: v.picklist(['direct', 'group']),
  title: v.nullable(v.string()),
  photoUrl: v.nullable(v.string()),
  /** The other person in a direct chat. `phone` is set only on a request. */
  peer: v.nullable(
    v.object({ ...Person.entries, phone: v.nullable(v.string()) }),
  ),
  description: v.optional(v.string()),
  onlyAdminsPost: v.optional(v.boolean()),
  onlyAdminsPin: v.optional(v.boolean()),
  /** The pinned messages that the caller may see, the newest pin first. */
  pinnedIds: v.optional(v.array(Id)),
  memberCount: Count,
  role: Role,
  /** True until the caller accepts. */
  request: v.boolean(),
  /** Who brought the caller into this chat. */
  addedBy: v.nullable(Id),
  /** For admins: people who wait for approval. */
  applicantCount: Count,
  unreadCount: Count,
  /** Of the unread messages: the first, and the last that mentions the caller. */
  firstUnreadSeq: v.optional(Count),
  mentionSeq: v.optional(Count),
  /** The unread messages that will disappear, so that a device counts right offline. The 200th may stand for a `count` of them. */
  unreadExpiries: v.optional(
    v.array(
      v.object({ seq: Count, expiresAt: Timestamp, count: v.optional(Count) }),
    ),
  ),
  lastMessage: v.nullable(Message),
  createdAt: Timestamp,
  pinned: v.boolean(),
  mutedUntil: v.nullable(Timestamp),
  archived: v.optional(v.boolean()),
  /** The caller's own reminder. It changes no count or tick. */
  markedUnread: v.optional(v.boolean()),
  /** Seconds after which a new message disappears. */
  disappearAfter: v.optional(v.nullable(Count)),
  /** In a group: whether the caller shares their number there. Null until they have answered. */
  sharesNumber: v.optional(v.nullable(v.boolean())),

  /** Rises with each new or changed message. */
  rev: Count,
  /** Rises when anything else here changes, and with each delete for me. */
  memberRev: Count,
  lastSeq: Count,
  /** The caller sees only messages after this seq. If it moves, caches are void. */
  visibleAfter: Count,
  /** The caller's own marks. */
  lastReadSeq: Count,
  lastDeliveredSeq: Count,
  /** How far every other member has read, and received. */
  readSeq: Count,
  deliveredSeq: Count,
  tickGaps: v.optional(v.array(TickGap)),
  /** Encrypted end to end, for good. */
  sealed: v.optional(v.literal(true)),
});
export type Chat = v.InferOutput<typeof Chat>;

export const GroupTitle = nameText(LIMITS.groupTitle);

export const GroupDescription = freeText(LIMITS.groupDescription);

const GroupRules = v.object({
  /** Null or empty removes it. */
  description: v.nullish(GroupDescription),
  onlyAdminsPost: v.optional(v.boolean()),
  onlyAdminsPin: v.optional(v.boolean()),
});
export type GroupRules = v.InferOutput<typeof GroupRules>;

const Timer = v.pipe(
  Count,
  v.minValue(LIMITS.shortestTimer),
  v.maxValue(LIMITS.longestTimer),
);

export const MuteSpan = v.picklist(['off', 'hours8', 'week', 'always']);
export type MuteSpan = v.InferOutput<typeof MuteSpan>;

// Roomy enough that too many people get "Group is full" and not a schema error.
export const MemberIds = idList(10 * LIMITS.groupMembers);

/** Whatever a server loses is recent, so a device's latest chats show it. */
export const SYNC_HEADS = 20;

const Seq = v.pipe(Count, v.maxValue(99_999_999));

/** Where a chat ends, as a device knows it. */
export const ChatHead = v.object({
  chatId: Id,
  rev: Count,
  lastSeq: Seq,
  lastMessage: v.nullable(v.object({ seq: Seq, createdAt: Timestamp })),
});
export type ChatHead = v.InferOutput<typeof ChatHead>;

/** What a device holds, for the server to compare. */
export const HeldState = v.object({
  /** With another epoch than the server's, `stamps` is ignored. */
  epoch: v.nullable(v.pipe(v.string(), v.maxLength(64))),
  stamps: v.record(Id, v.number()),
  /** These two let the server notice that it has lost what the device knows. */
  userRev: v.optional(Count),
  heads: v.optional(v.pipe(v.array(ChatHead), v.maxLength(SYNC_HEADS))),
});
export type HeldState = v.InferOutput<typeof HeldState>;

export const chatRoutes = {
  listChats: {
    method: 'GET',
    path: '/chats',
    summary: 'Chats and requests, latest message first',
    response: v.object({ chats: v.array(Chat) }),
  },
  sync: {
    method: 'POST',
    path: '/sync',
    summary: 'The chats whose stamps differ from those that a device holds',
    body: HeldState,
    response: v.object({
      epoch: v.string(),
      /** The data was put back to an earlier copy. As with a new epoch, every chat follows. */
      rolledBack: v.optional(v.literal(true)),
      userRev: Count,
      chats: v.array(Chat),
      removedChatIds: v.array(Id),
      blockedIds: v.array(Id),
      /** The server's clock, by which messages disappear. */
      now: v.optional(Timestamp),
    }),
  },
  createChat: {
    method: 'POST',
    path: '/chats',
    summary: "Open a pair's one direct chat, or create a group",
    body: v.variant('type', [
      v.object({ type: v.literal('direct'), userId: Id }),
      v.object({
        type: v.literal('group'),
        title: GroupTitle,
        memberIds: MemberIds,
        photoId: v.optional(v.nullable(Id)),
        /** A retry with the same id creates no second group. */
        clientId: v.optional(Id),
      }),
    ]),
    response: Chat,
  },
  getChat: {
    method: 'GET',
    path: '/chats/:id',
    summary: 'One chat',
    params: ById,
    response: Chat,
  },
  updateGroup: {
    method: 'PATCH',
    path: '/chats/:id',
    summary: 'For admins: change a group’s name, photo, description or rules',
    params: ById,
    body: v.object({
      ...GroupRules.entries,
      title: v.optional(GroupTitle),
      /** Either person in a direct chat may set this one too. */
      disappearAfter: v.optional(v.nullable(Timer)),
      photoId: v.optional(v.nullable(Id)),
    }),
    response: Chat,
  },
  updateChatSettings: {
    method: 'PATCH',
    path: '/chats/:id/settings',
    summary: 'Pin, mute or archive a chat for oneself, or mark it unread',
    params: ById,
    body: v.object({
      pinned: v.optional(v.boolean()),
      mute: v.optional(MuteSpan),
      archived: v.optional(v.boolean()),
      markedUnread: v.optional(v.boolean()),
    }),
    response: Chat,
  },
  acceptRequest: {
    method: 'POST',
    path: '/chats/:id/request',
    summary: 'Accept a request; a direct one adds its sender to the Circle',
    params: ById,
    response: Chat,
  },
  deleteRequest: {
    method: 'DELETE',
    path: '/chats/:id/request',
    summary: 'Delete a direct request, or leave a group request',
    params: ById,
  },
} as const satisfies RouteTable;
