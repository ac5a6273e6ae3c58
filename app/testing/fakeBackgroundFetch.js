// react-native-background-fetch as its source behaves, with the traps that lie in it.
const { Platform } = require('react-native');

const FETCH = 'react-native-background-fetch';

/** The phone's side, which outlasts a run of the app. */
const system = (globalThis.fetchSystem ??= {
  tasks: new Map(),
  /** Those that hold the phone awake, each with a function that lets go. */
  running: new Map(),
  allowed: true,
});
let onEvent;
let headlessTask;

function release(taskId) {
  system.running.get(taskId)?.();
  system.running.delete(taskId);
}

/** Resolves when the system stops keeping the app awake for it. */
system.fire = (taskId, { headless }) => {
  const config = system.tasks.get(taskId);
  if (!config) throw new Error(`${taskId} is not scheduled`);
  if (
    headless &&
    (config.stopOnTerminate !== false || !config.enableHeadless)
  ) {
    throw new Error(`${taskId} does not outlast the app`);
  }
  const released = new Promise(done => system.running.set(taskId, done));
  if (headless) headlessTask({ taskId, timeout: false });
  // iOS keeps the event for the listener that a launch has yet to add.
  else if (onEvent) onEvent(taskId);
  else system.pending = taskId;
  return released;
};

module.exports = {
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  status: async () => (system.allowed ? 2 : 1),
  registerHeadlessTask: task => void (headlessTask = task),

  async configure(config, listener) {
    onEvent = listener;
    if (Platform.OS === 'android') release(FETCH);
    else if (!system.allowed) {
      throw Object.assign(new Error('1'), { code: 'configure' });
    }
    system.tasks.set(FETCH, { ...config, periodic: true });
    if (system.pending) listener(system.pending);
    system.pending = null;
  },

  async scheduleTask(config) {
    release(config.taskId);
    system.tasks.set(config.taskId, config);
  },

  finish(taskId) {
    release(taskId);
    if (!system.tasks.get(taskId)?.periodic) system.tasks.delete(taskId);
  },

  async stop(taskId = FETCH) {
    release(taskId);
    system.tasks.delete(taskId);
  },
};
