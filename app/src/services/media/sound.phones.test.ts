import { writeFileSync } from 'node:fs';
import { downloadFile } from '@dr.pogodin/react-native-fs';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import fakeSound from '../../../testing/fakeSound';
import { keepAwake } from '../device/keepAwake';
import { openMicrophone } from './microphone';
import { voiceNotes } from './voiceNotes';

let sound;
let lit = false;
createSound.mockImplementation(() => (sound = fakeSound()));
activateKeepAwake.mockImplementation(() => (lit = true));
deactivateKeepAwake.mockImplementation(() => (lit = false));
downloadFile.mockImplementation(({ toFile }) => {
  writeFileSync(toFile, '');
  return { promise: Promise.resolve({ statusCode: 200 }) };
});

const onFailed = jest.fn();
const onAndroid = Platform.OS === 'android' ? test : test.skip;

async function play(path) {
  voiceNotes.toggle({ path, name: 'voice.mp3' }, onFailed);
  await waitFor(() => expect(sound.doing).toBe('play'));
}

async function record() {
  const onInterrupted = jest.fn();
  const microphone = await openMicrophone({
    onLongEnough() {},
    onPlayRefused() {},
    onInterrupted,
  });
  sound.tick(2000);
  return { microphone, onInterrupted };
}

test('a note plays from a download, from where it stood, with the screen lit', async () => {
  const shown = [];
  voiceNotes.seek('/files/1', 500);
  voiceNotes.nextSpeed('/files/1');
  const unsubscribe = voiceNotes.subscribe(() =>
    shown.push(voiceNotes.stateOf('/files/1').positionMs),
  );
  await play('/files/1');
  sound.tick(100);
  unsubscribe();
  expect(shown).toEqual([500, 600]);
  expect(sound.uri).toMatch(/^file:.*\.mp3$/);
  expect([sound.speed, lit]).toEqual([1.5, true]);

  sound.tick(5000);
  expect(voiceNotes.stateOf('/files/1').positionMs).toBe(0);
  expect(lit).toBe(false);
});

onAndroid('a call pauses a note, and ends a recording', async () => {
  await play('/files/2');
  sound.tick(900);
  sound.loseFocus();
  expect(voiceNotes.stateOf('/files/2')).toMatchObject({
    playing: false,
    positionMs: 900,
  });

  const { microphone, onInterrupted } = await record();
  sound.loseFocus();
  expect(onInterrupted).toHaveBeenCalledTimes(1);
  expect(await microphone.finish()).toMatchObject({ durationMs: 2000 });
});

test('a recording keeps the screen lit, and ends where locking it would record silence', async () => {
  const leaveCard = keepAwake();
  const { microphone, onInterrupted } = await record();
  leaveCard();
  expect(lit).toBe(true);

  AppState.addEventListener.mock.lastCall[1]('background');
  expect(onInterrupted).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  expect(await microphone.finish()).toMatchObject({ durationMs: 2000 });
  expect(lit).toBe(false);
});

test('a download that breaks off fails, and can be tried again', async () => {
  // After Downloader.mm, which settles nothing if it could resume, and Downloader.kt.
  downloadFile.mockImplementationOnce(({ resumable }) => ({
    promise: new Promise((_, reject) =>
      setTimeout(() =>
        Platform.OS === 'ios' ? resumable?.({}) : reject(new Error('reset')),
      ),
    ),
  }));
  voiceNotes.toggle('/files/3', onFailed);
  await waitFor(() => expect(onFailed).toHaveBeenCalledTimes(1));
  await play('/files/3');
  voiceNotes.pause();
});
