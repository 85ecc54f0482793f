import type { RecordingProgress } from '../adapters/audioRecorder';
import type { ImageOrigin, ImagePickResult } from '../adapters/imagePicker';
import type { PermissionName } from '../adapters/permissions';
import type { DraftKey } from '../database/repositories/draftRepository';
import { MAX_RECORDING_MS } from '../domain/limits';
import { logError } from '../utils/logError';
import type { CoreServices } from './coreServices';
import type { IncomingMedia } from './mediaService';

export type PhotoResult =
  | { status: 'picked'; imageId: string }
  | Exclude<ImagePickResult, { status: 'picked' }>;

export type RecordingResult =
  { status: 'recorded'; audioId: string } | { status: 'cancelled' | 'denied' };

export interface RecordingControls {
  /** Ends the recording and keeps it. */
  stop(): void;
  /** Ends the recording and discards it. */
  cancel(): void;
}

export interface RecordingListener {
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
}

export function createCaptureService({
  adapters,
  audio,
  media,
  systemUi,
}: CoreServices): CaptureService {
  const { appLifecycle, audioRecorder, fileStorage, imagePicker, permissions } =
    adapters;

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
      onStart({
        stop: () => endRecording(true),
        cancel: () => endRecording(false),
      });
    });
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

    async recordVoice(draftKey, { onStart, onProgress }) {
      if (!(await requestPermission('microphone'))) {
        return { status: 'denied' };
      }
      audio.stopClips();
      await audioRecorder.start(onProgress);
      const isKept = await waitForRecordingEnd(onStart);
      const file = await audioRecorder.stop();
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
  };
}
