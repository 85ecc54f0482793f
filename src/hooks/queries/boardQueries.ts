import {
  type InfiniteData,
  type QueryKey,
  type UnusedSkipTokenInfiniteOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { BoardSummary, BoardWithItems } from '../../domain/types';
import type { BoardService } from '../../services/boardService';
import { useServices } from '../useServices';
import { useCurrentProfile } from './profileQueries';
import { boardKeys, historyKeys } from './queryKeys';

const PAGE_SIZE = 24;

function flattenPages({ pages }: InfiniteData<BoardSummary[]>): BoardSummary[] {
  return pages.flat();
}

export function getPagedBoardsQuery(
  boards: BoardService,
  profileId: string,
): UnusedSkipTokenInfiniteOptions<
  BoardSummary[],
  Error,
  InfiniteData<BoardSummary[]>,
  QueryKey,
  number
> {
  return {
    queryKey: boardKeys.pagedList(profileId),
    queryFn: ({ pageParam }) =>
      boards.listBoards(profileId, pageParam, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    // The page that the launch loads must last until Home mounts.
    gcTime: Infinity,
  };
}

/** The current child's boards, a page at a time. */
export function usePagedBoards(): UseInfiniteQueryResult<BoardSummary[]> {
  const { boards } = useServices();
  const profileId = useCurrentProfile().id;
  return useInfiniteQuery({
    ...getPagedBoardsQuery(boards, profileId),
    select: flattenPages,
  });
}

/** All of the current child's boards. */
export function useAllBoards(): UseQueryResult<BoardSummary[]> {
  const { boards } = useServices();
  const profileId = useCurrentProfile().id;
  return useQuery({
    queryKey: boardKeys.fullList(profileId),
    queryFn: () => boards.listBoards(profileId),
  });
}

/** The data is null when the board does not exist. */
export function useBoard(
  boardId: string,
): UseQueryResult<BoardWithItems | null> {
  const { boards } = useServices();
  return useQuery({
    queryKey: boardKeys.detail(boardId),
    queryFn: () => boards.findBoard(boardId),
  });
}

export function useCopyBoard(): UseMutationResult<
  void,
  Error,
  { boardId: string; profileIds: readonly string[] }
> {
  const { boards } = useServices();
  return useMutation({
    mutationFn: ({ boardId, profileIds }) =>
      boards.copyBoard(boardId, profileIds),
    meta: { invalidates: [boardKeys.lists] },
  });
}

export function useReorderBoards(): UseMutationResult<
  void,
  Error,
  readonly string[]
> {
  const { boards } = useServices();
  return useMutation({
    mutationFn: boardIds => boards.reorderBoards(boardIds),
    meta: { invalidates: [boardKeys.all] },
  });
}

export function useDeleteBoard(): UseMutationResult<void, Error, string> {
  const { boards } = useServices();
  return useMutation({
    mutationFn: boardId => boards.deleteBoard(boardId),
    meta: { invalidates: [boardKeys.all, historyKeys.all] },
  });
}
