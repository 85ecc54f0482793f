import {
  MutationCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { showToast } from '../../store/toastStore';
import { getErrorMessage } from '../../utils/getErrorMessage';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Refetched before the mutation's own success handlers run. */
      invalidates?: readonly QueryKey[];
      /** Replaces the toast's general text. Null means that the screen shows the error. */
      errorMessage?: string | null;
    };
  }
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // The data is local and changes only through this app, so it never goes
      // stale by itself, and reading it again costs less than keeping it.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      // A pending mutation with no observer restarts this timeout until it settles.
      mutations: { networkMode: 'always', gcTime: 1000 },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, { meta }) =>
        Promise.all(
          (meta?.invalidates ?? []).map(queryKey =>
            queryClient.invalidateQueries({ queryKey }),
          ),
        ),
      onError(error, _variables, _result, { meta }) {
        if (meta?.errorMessage !== null) {
          showToast(getErrorMessage(error, meta?.errorMessage), 'error');
        }
      },
    }),
  });
  return queryClient;
}
