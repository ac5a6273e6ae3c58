import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as sealing from '../../../app/src/crypto';
import { fromText, toText } from '../../../app/src/crypto/encoding';
import {
  aesGcm,
  deriveKey,
  hash,
  unwrap,
  verify,
} from '../../../app/src/crypto/primitives';

const bytes = (hex: string) => new Uint8Array(Buffer.from(hex, 'hex'));
const hexOf = (data: Uint8Array) => Buffer.from(data).toString('hex');
const keyOf = (digits: string) => toText(bytes(digits));
const ascii = (text: string) => new TextEncoder().encode(text);

describe('published vectors', () => {
  test("HPKE with P-256, HKDF-SHA256 and AES-256-GCM, from RFC 9180's test vectors", async () => {
    const pair = {
      privateKey: keyOf(
        '317f915db7bc629c48fe765587897e01e282d3e8445f79f27f65d031a88082b2',
      ),
      publicKey: keyOf(
        '04abc7e49a4c6b3566d77d0304addc6ed0e98512ffccf505e6a8e3eb25c685136f853148544876de76c0f2ef99cdc3a05ccf5ded7860c7c021238f9e2073d2356c',
      ),
    };
    const box = keyOf(
      '04c06b4f6bebc7bb495cb797ab753f911aff80aefb86fd8b6fcc35525f3ab5f03e0b21bd31a86c6048af3cb2d98e0d3bf01da5cc4c39ff5370d331a4f1f7d5a4e0' +
        '58c61a45059d0c5704560e9d88b564a8b63f1364b8d1fcb3c4c6ddc1d291742465e902cd216f8908da49f8f96f',
    );
    expect(
      await unwrap(pair, ascii('Ode on a Grecian Urn'), box, ascii('Count-0')),
    ).toEqual(ascii('Beauty is truth, truth beauty'));
  });

  test('ECDSA with P-256 and SHA-256, from RFC 6979, A.2.5', async () => {
    const key = keyOf(
      '0460fed4ba255a9d31c961eb74c6356d68c049b8923b61fa6ce669622e60f29fb67903fe1008b8bc99a41ae9e95628bc64f2f1b20c2d7e9f5177a3c294d4462299',
    );
    const signature = bytes(
      'efd48b2aacb6a8fd1140dd9cd45e81d69d2c877b56aaf991c34d0ea84eaf3716f7cb1c942d657c41d436c7a1b6e29f65f3e900dbb9aff4064dc4ab2f843acda8',
    );
    await expect(
      verify(key, ascii('sample'), signature),
    ).resolves.toBeUndefined();
    await expect(verify(key, ascii('simple'), signature)).rejects.toThrow();
  });

  test("AES-256-GCM, from McGrew and Viega's test case 14", async () => {
    const zeros = (count: number) => new Uint8Array(count);
    expect(
      hexOf(
        await aesGcm(
          'encrypt',
          toText(zeros(32)),
          zeros(12),
          zeros(0),
          zeros(16),
        ),
      ),
    ).toBe('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919');
  });

  test('HKDF-SHA256, from RFC 5869, A.3, and SHA-256, from FIPS 180', async () => {
    expect(await deriveKey(bytes('0b'.repeat(22)), new Uint8Array())).toBe(
      keyOf('8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d'),
    );
    expect(hexOf(await hash(ascii('abc')))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});

const [ana, ben, max] = await Promise.all(
  [0, 1, 2].map(() => sealing.newAccountKeys(null)),
);
const members = [
  { userId: 'ana', identity: ana.identity },
  { userId: 'ben', identity: ben.identity },
];
const draft = {
  previousId: null,
  sealedAfter: 3,
  signerId: 'ana',
  members,
  addedIds: [],
};
const made = await sealing.newRoster(ana, 'chat', draft);
const chatKey = { keyId: made.roster.id, key: made.key };
const address = {
  purpose: 'message',
  chatId: 'chat',
  authorId: 'ana',
  message: { senderId: 'ana', clientId: 'one' },
};

test('a roster holds for its chat and members alone, and so does its key', async () => {
  const { roster, key, boxes } = made;
  expect(await sealing.signerOf('chat', roster)).toBe(ana.identity);
  await expect(sealing.signerOf('other', roster)).rejects.toThrow();
  for (const change of [
    { members: [...members, { userId: 'max', identity: max.identity }] },
    { members: [members[0], { userId: 'ben', identity: max.identity }] },
    { sealedAfter: 9 },
    { addedIds: ['ben'] },
    { previousId: roster.id },
    { signerId: 'ben' },
  ]) {
    await expect(
      sealing.signerOf('chat', { ...roster, ...change }),
    ).rejects.toThrow();
  }
  const forged = await sealing.newRoster(max, 'chat', draft);
  await expect(sealing.signerOf('chat', forged.roster)).rejects.toThrow();

  expect(await sealing.openChatKey(ben, roster, boxes[1])).toBe(key);
  await expect(sealing.openChatKey(max, roster, boxes[1])).rejects.toThrow();
  const swapped = { ...forged.roster, keyCommitment: roster.keyCommitment };
  await expect(
    sealing.openChatKey(ben, swapped, forged.boxes[1]),
  ).rejects.toThrow("not the roster's");
});

test('any content opens as it was sealed, and not once a bit is changed', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary' }),
      fc.nat(),
      async (text, bit) => {
        const letter = { counter: 1, content: { text: `${text}\ud800` } };
        const envelope = await sealing.sealEnvelope(
          ana,
          chatKey,
          address,
          letter,
        );
        const open = box =>
          sealing.openEnvelope(made.key, [ana.identity], address, {
            ...envelope,
            box,
          });
        expect(await open(envelope.box)).toEqual(letter);
        const altered = fromText(envelope.box);
        altered[(bit >> 3) % altered.length] ^= 1 << (bit & 7);
        await expect(open(toText(altered))).rejects.toThrow();
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test('an envelope opens at its own address only, and a member cannot write as another', async () => {
  const letter = { counter: 0, content: 'Hi' };
  const envelope = await sealing.sealEnvelope(ana, chatKey, address, letter);
  for (const moved of [
    { purpose: 'reaction' },
    { chatId: 'other' },
    { authorId: 'ben' },
    { message: { senderId: 'ana', clientId: 'two' } },
  ]) {
    await expect(
      sealing.openEnvelope(
        made.key,
        [ana.identity],
        { ...address, ...moved },
        envelope,
      ),
    ).rejects.toThrow();
  }
  const bens = await sealing.sealEnvelope(ben, chatKey, address, letter);
  expect(
    await sealing.openEnvelope(made.key, [ana.identity], address, bens),
  ).toBeNull();
});

test('the size of a vote does not tell it', async () => {
  const sizeOf = async content =>
    (await sealing.sealEnvelope(ana, chatKey, address, { counter: 1, content }))
      .box.length;
  expect(await sizeOf([0, 3, 11])).toBe(await sizeOf([]));
});

test("a file's pieces cannot be reordered, cut short, or replaced by one who has its key", async () => {
  const key = sealing.newFileKey();
  const pieces = await Promise.all(
    ['one', 'two'].map((text, at) =>
      sealing.encryptPiece(key, at, 2, ascii(text)),
    ),
  );
  const secret = { key, digests: pieces.map(piece => piece.digest) };
  expect(await sealing.decryptPiece(secret, 1, pieces[1].sealed)).toEqual(
    ascii('two'),
  );
  await expect(
    sealing.decryptPiece(secret, 0, pieces[1].sealed),
  ).rejects.toThrow();
  const shorter = { key, digests: secret.digests.slice(0, 1) };
  await expect(
    sealing.decryptPiece(shorter, 0, pieces[0].sealed),
  ).rejects.toThrow();
  const replaced = await sealing.encryptPiece(key, 0, 2, ascii('won'));
  await expect(
    sealing.decryptPiece(secret, 0, replaced.sealed),
  ).rejects.toThrow();
});

test('a recovery code works as people type it, and a slip is noticed', async () => {
  const code = await sealing.newRecoveryCode();
  const key = await sealing.recoveryKeyOf(code);
  const typed = code
    .toLowerCase()
    .replaceAll('0', 'O')
    .replaceAll('1', 'l')
    .replace(/.{3}/g, '$& -\n');
  expect(await sealing.recoveryKeyOf(typed)).toBe(key);
  expect(
    await sealing.recoveryKeyOf((code[0] === 'A' ? 'B' : 'A') + code.slice(1)),
  ).toBeNull();
  expect(await sealing.recoveryKeyOf(code.slice(1))).toBeNull();

  const backup = await sealing.sealBackup(key, 'ana', [ana]);
  expect(await sealing.openBackup(key, 'ana', backup)).toEqual([ana]);
  await expect(sealing.openBackup(key, 'ben', backup)).rejects.toThrow();
});

test('both people see one safety number, which changes with either key', async () => {
  const number = await sealing.safetyDigits(...members);
  expect(number.join(' ')).toMatch(/^(\d{5} ){11}\d{5}$/);
  expect(await sealing.safetyDigits(members[1], members[0])).toEqual(number);
  expect(
    await sealing.safetyDigits(members[0], {
      userId: 'ben',
      identity: max.identity,
    }),
  ).not.toEqual(number);
});
