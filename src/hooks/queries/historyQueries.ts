import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { type DayGroup, groupEntriesByDay } from '../../domain/feelingPeriods';
import type { SavableSelection } from '../../domain/feelingSelection';
import type {
  CardCount,
  CardIdentity,
  HistoryFilter,
  HistoryStatistics,
} from '../../domain/feelingStatistics';
import type { Board, BoardWithItems } from '../../domain/types';
import type { EntryPage } from '../../services/historyService';
import { useServices } from '../useServices';
import { boardKeys, historyKeys } from './queryKeys';

/** The last `dayCount` days. `todayStart` is in the query key, so that a new day refetches. */
export interface HistoryWindow {
  filter: HistoryFilter;
  dayCount: number;
  todayStart: number;
}

const INVALIDATE_HISTORY = { invalidates: [historyKeys.all] };

function groupPagesByDay({ pages }: InfiniteData<EntryPage>): DayGroup[] {
  return groupEntriesByDay(pages.flatMap(page => page.entries));
}

/** `todayStart` is in the query key, so that a new time zone regroups the days. */
export function useEntriesByDay({
  filter,
  todayStart,
}: HistoryWindow): UseInfiniteQueryResult<DayGroup[]> {
  const { history } = useServices();
  return useInfiniteQuery({
    queryKey: [...historyKeys.all, 'entries', filter, todayStart],
    queryFn: ({ pageParam }) => history.getEntryPage(filter, pageParam),
    initialPageParam: null as EntryPage['nextCursor'],
    getNextPageParam: page => page.nextCursor,
    select: groupPagesByDay,
    placeholderData: keepPreviousData,
  });
}

export function useHistoryStatistics(
  period: HistoryWindow,
): UseQueryResult<HistoryStatistics> {
  const { history } = useServices();
  return useQuery({
    queryKey: [...historyKeys.all, 'statistics', period],
    queryFn: () => history.getStatistics(period.filter, period.dayCount),
    placeholderData: keepPreviousData,
  });
}

export function useHelperCounts(
  period: HistoryWindow,
  { label, imageId }: CardIdentity,
): UseQueryResult<CardCount[]> {
  const { history } = useServices();
  return useQuery({
    queryKey: [...historyKeys.all, 'helpers', period, label, imageId],
    queryFn: () =>
      history.listHelperCounts(period.filter, period.dayCount, {
        label,
        imageId,
      }),
  });
}

/** The data is null without a `boardId` and once the board is deleted. */
export function useFilterBoard(
  boardId: string | null,
): UseQueryResult<BoardWithItems | null> {
  const { boards } = useServices();
  return useQuery({
    queryKey: boardKeys.detail(boardId ?? ''),
    queryFn: () => (boardId === null ? null : boards.findBoard(boardId)),
    placeholderData: keepPreviousData,
  });
}

export function useSaveEntry(
  board: Board,
): UseMutationResult<void, Error, SavableSelection & { entryId: string }> {
  const { history } = useServices();
  return useMutation({
    mutationFn: selection =>
      history.saveEntry(selection.entryId, board, selection),
    meta: INVALIDATE_HISTORY,
  });
}

/** The note dialog shows the error itself. */
export function useSaveNote(
  entryId: string,
): UseMutationResult<void, Error, string> {
  const { history } = useServices();
  return useMutation({
    mutationFn: note => history.saveNote(entryId, note),
    meta: { ...INVALIDATE_HISTORY, errorMessage: null },
  });
}

export function useDeleteEntry(): UseMutationResult<void, Error, string> {
  const { history } = useServices();
  return useMutation({
    mutationFn: entryId => history.deleteEntry(entryId),
    meta: INVALIDATE_HISTORY,
  });
}

export function useDeleteEntries(): UseMutationResult<
  void,
  Error,
  HistoryFilter
> {
  const { history } = useServices();
  return useMutation({
    mutationFn: filter => history.deleteEntries(filter),
    meta: INVALIDATE_HISTORY,
  });
}

/** Runs on request only, because counting reads the whole history. */
export function useCountEntries(): UseMutationResult<
  number,
  Error,
  HistoryFilter
> {
  const { t } = useTranslation();
  const { history } = useServices();
  return useMutation({
    mutationFn: filter => history.countEntries(filter),
    meta: { errorMessage: t('errors.loadMessage') },
  });
}
