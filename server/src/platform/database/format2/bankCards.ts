import { withoutBankSecrets } from '@kith/protocol';
import type { AnyDb } from '../tables/define';

/** Takes numbers, expiry dates and security codes out of bank cards' names and issuers. */
export async function cleanBankCards(db: AnyDb): Promise<void> {
  const cards = await db
    .selectFrom('cards')
    .select(['id', 'owner_id', 'name', 'issuer', 'last4'])
    .where('type', '=', 'bank')
    .execute();
  for (const card of cards) {
    const issuer = withoutBankSecrets(card.issuer);
    const name =
      withoutBankSecrets(card.name) || issuer || `•••• ${card.last4}`;
    if (name === card.name && issuer === card.issuer) continue;
    await db
      .updateTable('cards')
      .set({ name, issuer })
      .where('id', '=', card.id)
      .execute();
    // Its owner's devices fetch their lists again.
    await db
      .updateTable('users')
      .set(eb => ({ rev: eb('rev', '+', 1) }))
      .where('id', '=', card.owner_id)
      .execute();
  }
}
