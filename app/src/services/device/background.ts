// What keeps messages coming while Kith is off the screen.
import notifee, { AndroidImportance } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { reportIfFault } from '../failure';
import { ANDROID_LOOK, SERVICE_ID } from './notifier';

interface ServiceNotice {
  title: string;
  body: string;
  channelName: string;
}

export interface BackgroundPlan {
  checks: boolean;
  /** Android's Stay connected, which shows this for as long as it runs. */
  service: ServiceNotice | null;
}

export interface BackgroundState {
  checksAllowed: boolean;
  batteryExempt: boolean;
}

const android = Platform.OS === 'android';
const CHECK_MINUTES = 15;
/** In deep sleep Android stretches it to ten minutes or more. */
const ALARM_MS = 5 * 60_000;
const ALARM_ID = 'app.kith.reconnect';
/** From Android 12, a service starts in the background only with the battery exemption. */
const RESTRICTED_FROM_API = 31;
const LASTING = {
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

let plan: BackgroundPlan = { checks: false, service: null };
let check: (timersRun: boolean) => Promise<void> = async () => {};
let endService: (() => void) | null = null;
const running = new Set<string>();

const onScreen = () => AppState.currentState !== 'background';

/**
 * JavaScript's timers and scheduled jobs stop in deep sleep, but this alarm does
 * not, and is set again after a reboot or an update. A repeating one would not ring in deep sleep.
 */
async function setAlarm(): Promise<void> {
  // Setting it would end the check that it has started.
  if (running.has(ALARM_ID)) return;
  await BackgroundFetch.scheduleTask({
    ...LASTING,
    taskId: ALARM_ID,
    delay: ALARM_MS,
    forceAlarmManager: true,
    periodic: false,
  });
}

function finish(taskId: string): void {
  running.delete(taskId);
  // This also deletes a single alarm of that name, so the next is set afterwards.
  BackgroundFetch.finish(taskId);
  if (plan.service) setAlarm().catch(reportIfFault);
}

async function runCheck(taskId: string, headless = false): Promise<void> {
  running.add(taskId);
  // Behind another app, Android runs timers only during a headless task, which the service is too.
  const timersRun = !android || headless || endService !== null || onScreen();
  await check(timersRun).catch(reportIfFault);
  if (running.has(taskId)) finish(taskId);
}

async function scheduleChecks(): Promise<void> {
  await BackgroundFetch.configure(
    {
      ...LASTING,
      minimumFetchInterval: CHECK_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    runCheck,
    finish,
  ).catch((error: { code?: string }) => {
    // iOS with Background App Refresh off, which `state` reports.
    if (error.code !== 'configure') throw error;
  });
}

async function startService({ channelName, ...text }: ServiceNotice) {
  const restricted =
    !onScreen() &&
    Number(Platform.Version) >= RESTRICTED_FROM_API &&
    (await notifee.isBatteryOptimizationEnabled());
  if (restricted) return;
  const channelId = await notifee.createChannel({
    id: SERVICE_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: SERVICE_ID,
    ...text,
    android: {
      ...ANDROID_LOOK,
      channelId,
      asForegroundService: true,
      ongoing: true,
    },
  });
}

async function stopService(): Promise<void> {
  await BackgroundFetch.stop(ALARM_ID);
  if (!endService) return;
  endService();
  endService = null;
  await notifee.stopForegroundService();
}

export const background = {
  canStayConnected: android,

  /** Call it as the bundle loads, since the system may start the app for a check alone. */
  onCheck(handler: typeof check): void {
    check = handler;
    if (!android) return;
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : runCheck(taskId, true),
    );
    notifee.registerForegroundService(
      () =>
        new Promise<void>(resolve => {
          endService = resolve;
          // It was turned off while it started.
          if (!plan.service) stopService().catch(reportIfFault);
        }),
    );
  },

  /** Brings the system in line with the plan. It can be called again at any time. */
  async follow({ checks, service }: BackgroundPlan): Promise<void> {
    plan = { checks, service: android ? service : null };
    if (!checks) await BackgroundFetch.stop();
    // Android remembers both, and to set either again ends a check that is starting the app.
    else if (!android || onScreen()) await scheduleChecks();
    if (!android) return;
    if (!service) return stopService();
    if (onScreen()) await setAlarm();
    if (!endService) await startService(service);
  },

  state: async (): Promise<BackgroundState> => ({
    checksAllowed:
      (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE,
    batteryExempt: !(await notifee.isBatteryOptimizationEnabled()),
  }),

  openBatterySettings: (): Promise<void> =>
    notifee.openBatteryOptimizationSettings(),
};
