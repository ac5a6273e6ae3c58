import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { nameText, plainLine } from '../fields';
import { isOneEmoji } from './emoji';
import { foldText, splitAtMatch } from './folding';
import { findLinks } from './links';
import { contentProblem } from './content';

test.each([
  ['Подарок уже дома', 'подар', 'Подар'],
  ['明天去公园野餐吧', '公园', '公园'],
  ['en el café', 'cafe', 'café'],
  ['en el cafe\u0301 hoy', 'CAFÉ', 'cafe\u0301'],
  ['Die Straße', 'strasse', 'Straße'],
  ['Die Straße', 'as', 'aß'],
  ['ΟΔΟΣ μου', 'οδός', 'ΟΔΟΣ'],
  ['İstanbul', 'ist', 'İst'],
  ['ｶﾞｲﾄﾞです', 'ガイド', 'ｶﾞｲﾄﾞ'],
  ['😀 ＰＩＣＮＩＣ', 'pic', 'ＰＩＣ'],
  ['مَرْحَبًا', 'مرحب', 'مَرْحَبً'],
  ['don’t', "n't", 'n’t'],
])('%s holds %s', (text, query, match) => {
  expect(splitAtMatch(text, query)?.match).toBe(match);
});

test('marks that make another letter count', () => {
  expect(splitAtMatch('かぎ', 'かき')).toBeNull();
  expect(splitAtMatch('काम', 'कम')).toBeNull();
});

test('any part of a text is found, and the split loses nothing', () => {
  const word = fc
    .array(fc.constantFrom(...'aÉßﬁЖ公😀ガ한'), { minLength: 1, maxLength: 6 })
    .map(characters => characters.join(''));
  fc.assert(
    fc.property(word, word, word, (head, query, tail) => {
      const { before, match, after } = splitAtMatch(head + query + tail, query);
      expect(before + match + after).toBe(head + query + tail);
      expect(foldText(match)).toContain(foldText(query));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('only http and https links are found', () => {
  const text = 'see example.org/a, javascript:alert(1) and ftp://example.org';
  expect(findLinks(text)).toEqual([
    { href: 'https://example.org/a', start: 4, end: 17 },
  ]);
});

test('length is counted in characters', () => {
  expect(contentProblem({ text: '😀'.repeat(4000) })).toBeNull();
  expect(contentProblem({ text: 'a'.repeat(4001) })).toBe('message_too_long');
  expect(contentProblem({ text: ' \n\u200b' })).toBe('empty_message');
  expect(contentProblem({ text: '', attachments: ['a file'] })).toBeNull();
});

test('a name is one visible, storable line', () => {
  const Name = nameText(10);
  expect(v.parse(Name, '  Ana \n 😀 ')).toBe('Ana 😀');
  for (const bad of ['', '\u200b', 'a\0b', 'a\ud83d', 'a'.repeat(11)]) {
    expect(v.is(Name, bad)).toBe(false);
  }
});

test('a name cannot be blank, or steer what shows it', () => {
  const Name = nameText(20);
  for (const blank of [
    '\u3164',
    '\u2800 \u2800',
    '\uffa0\ufe0f',
    '\u202e\x07',
  ]) {
    expect(v.safeParse(Name, blank).issues[0].message).toBe('invalid.required');
  }
  expect(v.parse(Name, '\u202aAna\u202c \x1b\x07 \u202eRuiz')).toBe('Ana Ruiz');
  for (const name of ['👨‍👩‍👧', '❤️', 'علی\u200cرضا', 'דנה\u200f', '민준', 'Zoë']) {
    expect(v.parse(Name, name)).toBe(name);
  }
});

test('a line that is plain stays as it is', () => {
  const pieces = fc.constantFrom(...' \n\x1b\x85\u202e\u2066\u3164\u200da😀');
  fc.assert(
    fc.property(fc.string({ unit: pieces }), text => {
      const line = plainLine(text);
      expect(line).not.toMatch(/\p{Cc}|\u202e|\u2066|^ | $| {2}/u);
      expect(plainLine(line)).toBe(line);
    }),
    { seed: 1 },
  );
});

test('a reaction is exactly one emoji', () => {
  for (const emoji of ['👍', '❤️', '👍🏽', '👨‍👩‍👧‍👦', '🇲🇽', '1️⃣']) {
    expect(isOneEmoji(emoji)).toBe(true);
  }
  for (const other of ['', 'a', '1', '👍👍', '👍 buy now']) {
    expect(isOneEmoji(other)).toBe(false);
  }
});
