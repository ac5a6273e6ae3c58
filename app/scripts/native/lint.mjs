import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Linter } from 'eslint';
import rules from '../../eslint.phone.mjs';

const faultsIn = (code, file) =>
  new Linter().verify(code, rules.slice(0, -1), file).length;

test('lint refuses what Hermes or the oldest Safari lacks', () => {
  const lacking = [
    'RegExp.escape(a)',
    'Math.sumPrecise(a)',
    'a.with(0, b)',
    'a.toSpliced(0)',
    '/(?<!a)b/',
    'new RegExp(`(?<=${a})`)',
  ];
  for (const file of ['app/src/a.ts', 'app/src/a.web.ts']) {
    assert.equal(faultsIn('a.map(b)', file), 0);
    for (const code of lacking) assert.ok(faultsIn(code, file), code);
  }
});
