import { LIMITS, RATES } from '@kith/protocol';
import { describe, expect, test } from 'vitest';
import { purge } from '../lifecycle/purge';
import { DAY_MS } from '../platform/time';
import { arrive, makeHost } from '../testing/host';
import { freshPhone, useServer } from '../testing/server';
import { serverForTest } from '../testing/serverForTest';
import { firstHostToken } from './inviting';

const server = useServer({
  rates: { ...RATES, wrongLinksPerAddress: { points: 1000, seconds: 1 } },
});
const retryKey = 'k'.repeat(32);

const aHost = async (on = server) => makeHost(on, await on.person('Sam'));
const invite = (by, body = {}) => by.call('createInvitation', { body });
const guest = (name, body, on = server) => on.guest().try(name, { body });
const circleOf = async person =>
  (await person.call('getCircle')).contacts.map(one => one.userId);
const waiterIn = async (host, phone) =>
  (await host.call('listNewcomers')).newcomers.find(one => one.phone === phone);

test('only the printed link makes the first host, whoever registers first', async () => {
  const fresh = await serverForTest();
  const token = await firstHostToken(fresh.ctx);
  const early = await fresh.person('Early');
  expect((await early.try('listResidents')).code).toBe('hosts_only');
  expect(await firstHostToken(fresh.ctx)).toBe(token);
  const taken = { token, phone: early.phone };
  expect((await guest('redeemInvitation', taken, fresh)).code).toBe(
    'has_account',
  );

  const sam = await arrive(fresh.url, { token, phone: freshPhone() });
  expect(sam.user.host).toBe(true);
  expect(await firstHostToken(fresh.ctx)).toBeNull();
  const again = await early.try('acceptInvitation', { body: { token } });
  expect(again.code).toBe('invitation_used');
});

test('a server that has people offers no such link', async () => {
  const old = await serverForTest();
  await old.person('Ana');
  expect(await firstHostToken(old.ctx)).toBeNull();
});

describe("a host's invitation of a number", () => {
  test('shows what it is for, works once, and joins group and Circles', async () => {
    const sam = await aHost();
    const group = await sam.group('The Riveras', []);
    const phone = freshPhone();
    const { token } = await invite(sam, {
      phone,
      name: 'Gran',
      chatIds: [group.id],
    });
    expect((await guest('previewLink', { token })).body).toMatchObject({
      inviter: { name: 'Sam' },
      groups: [{ title: 'The Riveras', full: false }],
      needs: null,
    });
    const gran = await arrive(server.url, { token, phone: freshPhone() });
    expect(gran.user).toMatchObject({ phone, displayName: 'Gran' });
    expect((await gran.chat(group)).request).toBe(false);
    expect([await circleOf(gran), await circleOf(sam)]).toEqual([
      [sam.id],
      [gran.id],
    ]);
    expect((await guest('redeemInvitation', { token })).code).toBe(
      'invitation_used',
    );
  });

  test('is for hosts only, and never leads into an account', async () => {
    const [sam, ben] = [await aHost(), await server.person('Ben')];
    const body = { phone: freshPhone() };
    expect((await ben.try('createInvitation', { body })).code).toBe(
      'hosts_only',
    );
    const { token } = await invite(sam, body);
    const stolen = await ben.try('acceptInvitation', { body: { token } });
    expect(stolen.code).toBe('invitation_not_yours');
    const owner = await server.person('Cy', body.phone);
    expect((await sam.try('createInvitation', { body })).code).toBe(
      'has_account',
    );
    expect((await guest('redeemInvitation', { token })).code).toBe(
      'has_account',
    );
    await owner.call('acceptInvitation', { body: { token } });
    expect(await circleOf(owner)).toEqual([sam.id]);
  });

  test('answers again only to the device whose answer was lost', async () => {
    const { token } = await invite(await aHost(), { phone: freshPhone() });
    const lost = await arrive(server.url, { token, retryKey });
    expect((await guest('previewLink', { token, retryKey })).status).toBe(200);
    const other = { token, retryKey: 'x'.repeat(32) };
    expect((await guest('redeemInvitation', other)).code).toBe(
      'invitation_used',
    );
    const again = await arrive(server.url, { token, retryKey });
    expect(again.id).toBe(lost.id);
    expect((await again.call('listSessions')).sessions).toHaveLength(1);
    await again.call('signOut');
    expect((await guest('redeemInvitation', { token, retryKey })).code).toBe(
      'invitation_used',
    );
  });

  test('goes to one of two who tap at once', async () => {
    const { token } = await invite(await aHost(), { phone: freshPhone() });
    const both = await Promise.all(
      [1, 2].map(() => guest('redeemInvitation', { token })),
    );
    expect(both.map(one => one.status).sort()).toEqual([200, 410]);
  });
});

test('dead and guessed tokens are refused by name, under a limit that spares good ones', async () => {
  const on = await serverForTest({
    rates: { wrongLinksPerAddress: { points: 4, seconds: 3600 } },
  });
  const [sam, gone] = [await aHost(on), await aHost(on)];
  const fresh = by => invite(by, { phone: freshPhone() });
  const expired = await fresh(sam);
  on.advance(7 * DAY_MS);
  const [revoked, orphan, good] = [
    await fresh(sam),
    await fresh(gone),
    await fresh(sam),
  ];
  await sam.call('revokeInvitation', { params: revoked });
  await gone.call('deleteMe');
  const guessed = { token: good.id + 'A'.repeat(43) };
  const codes = [];
  for (const { token } of [expired, revoked, orphan, guessed, guessed, good]) {
    codes.push((await guest('redeemInvitation', { token }, on)).code);
  }
  expect(codes).toEqual([
    'invitation_expired',
    'invitation_revoked',
    'invitation_revoked',
    'invitation_unknown',
    'rate_limited',
    undefined,
  ]);
  on.advance(15 * DAY_MS);
  await purge(on.ctx);
  expect((await sam.call('listInvitations')).invitations).toEqual([]);
});

describe("a member's invitation", () => {
  test('needs proof, and with a code admits where strangers may not register', async () => {
    const on = await serverForTest();
    const [sam, ben] = [await aHost(on), await on.person('Ben')];
    await sam.call('setRegistration', { body: { open: false } });
    await expect(on.person('Eve')).rejects.toThrow('registration_closed');
    const body = { token: (await invite(ben)).token, phone: freshPhone() };
    expect((await guest('redeemInvitation', body, on)).code).toBe(
      'proof_needed',
    );
    await guest('requestInvitedCode', body, on);
    const code = on.codes.get(body.phone);
    const wrong = { ...body, code: code === '000000' ? '000001' : '000000' };
    expect((await guest('redeemInvitation', wrong, on)).code).toBe(
      'incorrect_code',
    );
    expect(await circleOf(await arrive(on.url, { ...body, code }))).toEqual([
      ben.id,
    ]);
    expect((await guest('previewLink', body, on)).code).toBe('invitation_used');
  });

  test('gives neither their number nor their groups to someone whom they block', async () => {
    const [ana, max] = [await server.person('Ana'), await server.person('Max')];
    const group = await ana.group('Club', []);
    const { token } = await invite(ana, { chatIds: [group.id] });
    await ana.call('block', { params: { userId: max.id } });
    await max.call('acceptInvitation', { body: { token } });
    expect([await circleOf(ana), await circleOf(max)]).toEqual([[], []]);
    expect(await max.chats()).toEqual([]);
  });

  test('names only groups that they run', async () => {
    const [ana, ben] = await server.family('Ana', 'Ben');
    const body = { chatIds: [(await ana.group('Club', [ben])).id] };
    expect((await ben.try('createInvitation', { body })).code).toBe(
      'admins_only',
    );
  });

  test('waits for a host, also for days, and a correction is judged anew', async () => {
    const [sam, ben] = [await aHost(), await server.person('Ben')];
    const { token } = await invite(ben);
    const asking = {
      token,
      retryKey,
      displayName: 'Maria',
      phone: freshPhone(),
    };
    const own = await guest('askHost', { ...asking, phone: ben.phone });
    expect(own.code).toBe('has_account');
    const typo = (await guest('askHost', asking)).body;
    expect((await guest('askHost', asking)).body).toEqual(typo);
    const seen = await waiterIn(sam, asking.phone);
    const phone = freshPhone();
    const ticket = (await guest('askHost', { ...asking, phone })).body;
    expect((await sam.try('approveNewcomer', { params: seen })).status).toBe(
      404,
    );
    const second = await guest('askHost', { ...asking, retryKey: undefined });
    expect(second.code).toBe('invitation_used');
    expect((await guest('redeemInvitation', ticket)).code).toBe(
      'invitation_waits',
    );

    server.advance(10 * DAY_MS);
    const params = await waiterIn(sam, phone);
    expect(params).toMatchObject({ name: 'Maria', inviterName: 'Ben' });
    await sam.call('approveNewcomer', { params });
    server.advance(10 * DAY_MS);
    expect((await guest('previewLink', ticket)).body.needs).toBeNull();
    const maria = await arrive(server.url, ticket);
    expect([maria.phone, await circleOf(maria)]).toEqual([phone, [ben.id]]);
  });
});

describe("a group's link, for someone with no account", () => {
  async function club(admin) {
    const group = await admin.group('Club', []);
    const { code: token } = await admin.call('createInvite', { params: group });
    const ask = async () => {
      const phone = freshPhone();
      const asked = await guest('askHost', {
        token,
        phone,
        displayName: 'Maria',
      });
      return { phone, ticket: asked.body, code: asked.code };
    };
    return { group, token, ask };
  }

  test('takes one approval where the host runs the group', async () => {
    const sam = await aHost();
    const { group, ask } = await club(sam);
    const heard = (await sam.line()).next('joining');
    const { phone, ticket } = await ask();
    expect(await heard).toEqual({ kind: 'waits', name: 'Maria' });
    await sam.call('approveNewcomer', { params: await waiterIn(sam, phone) });
    const maria = await arrive(server.url, ticket);
    expect([maria.chatIds, await circleOf(maria)]).toEqual([[group.id], []]);
  });

  test('otherwise leaves the last word to an admin, and tells the answer', async () => {
    const [sam, ben] = [await aHost(), await server.person('Ben')];
    const { group, token, ask } = await club(ben);
    const { phone, ticket } = await ask();
    await sam.call('approveNewcomer', { params: await waiterIn(sam, phone) });
    const heard = (await ben.line()).next('joining');
    const maria = await arrive(server.url, ticket);
    expect(await heard).toMatchObject({ kind: 'applied', title: 'Club' });
    expect((await maria.call('getNews')).applications).toEqual([
      { title: 'Club', code: token },
    ]);
    const { applicants } = await ben.call('getInvite', { params: group });
    expect(applicants).toMatchObject([{ numberEnding: phone.slice(-3) }]);
    await ben.call('declineApplicant', {
      params: { ...group, userId: maria.id },
    });
    expect(await maria.call('getNews')).toMatchObject({
      news: [{ kind: 'declined', from: 'Club' }],
      applications: [],
    });
  });

  test('tells those who wait of a no, and of its revoking', async () => {
    const sam = await aHost();
    const { group, token, ask } = await club(sam);
    const [first, second] = [await ask(), await ask()];
    await sam.call('declineNewcomer', {
      params: await waiterIn(sam, first.phone),
    });
    await sam.call('revokeInvite', { params: group });
    const codes = [];
    for (const body of [first.ticket, second.ticket, { token }]) {
      codes.push((await guest('previewLink', body)).code);
    }
    expect(codes).toEqual([
      'invitation_declined',
      'invitation_revoked',
      'invitation_unknown',
    ]);
  });

  test('says before sign-up that the group is full', async () => {
    const sam = await aHost();
    const { token, ask } = await club(sam);
    const group = (await sam.chats())[0];
    const others = [];
    while (others.length < LIMITS.groupMembers - 1) {
      others.push(await server.person('Member'));
    }
    await sam.save(...others);
    const userIds = others.map(one => one.id);
    await sam.call('addMembers', { params: group, body: { userIds } });
    expect((await guest('previewLink', { token })).body.groups[0].full).toBe(
      true,
    );
    expect((await ask()).code).toBe('group_full');
  }, 60_000);
});
