import { ERRORS, issueTexts } from '@kith/protocol';
import { i18n } from '.';
import { wordsIn } from './areas';
import { errorText, spanish } from './errorText';

/** Each key, with the variables that its text takes. */
const shapeOf = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${path}${key} ${(value.match(/{{\w+}}/g) ?? []).sort()}`
      : shapeOf(value, `${path}${key}.`),
  );

test('Spanish has every key, with the same variables', () => {
  expect(shapeOf(wordsIn('es')).sort()).toEqual(shapeOf(wordsIn('en')).sort());
});

test('every refusal of the protocol has Spanish', () => {
  const keys = Object.keys({ ...ERRORS, ...issueTexts });
  expect(keys.filter(key => !spanish[key])).toEqual([]);
});

test('a name stays as it was typed, and a right-to-left one is set apart', async () => {
  await i18n.changeLanguage('en');
  const left = actor => i18n.t('notices.other.left', { actor });
  expect(left("<O'Neil & {{actor}}>")).toBe("<O'Neil & {{actor}}> left");
  expect(left('ليلى')).toBe('\u200e\u2068ليلى\u2069 left');
});

test('a limit says what it is and how long to wait', async () => {
  const refusal = {
    code: 'rate_limited',
    limit: 'newDirectChats',
    retryAfter: 3000,
  };
  await i18n.changeLanguage('en');
  expect(errorText(refusal)).toBe(
    'You have started many new chats. Try again in 50 minutes.',
  );
  await i18n.changeLanguage('es');
  expect(errorText({ code: 'group_full' })).toBe('El grupo está lleno (100)');
});
