import { Mutex } from 'async-mutex';
import { Sound } from 'react-native-nitro-sound';
import { MAX_RECORDING_MS } from '../../domain/limits';
import type { MediaSource } from '../../domain/types';
import type { AudioPlayer } from '../audioPlayer';
import { locateAsset } from './bundledAsset';
import { getFilePath, isFileUri } from './fileUri';

/** Must equal `applicationId` in android/app/build.gradle. */
const ANDROID_APPLICATION_ID = 'app.daybird';

/**
 * The library sends no event when Android's player fails mid-sound or a call
 * interrupts iOS's. No sound lasts this long, so it then counts as ended.
 */
const END_TIMEOUT_MS = MAX_RECORDING_MS + 5000;

type ResolvePlayback = (outcome: 'ended' | 'stopped') => void;

function getPlayerUri(source: MediaSource): string {
  if (source.kind === 'file') {
    return source.path;
  }
  const location = locateAsset(source.asset);
  if (location.kind === 'androidResource') {
    return `android.resource://${ANDROID_APPLICATION_ID}/raw/${location.name}`;
  }
  // The iOS player crashes on a file URI that it cannot parse.
  return isFileUri(location.uri) ? getFilePath(location.uri) : location.uri;
}

/**
 * On iOS each start selects the `playback` audio session, so a sound is audible
 * with the ringer switch off, and returns to the speaker after a recording.
 */
export function createAudioPlayer(): AudioPlayer {
  // The library runs calls on thread pools, where a stop can overtake a start.
  const mutex = new Mutex();
  let resolveCurrent: ResolvePlayback | null = null;

  function replaceCurrent(resolveNext: ResolvePlayback | null): void {
    resolveCurrent?.('stopped');
    resolveCurrent = resolveNext;
  }

  async function startPlayback(
    source: MediaSource,
    resolve: ResolvePlayback,
  ): Promise<void> {
    await Sound.stopPlayer();
    if (resolveCurrent === resolve) {
      // Replaces the previous listener; the library holds only one.
      Sound.addPlaybackEndListener(() => resolve('ended'));
      await Sound.startPlayer(getPlayerUri(source));
    }
  }

  return {
    play(source) {
      let timeout: ReturnType<typeof setTimeout>;
      return new Promise<'ended' | 'stopped'>((resolve, reject) => {
        timeout = setTimeout(() => resolve('ended'), END_TIMEOUT_MS);
        replaceCurrent(resolve);
        mutex.runExclusive(() => startPlayback(source, resolve)).catch(reject);
      }).finally(() => clearTimeout(timeout));
    },
    async stop() {
      replaceCurrent(null);
      await mutex.runExclusive(() => Sound.stopPlayer());
    },
  };
}
