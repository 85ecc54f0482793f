import { Mutex } from 'async-mutex';
import { Sound, type AudioSet } from 'react-native-nitro-sound';
import { createId } from '../../utils/createId';
import type { AudioRecorder } from '../audioRecorder';
import { classifyWriteError, fileStorage, writeNewFile } from './fileStorage';

/** Both platforms default to AAC in an MPEG-4 container. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const IS_METERING_ENABLED = true;
/** The meter runs from -160 to 0 dBFS; a quiet room is near this value. */
const SILENCE_DECIBELS = -60;

interface Recording {
  path: string;
  durationMs: number;
}

function getLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Android rejects a stop that comes before any audio was encoded. */
async function finishRecording(path: string): Promise<void> {
  try {
    await Sound.stopRecorder();
  } catch (error) {
    const stopError = await classifyWriteError(error, path);
    await fileStorage.removePath(path);
    throw stopError;
  } finally {
    Sound.removeRecordBackListener();
  }
}

export function createAudioRecorder(): AudioRecorder {
  // A stop that overtook a start would leave the microphone open.
  const mutex = new Mutex();
  let activeRecording: Recording | null = null;

  return {
    start: onProgress =>
      mutex.runExclusive(async () => {
        if (activeRecording) {
          throw new Error(`Already recording to ${activeRecording.path}`);
        }
        const path = `${fileStorage.cacheDirectory}/recording-${createId()}.m4a`;
        const recording = { path, durationMs: 0 };
        await writeNewFile(path, () =>
          Sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED),
        );
        activeRecording = recording;
        Sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
          recording.durationMs = Math.round(currentPosition);
          onProgress({
            elapsedMs: recording.durationMs,
            level: getLevel(currentMetering),
          });
        });
      }),
    stop: () =>
      mutex.runExclusive(async () => {
        const recording = activeRecording;
        if (!recording) {
          throw new Error('stop was called with no recording in progress');
        }
        activeRecording = null;
        await finishRecording(recording.path);
        return { ...recording, mime: 'audio/mp4' };
      }),
  };
}
