import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SendResult } from '../adapters/fileExchange';
import type { ProgressListener } from '../adapters/zipArchiver';
import { ArchiveError } from '../domain/archive/archiveError';
import type { Destination, SendRequest } from '../services/sendNewFile';
import { showToast } from '../store/toastStore';
import { getErrorMessage } from '../utils/getErrorMessage';
import { settingsKeys } from './queries/queryKeys';
import { useKeepAwake } from './useKeepAwake';
import { useProgress } from './useProgress';

export interface FileSender {
  sendFile(destination: Destination): void;
  /** Null while no file is being made or sent. */
  pendingDestination: Destination | null;
  progress: number;
  errorMessage: string | null;
}

/**
 * Runs one `sendFile` at a time. Unmounting aborts it, so that no share sheet
 * or dialog opens after the adult has left or the app has locked.
 */
export function useFileSender(
  sendFile: (
    request: SendRequest,
    onProgress: ProgressListener,
  ) => Promise<SendResult>,
): FileSender {
  const { t } = useTranslation();
  const [progress, setProgress] = useProgress();
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (request: SendRequest) => sendFile(request, setProgress),
    onSuccess(result, { destination }) {
      if (result === 'sent') {
        showToast(t(destination === 'share' ? 'share.shared' : 'share.saved'));
      }
    },
    onSettled() {
      abortController.current = null;
    },
    // A backup changes lastBackupAt.
    meta: { invalidates: [settingsKeys.all], errorMessage: null },
  });

  // A display timeout would lock the app, which aborts the request.
  useKeepAwake(isPending);

  const fallbackMessage = t(
    error instanceof ArchiveError ? 'share.tooLarge' : 'share.failed',
  );
  return {
    sendFile(destination) {
      if (abortController.current === null) {
        abortController.current = new AbortController();
        setProgress(0);
        mutate({ destination, signal: abortController.current.signal });
      }
    },
    pendingDestination: isPending ? variables.destination : null,
    progress,
    errorMessage: error && getErrorMessage(error, fallbackMessage),
  };
}
