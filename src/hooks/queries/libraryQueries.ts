import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LibraryItem } from '../../domain/types';
import { useServices } from '../useServices';
import { useCurrentProfile } from './profileQueries';
import { libraryKeys } from './queryKeys';

/** The own items that the current child may use. */
export function useLibraryItems(): UseQueryResult<LibraryItem[]> {
  const { library } = useServices();
  const profileId = useCurrentProfile().id;
  return useQuery({
    queryKey: [...libraryKeys.all, profileId],
    queryFn: () => library.listItems(profileId),
  });
}

export function useDeleteLibraryItem(): UseMutationResult<void, Error, string> {
  const { library } = useServices();
  return useMutation({
    mutationFn: itemId => library.deleteItem(itemId),
    meta: { invalidates: [libraryKeys.all] },
  });
}
