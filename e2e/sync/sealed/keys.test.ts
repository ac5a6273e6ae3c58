import { expect, test } from 'vitest';
import { newRecoveryCode } from '../../../app/src/crypto';
import { selectOwnKeys } from '../../../app/src/redux/features/sealing/sealingSelectors';
import {
  acceptKeys,
  replaceKeys,
  safetyNumberWith,
  saveRecoveryCode,
  unlockWithCode,
} from '../../../app/src/redux/features/sealing/sealingThunks';
import { eventually } from '../testing/agreement';
import {
  expectSeen,
  standingOf,
  unlocked,
  useSealedWorld,
} from '../testing/sealed';

const { server, sealedGroup, phoneOf, keyedPhoneOf, signIn } = useSealedWorld();

test('a device with only a sign-in code reads and sends nothing, until the recovery code unlocks it', async () => {
  const { chat, ana, ben, anas, bens } = await sealedGroup();
  await anas.send(chat, 'Secret');
  const { identity } = await bens.dispatch(safetyNumberWith(ana.id));
  await bens.dispatch(acceptKeys(ana.id, identity, { verified: true }));
  const code = await newRecoveryCode();
  await bens.dispatch(saveRecoveryCode(code));

  const second = await phoneOf(ben);
  await second.open(chat);
  await expectSeen(second, chat, ['locked']);
  await second.send(chat, 'Me too');
  await expect(
    second.dispatch(unlockWithCode(code.slice(1))),
  ).rejects.toMatchObject({ code: 'recovery_mistyped' });
  await expect(
    second.dispatch(unlockWithCode(await newRecoveryCode())),
  ).rejects.toMatchObject({ code: 'recovery_wrong' });
  expect(second.outbox).toMatchObject([{ error: null }]);

  await second.dispatch(unlockWithCode(code));
  for (const phone of [second, anas]) {
    await expectSeen(phone, chat, ['Secret', 'Me too']);
  }
  await eventually(() =>
    expect(second.state.sealing.pins[ana.id].verified).toBe(true),
  );
});

test('after starting over nothing is wrapped for the new keys until each sender accepts them', async () => {
  const { chat, ben, anas, bens, cys } = await sealedGroup();
  await anas.send(chat, 'Old');
  await anas.hasSentAll();
  const fresh = await phoneOf(ben);
  await fresh.dispatch(replaceKeys());
  await fresh.open(chat);
  await eventually(() => expect(selectOwnKeys(bens.state)).toBeUndefined());

  await eventually(() =>
    expect(standingOf(anas, chat).changedIds).toEqual([ben.id]),
  );
  await anas.send(chat, 'New');
  const { identity } = await anas.dispatch(safetyNumberWith(ben.id));
  expect(anas.outbox).toMatchObject([{ error: null }]);
  await anas.dispatch(acceptKeys(ben.id, identity));
  await expectSeen(fresh, chat, ['no_key', 'New']);
  await fresh.send(chat, 'Back');
  await expectSeen(anas, chat, ['Old', 'New', 'Back']);
  await expectSeen(bens, chat, ['Old', 'locked', 'locked']);

  await expectSeen(cys, chat, ['Old', 'New', 'new_keys']);
  await cys.dispatch(acceptKeys(ben.id, identity));
  await expectSeen(cys, chat, ['Old', 'New', 'Back']);
});

test('keys outlast an ended sign-in, and go with a sign-out', async () => {
  const { chat, ben, anas, bens } = await sealedGroup();
  await anas.send(chat, 'Kept');
  const { sessions } = await ben.call('listSessions');
  await ben.call('endSession', { params: sessions.find(one => !one.current) });
  await eventually(() => expect(bens.state.session.status).toBe('signedOut'));
  await bens.restart();
  await signIn(bens, ben);
  await bens.open(chat);
  await expectSeen(bens, chat, ['Kept']);

  await bens.engine.signOut();
  await bens.restart();
  expect(bens.state.sealing.keys).toEqual({});
});

test('lost keys that nothing was sealed for are replaced without a question, but not while a device has them', async () => {
  const ana = await server.person('Ana');
  const first = await keyedPhoneOf(ana);
  const second = await phoneOf(ana);
  await eventually(() =>
    expect(second.state.sealing.account.own?.otherHolders).toBe(1),
  );
  expect(selectOwnKeys(second.state)).toBeUndefined();
  await first.engine.signOut();
  await unlocked(second);
});
