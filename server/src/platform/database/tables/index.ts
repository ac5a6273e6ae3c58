import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { ChatTables } from './chats';
import type { ConnectionTables } from './connections';
import type { InvitationTables } from './invitations';
import type { EmailTables } from './emails';
import type { MediaTables } from './media';
import type { PersonalTables } from './personal';
import type { SealingTables } from './sealing';

/** The tables as the newest format leaves them. */
export type Tables = AccountTables &
  EmailTables &
  InvitationTables &
  ConnectionTables &
  MediaTables &
  ChatTables &
  SealingTables &
  PersonalTables;

export type Db = Kysely<Tables>;
