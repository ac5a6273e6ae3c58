import { expect, test, vi } from 'vitest';
import { accountApi } from '../../app/src/redux/features/account/accountApi';
import { syncBooks } from '../../app/src/redux/features/circle/bookThunks';
import { bookNames } from '../../app/src/redux/features/circle/circleSelectors';
import { ownBook } from '../../app/src/redux/features/circle/ownBook';
import { useWorld } from './testing/world';

const entries = vi.hoisted(() => []);
vi.mock('../../app/src/services/device/addressBook', () => ({
  addressBook: { read: async () => entries },
}));

const { server, phoneOf } = useWorld();

test('a typed number that the account refuses stays, and holds up neither the next nor the address book', async () => {
  const [ana, ben] = [await server.person('Ana'), await server.person('Ben')];
  entries.push({ name: 'Benny', numbers: [ben.phone] });
  const phone = await phoneOf(ana);
  await phone.dispatch(accountApi.endpoints.getSettings.initiate());
  const refused = { ['a'.repeat(64)]: { name: 'Nobody', phone: '+1' } };
  const taken = { ['b'.repeat(64)]: { name: 'Cleo', phone: '+442079460958' } };
  phone.dispatch(ownBook.set({ ...refused, ...taken }));

  await phone.dispatch(syncBooks());
  expect(ownBook.select(phone.state)).toEqual(refused);
  expect((await ana.call('getCircle')).waiting).toMatchObject([
    { localName: 'Cleo' },
  ]);
  expect(bookNames.select(phone.state)).toEqual({ [ben.id]: 'Benny' });
});
