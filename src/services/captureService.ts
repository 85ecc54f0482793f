import type { RecordingProgress } from '../adapters/audioRecorder';
import type { ImageOrigin, ImagePickResult } from '../adapters/imagePicker';
import type { PermissionName } from '../adapters/permissions';
import type { DraftKey } from '../domain/drafts';
import { MAX_RECORDING_MS } from '../domain/limits';
import type { TemporaryFile } from '../domain/types';
import { logError } from '../utils/logError';
import type { CoreServices } from './coreServices';
import type { IncomingMedia } from './mediaService';

type RecordedFile = TemporaryFile & { durationMs: number };

type PhotoResult =
  | { status: 'picked'; imageId: string }
  | Exclude<ImagePickResult, { status: 'picked' }>;

type RecordingResult =
  { status: 'recorded'; audioId: string } | { status: 'cancelled' | 'denied' };

export interface RecordingControls {
  /** Ends the recording and keeps it. */
  stop(): void;
  /** Ends the recording and discards it. */
  cancel(): void;
}

interface RecordingListener {
  /** Called once the microphone is on. */
  onStart(controls: RecordingControls): void;
  onProgress(progress: RecordingProgress): void;
}

/** New media is stored at once, and retained until the draft `draftKey` is deleted. */
export interface CaptureService {
  pickPhoto(draftKey: DraftKey, origin: ImageOrigin): Promise<PhotoResult>;
  /** Stops by itself, and keeps the recording, at the time limit or on background. */
  recordVoice(
    draftKey: DraftKey,
    listener: RecordingListener,
  ): Promise<RecordingResult>;
  /** Keeps a running recording, and resolves once the microphone is off. Never rejects. */
  stopRecording(): Promise<void>;
}

export function createCaptureService({
  adapters,
  audio,
  media,
  systemUi,
}: CoreServices): CaptureService {
  const { appLifecycle, audioRecorder, fileStorage, imagePicker, permissions } =
    adapters;
  let latestRecording: {
    stopController: AbortController;
    result: Promise<unknown>;
  } | null = null;

  function requestPermission(name: PermissionName): Promise<boolean> {
    return systemUi.runWithSystemUi(() => permissions.requestPermission(name));
  }

  async function storeForDraft(
    draftKey: DraftKey,
    file: IncomingMedia,
  ): Promise<string> {
    try {
      return await media.storeFiles([file], async ({ drafts }, mediaIds) => {
        await drafts.retainMedia(draftKey, mediaIds);
        return String(mediaIds[0]);
      });
    } catch (error) {
      await fileStorage
        .removePath(file.path)
        .catch((removalError: unknown) => logError('removePath', removalError));
      throw error;
    }
  }

  /** Resolves with whether to keep the recording. */
  function waitForRecordingEnd(
    onStart: RecordingListener['onStart'],
    stopSignal: AbortSignal,
  ): Promise<boolean> {
    return new Promise(resolve => {
      const timeout = setTimeout(() => endRecording(true), MAX_RECORDING_MS);
      const unsubscribe = appLifecycle.subscribe(
        state => state === 'background' && endRecording(true),
      );
      function endRecording(isKept: boolean): void {
        clearTimeout(timeout);
        unsubscribe();
        resolve(isKept);
      }
      stopSignal.addEventListener('abort', () => endRecording(true));
      onStart({
        stop: () => endRecording(true),
        cancel: () => endRecording(false),
      });
    });
  }

  async function recordFile(
    { onStart, onProgress }: RecordingListener,
    stopSignal: AbortSignal,
  ): Promise<{ file: RecordedFile; isKept: boolean }> {
    await audioRecorder.start(onProgress);
    // A stop that came while the microphone was starting leaves nothing to keep.
    const isKept =
      !stopSignal.aborted && (await waitForRecordingEnd(onStart, stopSignal));
    return { file: await audioRecorder.stop(), isKept };
  }

  return {
    async pickPhoto(draftKey, origin) {
      if (
        !(await requestPermission(
          origin === 'camera' ? 'camera' : 'photoLibrary',
        ))
      ) {
        return { status: 'denied' };
      }
      const result = await systemUi.runWithSystemUi(() =>
        imagePicker.pickImage(origin),
      );
      if (result.status !== 'picked') {
        return result;
      }
      const imageId = await storeForDraft(draftKey, {
        ...result.file,
        kind: 'image',
        durationMs: null,
      });
      return { status: 'picked', imageId };
    },

    async recordVoice(draftKey, listener) {
      if (!(await requestPermission('microphone'))) {
        return { status: 'denied' };
      }
      audio.stopClips();
      const stopController = new AbortController();
      const result = recordFile(listener, stopController.signal);
      latestRecording = { stopController, result };
      const { file, isKept } = await result;
      if (!isKept) {
        await fileStorage.removePath(file.path);
        return { status: 'cancelled' };
      }
      const durationMs = Math.min(
        Math.round(file.durationMs),
        MAX_RECORDING_MS,
      );
      const audioId = await storeForDraft(draftKey, {
        ...file,
        kind: 'audio',
        durationMs,
      });
      return { status: 'recorded', audioId };
    },

    async stopRecording() {
      latestRecording?.stopController.abort();
      // `recordVoice` reports a failure.
      await Promise.allSettled([latestRecording?.result]);
    },
  };
}
