import { expect, test } from 'vitest';
import {
  accountApi,
  selectServerHasLevel,
} from '../../app/src/redux/features/account/accountApi';
import { wishesApi } from '../../app/src/redux/features/wishes/wishesApi';
import { version } from '../../package.json';
import { eventually } from './testing/agreement';
import { useWorld } from './testing/world';

const { phoneOf, pair } = useWorld();

test.for(['open', 'closed'])(
  "a deleted friend's wish leaves the disk of an app that is %s, with no visit to the wishes",
  async app => {
    const { ana, ben } = await pair();
    const { id } = await ben.call('createWish', {
      body: { title: 'A red kite', visibility: 'circle' },
    });
    const phone = await phoneOf(ana);
    const { listFriendsWishes, getWish } = wishesApi.endpoints;
    await phone.dispatch(listFriendsWishes.initiate());
    await phone.dispatch(getWish.initiate({ params: { id } }));
    await phone.engine.persistence.flush();
    expect(phone.disk.text).toContain('red kite');

    phone.kill();
    if (app === 'open') await (await phone.start()).synced();
    await ben.call('deleteMe');
    if (app === 'closed') await phone.start();
    await eventually(() => expect(phone.disk.text).not.toContain('red kite'));
    expect(phone.state.cache).toHaveProperty(['listFriendsWishes(undefined)']);
  },
);

test("the server's level is known offline too", async () => {
  const phone = await phoneOf((await pair()).ana);
  const settings = () =>
    phone.dispatch(accountApi.endpoints.getSettings.initiate()).unwrap();
  expect(selectServerHasLevel(phone.state, 2)).toBe(false);
  expect(await settings()).toMatchObject({ version, level: 2 });
  await phone.engine.persistence.flush();

  phone.setAirplaneMode(true);
  await phone.restart();
  await settings();
  expect(selectServerHasLevel(phone.state, 2)).toBe(true);
});
