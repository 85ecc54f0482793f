import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { type EntryStatus, isLockEnabled } from '../../domain/lockPolicy';
import type { Challenge, Verification } from '../../services/passcodeService';
import { lockApp } from '../../store/lockStore';
import { showToast } from '../../store/toastStore';
import { useOnResume } from '../useOnResume';
import { useServices } from '../useServices';
import { settingsKeys } from './queryKeys';
import { useSettings } from './settingsQueries';

const SECOND_MS = 1000;
const MINUTE_MS = 60_000;

const lockKeys = {
  entryStatus: ['lock', 'entryStatus'] as const,
  challenge: (keypadId: string) => ['lock', 'challenge', keypadId] as const,
};

/** The time until the displayed seconds of a block, or minutes of a reset, change. */
function getRefetchInterval(status: EntryStatus | undefined): number | false {
  if (status?.blockRemainingMs) {
    return status.blockRemainingMs % SECOND_MS || SECOND_MS;
  }
  if (status?.resetRemainingMs) {
    return status.resetRemainingMs % MINUTE_MS || MINUTE_MS;
  }
  return false;
}

export function useEntryStatus(): EntryStatus | undefined {
  const { passcode } = useServices();
  const { data, refetch } = useQuery({
    queryKey: lockKeys.entryStatus,
    queryFn: passcode.getEntryStatus,
    staleTime: 0,
    refetchInterval: ({ state }) => getRefetchInterval(state.data),
  });
  useOnResume(refetch);
  return data;
}

/** Each keypad, and each refetch, gets new spelled-out digits. */
export function useChallenge(): UseQueryResult<Challenge> {
  const { passcode } = useServices();
  return useQuery({
    queryKey: lockKeys.challenge(useId()),
    queryFn: passcode.createChallenge,
  });
}

export function useVerifyCode(): UseMutationResult<
  Verification,
  Error,
  { challenge: Challenge; code: string }
> {
  const { t } = useTranslation();
  const { passcode } = useServices();
  return useMutation({
    mutationFn: ({ challenge, code }) => passcode.verifyCode(challenge, code),
    meta: {
      invalidates: [lockKeys.entryStatus],
      errorMessage: t('passcode.checkFailed'),
    },
  });
}

export function useSetPasscode(): UseMutationResult<void, Error, string> {
  const { passcode } = useServices();
  return useMutation({
    mutationFn: code => passcode.setPasscode(code),
    meta: { invalidates: [settingsKeys.all, lockKeys.entryStatus] },
  });
}

export function useDisablePasscode(): UseMutationResult<void, Error, void> {
  const { passcode } = useServices();
  return useMutation({
    mutationFn: () => passcode.disablePasscode(),
    meta: { invalidates: [settingsKeys.all, lockKeys.entryStatus] },
  });
}

export function useRequestReset(): UseMutationResult<void, Error, void> {
  const { passcode } = useServices();
  return useMutation({
    mutationFn: () => passcode.requestReset(),
    meta: { invalidates: [lockKeys.entryStatus] },
  });
}

/** Returns a function that locks at once, and turns child mode on when there is no passcode. */
export function useLockNow(): () => void {
  const { t } = useTranslation();
  const { settings } = useServices();
  const isEnabled = isLockEnabled(useSettings());
  const enableChildMode = useMutation({
    mutationFn: () => settings.updateSettings({ childMode: true }),
    onError: () => showToast(t('lock.childModeNotSaved'), 'error'),
    meta: { invalidates: [settingsKeys.all], errorMessage: null },
  });
  return () => {
    lockApp();
    if (!isEnabled) {
      enableChildMode.mutate();
    }
  };
}
