import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { test } from 'node:test';
import plist from 'plist';
import { needed } from './needs.mjs';
import { APP, readText } from './tools.mjs';

const info = plist.parse(readText('ios/Kith/Info.plist'));
const reasons = Object.keys(info)
  .filter(key => key.endsWith('UsageDescription'))
  .sort();

function translations(language) {
  const text = readText(`ios/Kith/${language}.lproj/InfoPlist.strings`);
  const lines = [...text.matchAll(/^"(\w+)" = "(.+)";$/gm)];
  return Object.fromEntries(lines.map(([, key, value]) => [key, value]));
}

test('iOS: Info.plist gives a reason for what is needed, and no more', () => {
  const keys = needed('ios').map(name => `NS${name}UsageDescription`);
  assert.deepEqual(reasons, keys.sort());
});

test('iOS: each reason is given in English and Spanish', () => {
  const english = Object.fromEntries(reasons.map(key => [key, info[key]]));
  assert.deepEqual(translations('en'), english);
  assert.deepEqual(Object.keys(translations('es')).sort(), reasons);
});

test('iOS: the Podfile builds a handler for each permission asked for', () => {
  const [, list] = /^setup_permissions\((.*)\)/m.exec(readText('ios/Podfile'));
  assert.deepEqual(list.match(/\w+/g).sort(), needed('handlers'));
});

test('iOS: no cleartext to the internet, and kith:// links', () => {
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['kith']);
});

test('iOS: a voice note records and plays on under a locked screen', () => {
  assert.ok(info.UIBackgroundModes.includes('audio'));
});

test('iOS: background checks are permitted and registered at launch', () => {
  assert.ok(info.UIBackgroundModes.includes('fetch'));
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
  ]);
  assert.match(
    readText('ios/Kith/AppDelegate.swift'),
    /TSBackgroundFetch\.sharedInstance\(\)\.didFinishLaunching\(\)/,
  );
});

test('iOS: the scene delegate that Info.plist names exists', () => {
  const [{ UISceneDelegateClassName: name }] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  assert.match(
    readText('ios/Kith/AppDelegate.swift'),
    new RegExp(
      `^class ${name.split('.').at(-1)}:.* UIWindowSceneDelegate`,
      'm',
    ),
  );
});

test('iOS: every file that the Xcode project names exists', () => {
  const project = readText('ios/Kith.xcodeproj/project.pbxproj');
  const missing = project
    .match(/(?<=path = )Kith\/[^;]+/g)
    .filter(path => !existsSync(resolve(APP, 'ios', path)));
  assert.deepEqual(missing, []);
});
