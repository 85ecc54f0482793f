import {
  keepPreviousData,
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { OpenedArchive } from '../../services/archive/openArchive';
import type { ExportScope } from '../../services/archive/planExport';
import type { ExportPreview } from '../../services/archiveService';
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

/** `onImported` also runs when the screen was unmounted during the import. */
export function useImportArchive(
  onImported: (archive: OpenedArchive) => void,
): UseMutationResult<void, Error, OpenedArchive> {
  const requestAlertPermission = useRequestAlertPermission();
  return useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    mutationFn: archive => archive.importContent(),
    onSuccess(_result, archive) {
      onImported(archive);
      if (archive.hasAnyTimer) {
        requestAlertPermission();
      }
    },
    meta: { invalidates: [ALL_QUERIES], errorMessage: null },
  });
}

/** Also true for an import that began before the app locked. */
export function useIsImporting(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}
