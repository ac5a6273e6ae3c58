import { mkdir, stat } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { DeviceError } from './deviceError';
import { removeIfPresent, SCRATCH, uriOf } from './localPaths';
import { askPermission } from './permissions';
import type { PickedFile } from './pickedFile';
import { foreground } from './presence';
import { uuid } from './random';

export interface Recording {
  /** AAC or MP3: everything plays both. */
  finish(): Promise<PickedFile>;
  cancel(): Promise<void>;
}

// Both systems write AAC in MP4 unless told otherwise.
const SPEECH = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const QUIETEST_DB = -60;

/**
 * `level` runs from 0 to 1. After `onInterrupted` no more is heard, so it is
 * time to finish. Rejects with a DeviceError without a microphone.
 */
export async function recordVoice(
  onProgress: (elapsedMs: number, level: number) => void,
  onInterrupted: () => void,
): Promise<Recording> {
  if ((await askPermission('microphone')) !== 'granted') {
    throw new DeviceError('permission', 'microphone');
  }
  await mkdir(SCRATCH);
  const path = `${SCRATCH}/${uuid()}.m4a`;
  const sound = createSound();
  let durationMs = 0;
  sound.setSubscriptionDuration(0.1);
  sound.addRecordBackListener(
    ({ isRecording, currentPosition, currentMetering }) => {
      if (isRecording === false) return onInterrupted();
      durationMs = Math.round(currentPosition);
      const level = 1 - (currentMetering ?? QUIETEST_DB) / QUIETEST_DB;
      onProgress(durationMs, Math.min(1, Math.max(0, level)));
    },
  );
  await sound.startRecorder(path, SPEECH, true);
  // Android gives an app that is out of sight only silence. iOS goes on, by the audio mode in Info.plist.
  const unwatch = foreground.watch(shown => {
    if (!shown && Platform.OS === 'android') onInterrupted();
  });

  const stop = () => {
    unwatch();
    sound.removeRecordBackListener();
    return sound.stopRecorder();
  };
  return {
    async finish() {
      await stop();
      const { size } = await stat(path);
      const uri = uriOf(path);
      return { uri, name: 'voice.m4a', mime: 'audio/mp4', size, durationMs };
    },
    async cancel() {
      // Android rejects a stop that comes before any sound was written.
      await stop().catch(() => {});
      await removeIfPresent(path);
    },
  };
}
