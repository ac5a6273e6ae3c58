// One of react-native-nitro-sound's objects, after its Sound.swift and its
// patched Sound.kt. A test moves time on with `tick`.
const { writeFileSync } = require('node:fs');
const { Platform } = require('react-native');

const DURATION = 5000;

module.exports = function fakeSound() {
  const on = {};
  const listen = name => listener => void (on[name] = listener);
  const forget = name => () => void delete on[name];
  const sound = {
    position: 0,
    speed: 1,
    doing: null,
    ticking: false,
    setSubscriptionDuration() {},
    addPlayBackListener: listen('play'),
    addPlaybackEndListener: listen('end'),
    addRecordBackListener: listen('record'),
    removePlayBackListener: forget('play'),
    removePlaybackEndListener: forget('end'),
    removeRecordBackListener: forget('record'),
    async startPlayer(uri) {
      Object.assign(sound, { uri, doing: 'play', ticking: true });
      // The timer runs on the main thread, and need not wait for JavaScript.
      sound.tick(0);
    },
    async startRecorder(path) {
      writeFileSync(path, 'sound');
      Object.assign(sound, { doing: 'record', ticking: true });
    },
    seekToPlayer: async position => void (sound.position = position),
    setPlaybackSpeed: async speed => void (sound.speed = speed),
    stopPlayer: async () => void (sound.doing = null),
    stopRecorder: async () => void (sound.doing = null),

    tick(ms) {
      sound.position = Math.min(sound.position + ms, DURATION);
      if (Platform.OS === 'ios' && sound.doing === 'play' && !on.play) {
        sound.ticking = false;
      }
      const at = { currentPosition: sound.position, duration: DURATION };
      if (sound.ticking) on[sound.doing]?.({ ...at, isRecording: true });
      if (sound.position === DURATION) on.end?.(at);
    },
    loseFocus() {
      const at = { currentPosition: sound.position, duration: DURATION };
      if (sound.doing === 'play') on.end?.(at);
      else on.record?.({ ...at, isRecording: false });
    },
  };
  return sound;
};
