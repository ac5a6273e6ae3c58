import { setMaxListeners } from 'node:events';
import { resolve } from 'node:path';
import { registerKeys } from '../../server/src/sealing/testing/pretend';
import { freePort, Service } from '../../server/src/testing/processes';
import { Person } from '../../server/src/testing/client';

// Many parts of the app listen for the end of their sign-in, which Node takes for a leak.
setMaxListeners(100);

export const CODE = '123456';
const KITH = resolve(__dirname, '../../dist/kith.js');

/** The built server, and on it Ana with one of everything that a screen shows. */
export async function startFamily() {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const server = await new Service(
    [process.execPath, KITH, 'serve', '--stand-in', `--port=${port}`],
    /Kith is running/,
  ).start();

  const ana = await Person.signIn(url, 'Ana', '+12025550101', CODE);
  const ben = await Person.signIn(url, 'Ben', '+12025550102', CODE);
  await ana.save(ben);
  await ben.save(ana);
  await registerKeys(ben);
  const make = (name, body) => ana.call(name, { body });
  const chat = await make('createChat', {
    type: 'group',
    title: 'Picnic',
    memberIds: [ben.id],
  });
  await ben.say(chat, 'Bring cups');
  const wish = await make('createWish', {
    title: 'Kettle',
    visibility: 'circle',
  });
  const goal = await make('createGoal', {
    title: 'Run',
    target: '10',
    unit: 'km',
    deadline: '2999-01-01',
  });
  const card = await make('createCard', {
    name: 'Bakery',
    issuer: 'Corner',
    type: 'loyalty',
    code: '2001234567893',
    codeFormat: 'ean13',
  });
  const invite = await ana.call('createInvite', { params: { id: chat.id } });

  return {
    url,
    ana,
    ben,
    /** A value for each parameter that a screen's address can hold. */
    params: {
      chatId: chat.id,
      userId: ben.id,
      wishId: wish.id,
      goalId: goal.id,
      cardId: card.id,
      code: invite.code,
    },
    async stop() {
      ana.close();
      ben.close();
      await server.stop();
    },
  };
}
