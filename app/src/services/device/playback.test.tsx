import { writeFileSync } from 'node:fs';
import { downloadFile } from '@dr.pogodin/react-native-fs';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createSound } from 'react-native-nitro-sound';
import { Picture } from './Picture';
import { serverAccess } from './serverAccess';
import { VideoPlayer } from './VideoPlayer';
import { playVoice } from './voicePlayer';

const signInWith = accessToken =>
  act(() => serverAccess.set({ address: 'https://kith.example', accessToken }));

test('a picture holds still as tokens rotate, and retries with the next after a failure', () => {
  const image = () => screen.UNSAFE_getByType('FastImage');
  signInWith('first');
  render(<Picture uri="/files/1" />);
  signInWith('second');
  expect(image().props.source.headers.Authorization).toBe('Bearer first');

  fireEvent(image(), 'error');
  expect(image().props.source.headers.Authorization).toBe('Bearer second');
  fireEvent(image(), 'error');
  expect(screen.UNSAFE_queryByType('FastImage')).toBeNull();
  signInWith('third');
  expect(image().props.source.headers.Authorization).toBe('Bearer third');
});

test.each([
  [{ errorCode: '24005' }, 1],
  [{ code: -11828 }, 1],
  [{ errorCode: '22001' }, 0],
  [{ code: -1009 }, 0],
])('the video error %j is told apart from a missing codec', (error, calls) => {
  const onUnsupported = jest.fn();
  render(
    <VideoPlayer uri="/files/1" label="Video" onUnsupported={onUnsupported} />,
  );
  fireEvent(screen.getByLabelText('Video'), 'error', { error });
  expect(onUnsupported).toHaveBeenCalledTimes(calls);
});

test('a voice note plays from a download, from where it stood', async () => {
  const calls = [];
  const log = name => async value => calls.push([name, value]);
  createSound.mockImplementation(
    () =>
      new Proxy(
        {},
        {
          get: (_, name: string) =>
            /Player$|Speed$/.test(name) ? log(name) : () => {},
        },
      ),
  );
  downloadFile.mockImplementation(({ toFile }) => {
    writeFileSync(toFile, '');
    return { promise: Promise.resolve({ statusCode: 200 }) };
  });
  const note = {
    uri: '/files/1',
    mime: 'audio/mpeg',
    fromMs: 500,
    speed: 2,
    onProgress() {},
  };
  const onEnd = jest.fn();

  const playback = playVoice({ ...note, onEnd });
  await waitFor(() => expect(calls).toHaveLength(3));
  expect(calls).toEqual([
    ['startPlayer', expect.stringMatching(/^file:.*\.mp3$/)],
    ['seekToPlayer', 500],
    ['setPlaybackSpeed', 2],
  ]);
  playback.stop();
  expect(onEnd.mock.calls).toEqual([['stopped']]);
});
