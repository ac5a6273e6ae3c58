import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEEDS } from './needs.mjs';
import { linkedLibraries, readText } from './tools.mjs';

test('autolinking finds exactly the libraries whose needs are listed', async () => {
  const libraries = await linkedLibraries();
  assert.deepEqual(Object.keys(libraries).sort(), Object.keys(NEEDS).sort());

  const lacking = platform =>
    Object.keys(libraries).filter(name => !libraries[name].platforms[platform]);
  assert.deepEqual(lacking('android'), []);
  assert.deepEqual(lacking('ios'), ['react-native-edge-to-edge']);
});

test('both projects start the component that index.js registers', () => {
  const name = JSON.stringify(JSON.parse(readText('app.json')).name);
  const activity = 'android/app/src/main/java/app/kith/MainActivity.kt';
  assert.ok(readText(activity).includes(`String = ${name}`));
  assert.ok(readText('ios/Kith/AppDelegate.swift').includes(`Name: ${name}`));
});
