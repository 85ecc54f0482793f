import notifee, { type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { fileStorage } from './fileStorage';
import { isSoundAllowed } from './notificationChannel';

const OUTCOMES = ['sounded', 'muted'] as const;
type Outcome = (typeof OUTCOMES)[number];

/** Notifee delays each iOS event by 1 s, and by 2 s during a launch. */
const IOS_EVENT_TIMEOUT_MS = 2500;
const POLL_INTERVAL_MS = 100;

/** By notification id. A full device cannot write the marker file. */
const outcomes = new Map<string, Outcome>();

/** Holds an empty `<id>.<outcome>` file, because the process may end before the app opens. */
function getMarkerDirectory(): string {
  return `${fileStorage.cacheDirectory}/sounded-notifications`;
}

async function findOutcome(id: string): Promise<Outcome | undefined> {
  const names = await fileStorage.listDirectory(getMarkerDirectory());
  return (
    outcomes.get(id) ??
    OUTCOMES.find(outcome => names.includes(`${id}.${outcome}`))
  );
}

async function storeOutcome(id: string, outcome: Outcome): Promise<void> {
  outcomes.set(id, outcome);
  await fileStorage.createDirectory(getMarkerDirectory());
  await fileStorage.writeText(`${getMarkerDirectory()}/${id}.${outcome}`, '');
}

async function waitForOutcome(id: string): Promise<Outcome | undefined> {
  for (
    let elapsedMs = 0;
    elapsedMs < IOS_EVENT_TIMEOUT_MS && !outcomes.has(id);
    elapsedMs += POLL_INTERVAL_MS
  ) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return outcomes.get(id);
}

/**
 * For a notification that was delivered, pressed or dismissed. The first event
 * counts, because the settings can change before the next. Android reports a
 * delivery even when it shows nothing.
 */
export async function recordOutcome({
  id,
  android,
}: Notification): Promise<void> {
  if (id === undefined || (await findOutcome(id))) {
    return;
  }
  const settings = await notifee.getNotificationSettings();
  const isAllowed = await isSoundAllowed(settings, android?.channelId);
  await storeOutcome(id, isAllowed ? 'sounded' : 'muted');
}

/** iOS reports no delivery in the background, so a mute is recorded at scheduling. */
export async function recordIosMute(id: string): Promise<void> {
  if (
    Platform.OS === 'ios' &&
    !(await isSoundAllowed(await notifee.getNotificationSettings()))
  ) {
    await storeOutcome(id, 'muted');
  }
}

export async function clearOutcome(id: string): Promise<void> {
  outcomes.delete(id);
  for (const outcome of OUTCOMES) {
    await fileStorage.removePath(`${getMarkerDirectory()}/${id}.${outcome}`);
  }
}

export async function hasSounded(id: string): Promise<boolean> {
  // A late alarm is still pending, and so is one that "Force stop" removed.
  if ((await notifee.getTriggerNotificationIds()).includes(id)) {
    return false;
  }
  const outcome = await findOutcome(id);
  if (outcome) {
    return outcome === 'sounded';
  }
  const settings = await notifee.getNotificationSettings();
  const displayed = (await notifee.getDisplayedNotifications()).find(
    candidate => candidate.id === id,
  );
  if (displayed) {
    return isSoundAllowed(settings, displayed.notification.android?.channelId);
  }
  // iOS reports no delivery in the background, and a press only after the app has resumed.
  return (
    Platform.OS === 'ios' &&
    (await isSoundAllowed(settings)) &&
    (await waitForOutcome(id)) === 'sounded'
  );
}
