// Keys and rosters of the right shape. The server checks no signature, so none is real.
import { randomUUID } from 'node:crypto';
import type { Person } from '../../testing/client';

export const identityOf = (seed: string) => {
  const key = seed.repeat(87).slice(0, 87);
  return `${key}.${key}`;
};

export const registerKeys = (person: Person) =>
  person.call('registerKeys', {
    body: { identity: identityOf(person.id), replaces: null },
  });

/** The input of `addRoster`, for these people or for all the members. Each box holds its owner's id. */
export async function nextRoster(
  signer: Person,
  { id }: { id: string },
  people?: Person[],
) {
  const params = { id };
  const chat = await signer.call('listRosters', { params });
  const members = chat.members.filter(
    ({ userId }) => people?.some(one => one.id === userId) ?? true,
  );
  const roster = {
    id: randomUUID(),
    previousId: chat.headId,
    sealedAfter: chat.rosters[0]?.roster.sealedAfter ?? chat.lastSeq,
    signerId: signer.id,
    members,
    addedIds: [],
    keyCommitment: 'key',
    signature: 'signature',
  };
  return { params, body: { roster, boxes: members.map(one => one.userId) } };
}

/** Gives the chat its next key, and answers what puts a word into an envelope under it. */
export async function addKey(...args: Parameters<typeof nextRoster>) {
  const input = await nextRoster(...args);
  await args[0].call('addRoster', input);
  return (box: string) => ({ envelope: { keyId: input.body.roster.id, box } });
}
