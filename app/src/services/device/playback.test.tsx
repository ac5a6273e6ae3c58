import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { serverAccess } from './serverAccess';
import { VideoPlayer } from './VideoPlayer';

const signInWith = accessToken =>
  act(() => serverAccess.set({ address: 'https://kith.example', accessToken }));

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

test('a video whose token has run out goes on from where it stood', () => {
  const video = () => screen.getByLabelText('Video');
  const refuse = () =>
    fireEvent(video(), 'error', { error: { errorCode: '22004' } });
  const onError = jest.fn();
  const player = <VideoPlayer uri="/files/2" label="Video" onError={onError} />;
  signInWith('first');
  render(player);
  const { source } = video().props;
  fireEvent(video(), 'progress', { currentTime: 42.5 });
  signInWith('second');
  screen.rerender({ ...player });
  expect(video().props.source).toBe(source);

  refuse();
  const resumed = {
    headers: { Authorization: 'Bearer second' },
    startPosition: 42_500,
  };
  expect(video().props.source).toMatchObject(resumed);
  expect(onError).not.toHaveBeenCalled();

  // With no newer token it says so, and Retry mounts it anew.
  refuse();
  expect(onError).toHaveBeenCalledTimes(1);
  screen.unmount();
  render(player);
  expect(video().props.source).toMatchObject(resumed);
});
