import type { ErrorCode } from '@kith/protocol';
import { type RawBuilder, sql } from 'kysely';
import { idQuery } from '../platform/database/builtOnce';
import type { Db } from '../platform/database/tables';
import type { Flag } from '../platform/database/tables/define';

/** A column, by `sql.ref`, or an id. */
type Who = RawBuilder<unknown> | string;

const linked = (table: string, owner: Who, other: Who): RawBuilder<boolean> =>
  sql`exists (select 1 from ${sql.table(table)} link where link.owner_id = ${owner} and link.user_id = ${other})`;

export const hasInCircle = (owner: Who, other: Who): RawBuilder<boolean> =>
  linked('contacts', owner, other);

export const hasRemoved = (owner: Who, other: Who): RawBuilder<boolean> =>
  linked('removed_contacts', owner, other);

export const hasBlocked = (owner: Who, other: Who): RawBuilder<boolean> =>
  linked('blocks', owner, other);

/** What one person has decided about another. SQLite answers 0 or 1. */
export interface Stance {
  in_circle: boolean | Flag;
  blocks: boolean | Flag;
}

/** Why someone with this stance may not write to, or add, the other person. */
export function reachProblem(stance: Stance | undefined): ErrorCode | null {
  if (stance?.blocks) return 'you_blocked';
  return stance?.in_circle ? null : 'not_in_circle';
}

export interface Relation {
  mine: Stance;
  theirs: Stance;
}

/** How a user and each of the others stand. Deleted and unknown people are left out. */
export async function relationsOf(
  db: Db,
  userId: string,
  otherIds: string[],
): Promise<Map<string, Relation>> {
  const other = sql.ref('users.id');
  const rows = await db
    .selectFrom('users')
    .select([
      'id',
      hasInCircle(userId, other).as('in_mine'),
      hasBlocked(userId, other).as('i_block'),
      hasInCircle(other, userId).as('in_theirs'),
      hasBlocked(other, userId).as('they_block'),
    ])
    .where('id', 'in', otherIds)
    .where('deletion_requested_at', 'is', null)
    .execute();
  return new Map(
    rows.map(row => [
      row.id,
      {
        mine: { in_circle: row.in_mine, blocks: row.i_block },
        theirs: { in_circle: row.in_theirs, blocks: row.they_block },
      },
    ]),
  );
}

const blocksBy = idQuery((db, userId) =>
  db.selectFrom('blocks').select('user_id').where('owner_id', '=', userId),
);

export const blockedIdsOf = async (db: Db, userId: string): Promise<string[]> =>
  (await blocksBy(db, userId)).map(row => row.user_id);
