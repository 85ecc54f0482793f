import {
  keepPreviousData,
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenedArchive } from '../../services/archive/openArchive';
import type { ExportScope } from '../../services/archive/planExport';
import type { ExportPreview } from '../../services/archiveService';
import { showToast } from '../../store/toastStore';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { useServices } from '../useServices';
import { ALL_QUERIES } from './queryKeys';
import { useRequestAlertPermission } from './timerQueries';

const IMPORT_MUTATION_KEY = ['importArchive'];

export function useExportPreview(
  scope: ExportScope,
): UseQueryResult<ExportPreview> {
  const { archives } = useServices();
  return useQuery({
    queryKey: ['exportPreview', scope],
    queryFn: () => archives.previewExport(scope),
    placeholderData: keepPreviousData,
  });
}

/**
 * When the screen is unmounted during the import, `onImported` still runs and a
 * failure shows a toast.
 */
export function useImportArchive(
  onImported: (archive: OpenedArchive) => void,
): UseMutationResult<void, Error, OpenedArchive> {
  const { t } = useTranslation();
  const requestAlertPermission = useRequestAlertPermission();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    mutationFn: archive => archive.importContent(),
    onSuccess(_result, archive) {
      onImported(archive);
      if (archive.hasAnyTimer) {
        requestAlertPermission();
      }
    },
    onError(error) {
      if (!isMounted.current) {
        const cause = getErrorMessage(error, t('import.failed'));
        showToast(t('import.failedNotice', { cause }), 'error');
      }
    },
    meta: { invalidates: [ALL_QUERIES], errorMessage: null },
  });
}

/** Also true for an import that began before the app locked. */
export function useIsImporting(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}
