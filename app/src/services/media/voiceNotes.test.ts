import { playVoice } from '../device/voicePlayer';
import { voiceNotes } from './voiceNotes';

jest.mock('../device/voicePlayer', () => ({
  playVoice: jest.fn(({ onEnd }) => ({ stop: () => onEnd('stopped') })),
}));

const onFailed = jest.fn();
const toggle = uri => voiceNotes.toggle(uri, onFailed);
const playing = () => playVoice.mock.lastCall[0];

test('a note pauses for the next, and later goes on from there', () => {
  voiceNotes.nextSpeed('/a');
  toggle('/a');
  playing().onProgress(700);
  toggle('/b');
  expect(voiceNotes.stateOf('/a').playing).toBe(false);
  expect(playing()).toMatchObject({ media: '/b', fromMs: 0, speed: 1 });

  toggle('/a');
  expect(voiceNotes.stateOf('/b').playing).toBe(false);
  expect(playing()).toMatchObject({ media: '/a', fromMs: 700, speed: 1.5 });
  playing().onEnd('finished');
  expect(voiceNotes.stateOf('/a')).toMatchObject({
    playing: false,
    positionMs: 0,
  });
});

test('a note that fails says so, and can be tried again', () => {
  toggle('/c');
  playing().onEnd('failed');
  expect(onFailed).toHaveBeenCalledTimes(1);
  toggle('/c');
  expect(voiceNotes.stateOf('/c').playing).toBe(true);
});
