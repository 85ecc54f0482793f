import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Board, FeelingEntry } from '../domain/types';
import { requestConfirmation } from '../store/confirmationStore';
import {
  formatDate,
  formatEntryTitle,
  formatTime,
} from '../utils/formatHistory';
import { getProfileName } from '../utils/getProfileName';
import {
  useCountEntries,
  useDeleteEntries,
  useDeleteEntry,
} from './queries/historyQueries';
import { useCurrentProfile } from './queries/profileQueries';
import { useServices } from './useServices';

/** Returns a function that asks, then deletes one entry. */
export function useEntryDeletion(): (entry: FeelingEntry) => void {
  const { t } = useTranslation();
  const { device } = useServices().adapters;
  const { mutate: deleteEntry } = useDeleteEntry();
  return useCallback(
    entry =>
      requestConfirmation({
        icon: Trash,
        title: t('history.deleteOne.title'),
        message: t('history.deleteOne.message', {
          entry: formatEntryTitle(entry),
          day: formatDate(entry.createdAt),
          time: formatTime(entry.createdAt, device.uses24HourClock()),
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
        onConfirm: () => deleteEntry(entry.id),
      }),
    [deleteEntry, device, t],
  );
}

/** Returns a function that asks, then deletes the current child's entries on `board`, or on all boards. */
export function useHistoryDeletion(): (board: Board | null) => void {
  const { t } = useTranslation();
  const profile = useCurrentProfile();
  const { mutate: countEntries } = useCountEntries();
  const { mutate: deleteEntries } = useDeleteEntries();
  return board => {
    const filter = { profileId: profile.id, boardId: board?.id ?? null };
    countEntries(filter, {
      onSuccess: count =>
        requestConfirmation({
          icon: Trash,
          title: t('history.deleteAll.title', { count }),
          message: board
            ? t('history.deleteAll.boardMessage', { name: board.name })
            : t('history.deleteAll.message', { name: getProfileName(profile) }),
          confirmLabel: t('history.deleteAll.confirm'),
          isDestructive: true,
          onConfirm: () => deleteEntries(filter),
        }),
    });
  };
}
