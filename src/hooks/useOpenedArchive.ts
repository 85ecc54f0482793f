import { useEffect, useState } from 'react';
import type { ExternalFile } from '../adapters/fileExchange';
import type { OpenedArchive } from '../services/archive/openArchive';
import { useProgress } from './useProgress';
import { useServices } from './useServices';

type OpeningResult =
  | { status: 'opened'; archive: OpenedArchive }
  | { status: 'failed'; error: unknown };

/**
 * Opens `file` on mount and closes it on unmount. It is not a query, because
 * an import refetches every query.
 */
export function useOpenedArchive(
  file: ExternalFile,
): OpeningResult | { status: 'opening'; progress: number } {
  const { archives } = useServices();
  const [progress, setProgress] = useProgress();
  const [result, setResult] = useState<OpeningResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    setResult(null);
    const opening = archives.openArchive(file, setProgress).then(
      (archive): OpeningResult => ({ status: 'opened', archive }),
      (error: unknown): OpeningResult => ({ status: 'failed', error }),
    );
    opening.then(newResult => isCurrent && setResult(newResult));
    return () => {
      isCurrent = false;
      opening.then(async oldResult => {
        if (oldResult.status === 'opened') {
          await oldResult.archive.close();
        }
      });
    };
  }, [archives, file, setProgress]);

  return result ?? { status: 'opening', progress };
}
