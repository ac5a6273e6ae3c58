import { expect, onTestFinished, test } from 'vitest';
import * as crypto from '../../../app/src/crypto';
import {
  claimLink,
  confirmLink,
  recipientOf,
} from '../../../app/src/redux/features/account/approveLink';
import { linkThisDevice } from '../../../app/src/redux/features/account/linkThisDevice';
import { selectOwnKeys } from '../../../app/src/redux/features/sealing/sealingSelectors';
import { pinned } from '../../../app/src/redux/features/sealing/sealingSlice';
import { eventually } from '../testing/agreement';
import { Liar } from '../testing/liar';
import { expectSeen, useSealedWorld } from '../testing/sealed';

const world = useSealedWorld();
const { server, sealedGroup, phoneOf, keyedPhoneOf } = world;

/** Starts a link on the new device, and keeps what its screen shows. */
async function showCode(device) {
  const screen: any = {};
  const open = new AbortController();
  onTestFinished(() => open.abort());
  screen.ended = device
    .dispatch(linkThisDevice(open.signal, link => Object.assign(screen, link)))
    .then(
      () => 'linked',
      error => error.code,
    );
  await eventually(() => expect(screen.code).toBeDefined());
  return screen;
}

async function take(phone, read) {
  const link = await phone.dispatch(claimLink(read));
  const { signal } = new AbortController();
  const recipient = await phone.dispatch(recipientOf(link, signal));
  const confirm = () => phone.dispatch(confirmLink(link, recipient));
  return { ...recipient, confirm };
}

const blank = async () => (await world.newPhone()).start();

async function behindLiar(device) {
  const liar = await Liar.before(server.url);
  onTestFinished(() => liar.close());
  await device.engine.setAddress(liar.url);
  return liar;
}

test('a scanned code signs in and unlocks, for good, and the server never sees its key', async () => {
  const { chat, ben, anas } = await sealedGroup();
  await anas.send(chat, 'Secret');
  const laptop = await blank();
  const liar = await behindLiar(laptop);
  const screen = await showCode(laptop);
  await (await take(anas, screen)).confirm();
  expect(await screen.ended).toBe('linked');
  expect(JSON.stringify(liar.heard)).not.toContain(screen.key);
  await laptop.restart();
  await laptop.open(chat);
  await expectSeen(laptop, chat, ['Secret']);
  expect(laptop.state.sealing.pins[ben.id]).toEqual(
    anas.state.sealing.pins[ben.id],
  );
});

test('a typed code unlocks a signed-in device once the digits match, even if the trust does not fit the box', async () => {
  const { chat, ana, anas } = await sealedGroup();
  await anas.send(chat, 'Secret');
  const pin = { identities: [selectOwnKeys(anas.state).identity] };
  for (let at = 0; at < 40; at++) anas.dispatch(pinned({ [at]: pin }));
  const locked = await phoneOf(ana);
  await locked.open(chat);
  const screen = await showCode(locked);
  const { digits, confirm } = await take(anas, { code: screen.code });
  expect(screen.comparison.digits).toEqual(digits);
  await confirm();
  await eventually(() => expect(screen.progress.state).toBe('confirmed'));
  await expectSeen(locked, chat, ['locked']);
  screen.comparison.match();
  await expectSeen(locked, chat, ['Secret']);
  await eventually(() => expect(locked.state.sealing.pins[39]).toEqual(pin));
});

test('another account’s device unlocks nothing', async () => {
  const { ana, bens } = await sealedGroup();
  const locked = await phoneOf(ana);
  const screen = await showCode(locked);
  await (await take(bens, screen)).confirm();
  expect(await screen.ended).toBe('link_keyless');
  expect(locked.state.sealing.keys).toEqual({});
});

test('a server that swaps the new device’s key is refused, or shows in the digits', async () => {
  const ana = await server.person('Ana');
  const phone = await blank();
  const liar = await behindLiar(phone);
  await world.signIn(phone, ana);
  await eventually(() => expect(selectOwnKeys(phone.state)).toBeDefined());
  const { publicKey } = (await crypto.newLinkPairs()).typed;
  const commitment = await crypto.linkCommitment(publicKey);

  // It commits to its own key only after it has seen the challenge.
  let claims = 0;
  liar.lie = link => {
    if (link.commitment && claims++ > 0) link.commitment = commitment;
    if (link.reveal) link.reveal = publicKey;
  };
  const first = await showCode(await blank());
  await expect(take(phone, { code: first.code })).rejects.toMatchObject({
    code: 'link_altered',
  });

  const second = await showCode(await blank());
  const { digits } = await take(phone, { code: second.code });
  expect(second.comparison.digits).not.toEqual(digits);
});

test('a server that swaps the box gets no keys onto the new device', async () => {
  const phone = await keyedPhoneOf(await server.person('Ana'));
  const laptop = await blank();
  const liar = await behindLiar(laptop);
  const screen = await showCode(laptop);
  const { key, confirm } = await take(phone, { code: screen.code });
  const forger = await crypto.newAccountKeys(null);
  const box = await crypto.sealLinkBox(forger, key, {
    userId: phone.state.session.saved.user.id,
    keys: [forger],
  });
  liar.lie = progress => progress.box && (progress.box = box);
  screen.comparison.match();
  await confirm();
  expect(await screen.ended).toBe('link_altered');
  expect(laptop.state.session.status).toBe('signedOut');
  expect(laptop.state.sealing.keys).toEqual({});
});
