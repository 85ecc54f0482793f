import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AlertPermissions } from '../../adapters/notificationScheduler';
import type { TimerService } from '../../services/timerService';
import { useOnResume } from '../useOnResume';
import { useServices } from '../useServices';
import { useSettings } from './settingsQueries';

export type AlertPermissionName = 'notifications' | 'exactAlarms';

const PERMISSIONS_KEY = ['alertPermissions'] as const;

/** Runs one action of the timer service, which publishes the result itself. */
export function useTimerMutation(): UseMutationResult<
  void,
  Error,
  (timers: TimerService) => Promise<void>
> {
  const { timers } = useServices();
  return useMutation({ mutationFn: runAction => runAction(timers) });
}

/** Read again on resume, because the system settings can change them. */
export function useAlertPermissions(): UseQueryResult<AlertPermissions> {
  const { permissions } = useServices().timers;
  const { timerSound } = useSettings();
  const query = useQuery({
    // Android has one channel per sound, and each can be blocked.
    queryKey: [...PERMISSIONS_KEY, timerSound],
    queryFn: permissions.getPermissions,
    placeholderData: previous => previous,
  });
  useOnResume(query.refetch);
  return query;
}

/**
 * Returns a function that shows the permission dialog if it is unanswered. Call
 * it when an adult adds a timer, so that the child does not meet it at Start.
 */
export function useRequestAlertPermission(): () => void {
  const { permissions } = useServices().timers;
  return useMutation({
    mutationFn: permissions.requestPermission,
    meta: { invalidates: [PERMISSIONS_KEY] },
  }).mutate;
}

/** Shows the permission dialog if it is still unanswered, or else the system setting. */
export function useEnableAlertPermission(): UseMutationResult<
  void,
  Error,
  AlertPermissionName
> {
  const { t } = useTranslation();
  const { adapters, timers } = useServices();
  return useMutation({
    async mutationFn(name) {
      if (name === 'exactAlarms') {
        return adapters.notificationScheduler.openExactAlarmSettings();
      }
      const { notifications } = await timers.permissions.getPermissions();
      return notifications === 'undetermined'
        ? timers.permissions.requestPermission()
        : adapters.notificationScheduler.openNotificationSettings();
    },
    meta: {
      invalidates: [PERMISSIONS_KEY],
      errorMessage: t('timer.settingsFailed'),
    },
  });
}

/** The data is false when notifications are not granted. */
export function useTestAlert(): UseMutationResult<boolean, Error, void> {
  const { t } = useTranslation();
  const { alerts } = useServices().timers;
  return useMutation({
    mutationFn: alerts.runTestAlert,
    meta: {
      invalidates: [PERMISSIONS_KEY],
      errorMessage: t('timerSound.testFailed'),
    },
  });
}
