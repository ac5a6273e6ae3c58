import { setHost } from '../accounts/standing';
import { transact } from '../platform/transaction';
import { Person } from './client';
import type { TestServer } from './server';

export async function makeHost({ ctx }: TestServer, person: Person) {
  await transact(ctx, tx => setHost(tx, person.id, true));
  return person;
}

/** Signs in by a link. */
export async function arrive(url: string, body: object) {
  const person = new Person(url);
  const { user, ...rest } = await person.call('redeemInvitation', { body });
  return Object.assign(person, rest, { id: user.id, phone: user.phone, user });
}
