import { photo } from '../media/testing/fixtures';
import { Resumable, upload } from '../media/testing/uploads';
import { makeHost } from './host';
import { freshPhone, type TestServer } from './server';

export const SECRET = 'sEcReT';

/** One of everything, all Ana's, with the secret word in whatever has text. */
export async function furnish(server: TestServer) {
  const [ana, ben, removed, blocked] = await server.family(
    'Ana',
    'Ben',
    'Cy',
    'Max',
  );
  const stranger = await server.person('Eve');
  await stranger.save(ana);
  await ana.call('block', { params: { userId: blocked.id } });
  const picture = await photo();
  const file = await upload(ana, 'photo', picture, `${SECRET}.jpg`);
  const group = await ana.group(SECRET, [ben, removed]);
  const message = await ana.say(group, {
    text: SECRET,
    attachmentIds: [file.id],
  });
  const poll = await ana.say(group, {
    poll: { question: SECRET, options: ['Yes', 'No'] },
  });
  await ana.call('pinMessage', { params: message });
  await ana.call('updateGroup', {
    params: group,
    body: { description: SECRET },
  });
  for (const saver of [ana, removed]) {
    await saver.call('addToSaved', { params: message });
  }
  await ana.call('removeMember', {
    params: { id: group.id, userId: removed.id },
  });

  const create = (name, body) => ana.call(name, { body });
  const bodies = {
    wish: {
      title: SECRET,
      visibility: 'circle',
      priceEstimate: '49.90',
      link: 'https://example.org',
    },
    goal: {
      title: SECRET,
      target: '10',
      unit: 'km',
      deadline: '2999-01-01',
      timeZone: 'UTC',
      steps: [{ title: 'Start' }],
    },
    card: {
      name: SECRET,
      issuer: 'Shop',
      type: 'loyalty',
      code: '2001234567893',
      codeFormat: 'ean13',
    },
  };
  const goal = await create('createGoal', bodies.goal);
  await ana.call('addGoalEntry', { params: goal, body: { amount: '1' } });
  const wish = await create('createWish', {
    ...bodies.wish,
    visibility: 'selected',
    visibleTo: [ben.id, blocked.id],
  });
  await create('addNumber', { phone: '+13035550100', localName: SECRET });
  await makeHost(server, ana);
  const { token } = await create('createInvitation', {});
  await create('askHost', { token, phone: freshPhone(), displayName: SECRET });
  const resumable = await Resumable.start(ana, 'file', 10);
  return {
    ana,
    ben,
    outsiders: { stranger, removed, blocked },
    bodies,
    picture,
    group,
    message,
    poll,
    file,
    goal,
    wish,
    invitation: await create('createInvitation', { name: SECRET }),
    newcomer: (await ana.call('listNewcomers')).newcomers.at(-1),
    entry: (await ana.call('getGoal', { params: goal })).entries[0],
    card: await create('createCard', bodies.card),
    contactGroup: await create('createContactGroup', { name: SECRET }),
    waitingNumber: (await ana.call('getCircle')).waiting[0],
    deviceLink: await create(
      'claimLink',
      await create('startLink', { deviceName: SECRET }),
    ),
    session: (await ana.call('listSessions')).sessions[0],
    resumable: { id: resumable.path.split('/').at(-1) },
    invite: await ben
      .group('Open', [])
      .then(({ id }) => ben.call('createInvite', { params: { id } })),
  };
}

export type World = Awaited<ReturnType<typeof furnish>>;
