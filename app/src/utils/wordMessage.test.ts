import { i18n } from '../i18n';
import { wordMessage } from './wordMessage';

const word = (fields, wishText?, language = 'en') =>
  wordMessage(
    { senderId: 'Ana', text: null, wishId: null, attachments: [], ...fields },
    { t: i18n.getFixedT(language), myId: 'me', nameOf: id => id, wishText },
  );
const of = (...kinds) => kinds.map(kind => ({ kind, fileName: 'plan.pdf' }));

test.each([
  [{ text: ' two\n lines <b> ' }, 'two lines <b>'],
  [{ text: '*At ten*, by _the\nlake_' }, 'At ten, by _the lake_'],
  [{ attachments: of('photo') }, '📷 Photo'],
  [{ attachments: of('photo', 'photo') }, '📷 2 photos'],
  [{ attachments: of('video'), text: 'Look' }, '🎥 Look'],
  [{ attachments: of('file') }, '📎 plan.pdf'],
  [{ attachments: of('photo', 'video') }, '📎 2 files'],
  [{ attachments: of('voice') }, '🎤 Voice note'],
  [{ deleted: 'message' }, 'Message deleted'],
  [{ deleted: 'account' }, 'Deleted account'],
  [{ kind: 'hologram', text: 'Half of it' }, 'Update Kith to see this'],
  [{ notice: { kind: 'merged' } }, 'Update Kith to see this'],
  [{ attachments: [{ kind: 'scent' }] }, 'Update Kith to see this'],
])('%j reads %s', (fields, expected) => expect(word(fields)).toBe(expected));

test('a wish reads as its viewer may see it', () => {
  expect(word({ wishId: 'w' }, 'Wish unavailable')).toBe('🎁 Wish unavailable');
  expect(word({ wishId: 'w' })).toBe('🎁 Wish');
});

test.each([
  ['Ana', 'added', ['Ben'], 'Ana added Ben'],
  ['Ana', 'added', ['me'], 'Ana added you'],
  ['Ana', 'added', ['Ben', 'me'], 'Ana added you along with Ben'],
  ['me', 'added', ['A', 'B', 'C', 'D', 'E'], 'You added A, B, C and 2 more'],
  ['Ana', 'promoted', ['me'], 'Ana made you an admin'],
  ['Ana', 'demoted', ['Ana'], 'Ana is no longer an admin'],
  ['me', 'succeeded', [], 'You are now an admin'],
])('%s %s %j reads %s', (senderId, kind, userIds, expected) => {
  expect(word({ senderId, notice: { kind, userIds } })).toBe(expected);
});

test('Spanish bends the verb to the reader', () => {
  const notice = { kind: 'added', userIds: ['me'] };
  expect(word({ notice }, null, 'es')).toBe('Ana te añadió');
  notice.userIds.push('Ben', 'Inés');
  expect(word({ notice }, null, 'es')).toBe(
    'Ana te añadió junto con Ben e Inés',
  );
});

test('a title that looks like a template stays text', () => {
  const notice = { kind: 'renamed', title: '{{actor}} $t(common.you) & co' };
  expect(word({ notice })).toBe(
    'Ana renamed the group to “{{actor}} $t(common.you) & co”',
  );
});
