import { getTimerSoundAsset } from '../../assets/timerSounds';
import { getStockAudioId } from '../../domain/stockIds';
import type { MediaSource, TimerSound, WaitTimer } from '../../domain/types';
import { i18n } from '../../i18n';
import { logError, runDetached } from '../../utils/logError';
import type { AudioService, Playback } from '../audioService';
import type { CaptureService } from '../captureService';
import type { CoreServices } from '../coreServices';
import type { AlertPermissionService } from './alertPermissionService';
import {
  getSoundContent,
  readNotificationContent,
} from './notificationContent';

export const TEST_ALERT_DELAY_SECONDS = 5;
const TEST_ALERT_ID = 'test-alert';
/** Has no timer prefix, because `reconcile` cancels the unused ids that have one. */
const FAILED_SOUND_ALERT_ID = 'failed-sound-alert';
const FAILED_SOUND_ALERT_DELAY_MS = 1000;
const TIMES_UP_AUDIO_ID = getStockAudioId('prompt_times_up');
const FALLBACK_ALERT_OPTIONS: AlertOptions = {
  sound: 'chime',
  hasVoice: false,
};

interface AlertOptions {
  sound: TimerSound;
  hasVoice: boolean;
}

/** The sound at zero. */
export interface TimerAlertService {
  /** Those of `timers` whose notification is not known to have sounded. Never rejects. */
  findSilentTimers(timers: readonly WaitTimer[]): Promise<WaitTimer[]>;
  /**
   * One sound for all of `timers`, then the voice if one is the current child's.
   * Stops a recording first. If the sound fails, a notification replaces it.
   */
  playFinishAlert(timers: readonly WaitTimer[]): Promise<void>;
  previewSound(sound: TimerSound): Playback;
  /** Has no effect when the latest alert is for other boards than `boardId`. */
  stopFinishAlert(boardId: string): void;
  /**
   * Plays the in-app sound (media volume), then schedules a notification
   * (notification volume). False when notifications are not granted.
   */
  runTestAlert(): Promise<boolean>;
}

function getSoundSources(sound: TimerSound): MediaSource[] {
  const asset = getTimerSoundAsset(sound);
  return asset === null ? [] : [{ kind: 'bundled', asset }];
}

export function createTimerAlertService(
  {
    adapters: { clock, device, notificationScheduler: scheduler },
    audio,
    database,
    media,
    settings,
  }: CoreServices,
  capture: CaptureService,
  permissions: AlertPermissionService,
): TimerAlertService {
  let finishAlert: { boardIds: string[]; playback: Playback } | null = null;
  let hasFailedSoundAlert = false;

  async function getSound(): Promise<TimerSound> {
    return (await settings.getSettings()).timerSound;
  }

  async function hasSounded({ notificationId }: WaitTimer): Promise<boolean> {
    try {
      return (
        notificationId !== null && (await scheduler.hasSounded(notificationId))
      );
    } catch (error) {
      // A second sound does less harm than none.
      logError('NotificationScheduler.hasSounded', error);
      return false;
    }
  }

  function shouldSpeak(timers: readonly WaitTimer[]): Promise<boolean> {
    return database.read(async repositories => {
      const { currentProfileId } = await repositories.settings.get();
      const profiles = await repositories.profiles.listAll();
      const profile = profiles.find(({ id }) => id === currentProfileId);
      for (const { boardId } of timers) {
        const board = await repositories.boards.findById(boardId);
        if (profile && board?.profileId === profile.id) {
          return profile.isVoiceEnabled;
        }
      }
      return false;
    });
  }

  /** Never rejects, because the timers' notifications are already cancelled. */
  async function readAlertOptions(
    timers: readonly WaitTimer[],
  ): Promise<AlertOptions> {
    try {
      const sound = await getSound();
      const hasVoice = sound !== 'vibrate' && (await shouldSpeak(timers));
      return { sound, hasVoice };
    } catch (error) {
      logError('readAlertOptions', error);
      return FALLBACK_ALERT_OPTIONS;
    }
  }

  /** Vibrates with every sound, as the notification does. */
  const playAlert: AudioService['playAlert'] = (sources, onError) => {
    device.vibrate();
    return audio.playAlert(sources, onError);
  };

  async function scheduleFailedSoundAlert(timer: WaitTimer): Promise<void> {
    hasFailedSoundAlert = true;
    const content = await database.read(repositories =>
      readNotificationContent(repositories, timer),
    );
    await scheduler.schedule({
      ...content,
      id: FAILED_SOUND_ALERT_ID,
      timestamp: clock.getTime() + FAILED_SOUND_ALERT_DELAY_MS,
    });
  }

  return {
    async findSilentTimers(timers) {
      const soundedFlags = await Promise.all(timers.map(hasSounded));
      return timers.filter((_, index) => !soundedFlags[index]);
    },

    async playFinishAlert(timers) {
      // Playback cuts the microphone on iOS, and is recorded on Android.
      await capture.stopRecording();
      const [firstTimer] = timers;
      const { sound, hasVoice } = await readAlertOptions(timers);
      const voice = hasVoice
        ? media.getSource('audio', TIMES_UP_AUDIO_ID)
        : null;
      const playback = playAlert(
        getSoundSources(sound).concat(voice ?? []),
        failedSource => {
          if (failedSource !== voice && firstTimer) {
            runDetached(
              'scheduleFailedSoundAlert',
              scheduleFailedSoundAlert(firstTimer),
            );
          }
        },
      );
      finishAlert = {
        boardIds: timers.map(({ boardId }) => boardId),
        playback,
      };
    },

    previewSound: sound => playAlert(getSoundSources(sound)),

    stopFinishAlert(boardId) {
      if (!finishAlert?.boardIds.includes(boardId)) {
        return;
      }
      finishAlert.playback.stop();
      if (hasFailedSoundAlert) {
        hasFailedSoundAlert = false;
        runDetached(
          'NotificationScheduler.cancel',
          scheduler.cancel(FAILED_SOUND_ALERT_ID),
        );
      }
    },

    async runTestAlert() {
      await permissions.requestPermission();
      const sound = await getSound();
      playAlert(getSoundSources(sound));
      if (!(await permissions.areNotificationsGranted())) {
        return false;
      }
      await scheduler.schedule({
        ...getSoundContent(sound),
        id: TEST_ALERT_ID,
        timestamp: clock.getTime() + TEST_ALERT_DELAY_SECONDS * 1000,
        title: i18n.t('timerSound.testTitle'),
        body: i18n.t('timerSound.testBody'),
      });
      return true;
    },
  };
}
