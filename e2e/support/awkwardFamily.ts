// One of everything, with the text that strains a layout: long, unbroken, emoji and right-to-left.
import { photo } from '../../server/src/media/testing/fixtures';
import { upload } from '../../server/src/media/testing/uploads';
import type { Person } from '../../server/src/testing/client';

const LONG_NAME = 'María de los Ángeles Fernández-Ochoa 🌻';
const UNBROKEN = 'Wolfeschlegelsteinhausenbergerdorff';
const ARABIC = 'ليلى عبد الرحمن الخطيب';
const LONG_TITLE = 'The Fernández family reunion 🎉 and all the cousins';

type NewPerson = (name: string) => Promise<Person>;

async function addChats(me: Person, [wolf, layla]: Person[], eve: Person) {
  const direct = await layla.direct(me);
  await layla.say(direct, 'مرحبا! هل سنذهب إلى البحيرة يوم الأحد؟');
  await me.say(direct, 'Yes, see https://example.org/a/long/way/to/the/lake');
  const request = await eve.direct(me);
  await eve.say(request, 'Hi! A parcel came for you today.');

  const group = await me.group(LONG_TITLE, [wolf, layla]);
  const picture = await upload(layla, 'photo', await photo());
  await layla.say(group, { attachmentIds: [picture.id] });
  const file = await upload(me, 'file', Buffer.from('Hats'), `${UNBROKEN}.txt`);
  await me.say(group, { attachmentIds: [file.id] });
  const asked = await layla.say(group, 'من سيحضر الطعام؟');
  const told = await wolf.say(group, {
    text: `${UNBROKEN} 🥨`,
    quotedMessageId: asked.id,
  });
  await me.call('react', { params: told, body: { emoji: '👍' } });
  const poll = await layla.say(group, {
    poll: { question: LONG_TITLE, options: [UNBROKEN, ARABIC, LONG_NAME] },
  });
  await me.call('pinMessage', { params: poll });
  for (const params of [asked, told, poll]) {
    await me.call('addToSaved', { params });
  }
  await me.call('updateGroup', {
    params: group,
    body: { description: `${LONG_TITLE}: https://example.org/${UNBROKEN}` },
  });
  const filed = await wolf.direct(me);
  await wolf.say(filed, UNBROKEN);
  await me.call('updateChatSettings', {
    params: filed,
    body: { archived: true },
  });

  const invite = await me.call('createInvite', { params: group });
  await eve.call('applyToJoin', { params: invite });
  const others = await eve.group(`${UNBROKEN} 🏡`, []);
  const { code } = await eve.call('createInvite', { params: others });
  return { direct, request, group, code };
}

async function addLists(me: Person, [wolf]: Person[]) {
  const wishOf = (who: Person) =>
    who.call('createWish', {
      body: {
        title: LONG_TITLE,
        note: ARABIC,
        link: `https://example.org/${UNBROKEN}`,
        priceEstimate: '12345.5',
        currency: 'EUR',
        visibility: 'circle',
      },
    });
  await me.call('reserveWish', { params: await wishOf(wolf) });

  async function goalAt(title: string, amount: string) {
    const steps = [{ title: UNBROKEN }, { title: ARABIC, done: true }];
    const goal = await me.call('createGoal', {
      body: {
        title,
        steps,
        target: '20000',
        unit: 'km',
        deadline: '2099-01-31',
      },
    });
    const body = { amount, note: LONG_TITLE };
    return me.call('addGoalEntry', { params: goal, body });
  }
  await goalAt(ARABIC, '20000');

  const cardOf = (name: string, more: object) =>
    me.call('createCard', { body: { name, issuer: UNBROKEN, ...more } });
  await cardOf(ARABIC, { type: 'bank', last4: '0042', colour: '#111111' });
  return {
    wish: await wishOf(me),
    goal: await goalAt(LONG_TITLE, '12345.5'),
    card: await cardOf(LONG_NAME, {
      type: 'loyalty',
      code: '2001234567893',
      codeFormat: 'ean13',
      favourite: true,
    }),
  };
}

/** Gives a host someone who waits, and answers the tokens of an invitation for a number and one for anyone. */
export async function addInvitations(host: Person, group: { id: string }) {
  const invite = (body: object) => host.call('createInvitation', { body });
  const chatIds = [group.id];
  const named = await invite({
    phone: '+13035550101',
    name: UNBROKEN,
    chatIds,
  });
  const open = await invite({ chatIds });
  const { code } = await host.call('createInvite', { params: group });
  await host.call('askHost', {
    body: { token: code, phone: '+13035550102', displayName: LONG_NAME },
  });
  return [named.token, open.token];
}

export async function awkwardFamily(person: NewPerson) {
  const names = [LONG_NAME, `${UNBROKEN} Jr.`, 'שרה כהן', UNBROKEN, ARABIC];
  const [me, eve, gone, ...close] = await Promise.all(
    names.map(name => person(name)),
  );
  await me.save(gone, ...close);
  for (const one of [eve, ...close]) await one.save(me);
  const params = { userId: gone.id };
  await me.call('updateContact', { params, body: { archived: true } });
  await me.call('block', { params });
  await me.call('createContactGroup', { body: { name: 'Cousins 🎉' } });
  return {
    me,
    close,
    ...(await addChats(me, close, eve)),
    ...(await addLists(me, close)),
  };
}
