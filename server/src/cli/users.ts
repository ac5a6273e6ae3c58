import { isoTime } from '../platform/time';
import { dataCommand, onData } from './onData';

export const users = dataCommand(
  'users',
  'list the accounts: number, day of joining, state and name',
).action(function () {
  return onData(this, async ({ db }) => {
    const rows = await db
      .selectFrom('users')
      .select(['phone', 'created_at', 'suspended_at', 'display_name'])
      .where('deletion_requested_at', 'is', null)
      .orderBy('created_at')
      .execute();
    const lines = rows.map(row =>
      [
        row.phone,
        isoTime(row.created_at).slice(0, 10),
        row.suspended_at ? 'suspended' : 'active',
        row.display_name ?? '',
      ].join('\t'),
    );
    console.log(lines.join('\n') || 'No one has signed up yet.');
  });
});
