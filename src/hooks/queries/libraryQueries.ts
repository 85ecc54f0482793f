import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LibraryItem } from '../../domain/types';
import { useLibraryProfileId } from '../useLibraryProfileId';
import { useServices } from '../useServices';
import { libraryKeys } from './queryKeys';

/** The own items that the child of `useLibraryProfileId` may use. */
export function useLibraryItems(): UseQueryResult<LibraryItem[]> {
  const { library } = useServices();
  const profileId = useLibraryProfileId();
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
