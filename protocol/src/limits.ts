const MB = 1024 * 1024;
const HOUR = 3600;
const DAY = 24 * HOUR;

/** Sizes and counts that both sides enforce. */
export const LIMITS = {
  displayName: 40,
  groupTitle: 60,
  groupDescription: 1000,
  groupMembers: 100,
  invitationGroups: 20,
  contactGroupName: 30,
  contactGroups: 100,
  waitingNumbers: 1000,
  messageText: 4000,
  mentions: 100,
  pollQuestion: 200,
  pollOption: 100,
  pollOptionsMinimum: 2,
  pollOptions: 12,
  pins: 5,
  savedMessages: 1000,
  attachmentsPerMessage: 10,
  photoBytes: 100 * MB,
  videoBytes: 100 * MB,
  fileBytes: 50 * MB,
  forwardTargets: 5,
  /** Messages a stranger may send before their request is accepted. */
  requestMessages: 10,
  editWindowMs: DAY * 1000,
  /** Seconds after which messages can be set to disappear. */
  shortestTimer: 5,
  longestTimer: 365 * DAY,
  /** Messages that can be selected at once. */
  selectedMessages: 50,
  searchMinimum: 2,
  searchMaximum: 200,
  hashesPerMatch: 10_000,
  page: 200,
  /** A device more changes behind than this reloads the chat instead. */
  catchUp: 1000,
  codeDigits: 6,
  codeTries: 5,
  codeLifetimeMs: 10 * 60_000,
  jsonBytes: MB,
  jsonDepth: 8,
  /** A socket is sent something this often, since most proxies cut a link after a minute's silence. */
  silentSeconds: 45,
  eventBytes: 128 * 1024,
  requestTimeoutMs: 15_000,
  /** The body of a call that needs no sign-in. */
  publicJsonBytes: 16 * 1024,
  /** From a call's headers to the start of its answer, but for uploads and downloads. */
  callMs: 30_000,
  /** An answer that is not read for this long is cut off. */
  unreadAnswerMs: 60_000,
} as const;

/** What one user can have under way. More wait their turn, and beyond `waiting` are refused. */
export const AT_ONCE = {
  calls: 16,
  transfers: 32,
  waiting: 500,
  exports: 1,
  exportsWaiting: 2,
} as const;

export interface Rate {
  points: number;
  seconds: number;
}

/** Every rate limit: so many points in so many seconds. A host can override each. */
export const RATES = {
  codeResend: { points: 1, seconds: 60 },
  codesPerNumber: { points: 10, seconds: DAY },
  codesPerAddress: { points: 30, seconds: HOUR },
  wrongCodesPerNumber: { points: 15, seconds: DAY },
  wrongCodesPerAddress: { points: 60, seconds: HOUR },
  /** Of the codes that connect two people or link a device. */
  wrongCodesPerUser: { points: 15, seconds: HOUR },
  deviceLinksPerAddress: { points: 120, seconds: HOUR },
  newNumbers: { points: 10, seconds: DAY },
  smsPerDay: { points: 200, seconds: DAY },
  /** To verify an address: for each user, and for each mailbox. */
  emailCodes: { points: 10, seconds: DAY },
  contactHashes: { points: 30_000, seconds: DAY },
  newDirectChats: { points: 30, seconds: HOUR },
  newGroups: { points: 20, seconds: HOUR },
  groupRequests: { points: 300, seconds: DAY },
  joinRequests: { points: 20, seconds: HOUR },
  invitations: { points: 30, seconds: DAY },
  wrongLinksPerAddress: { points: 30, seconds: HOUR },
  /** Roomy enough for a full group that signs up in one room. */
  asksPerAddress: { points: 150, seconds: HOUR },
  asksPerLink: { points: 200, seconds: DAY },
  /** Keys that a user makes for sealed chats, and in place of their own. */
  rosters: { points: 600, seconds: HOUR },
  newKeys: { points: 10, seconds: DAY },
  exports: { points: 10, seconds: HOUR },
  messages: { points: 5, seconds: 1 },
  /** Spent only once `messages` is used up. */
  messageBurst: { points: 300, seconds: 600 },
  typing: { points: 1, seconds: 2 },
  events: { points: 3000, seconds: 10 },
  calls: { points: 3000, seconds: 10 },
  /** Milliseconds of the server's main thread. Beyond them a user waits, and is not refused. */
  workMs: { points: 300, seconds: 1 },
} as const satisfies Record<string, Rate>;

export type RateName = keyof typeof RATES;
