import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimerTarget } from '../../domain/waitTimer';
import {
  type AlertPermissionName,
  useAlertPermissions,
  useEnableAlertPermission,
} from '../../hooks/queries/timerQueries';
import { useAdultAction } from '../../hooks/useLock';
import { useTimer } from '../../hooks/useTimer';
import { Banner } from '../Banner';

function ActiveTimerBanner({
  hasScheduleFailed,
}: {
  hasScheduleFailed: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { data: permissions } = useAlertPermissions();
  const enablePermission = useEnableAlertPermission();
  const runAsAdult = useAdultAction();

  function renderDenied(name: AlertPermissionName): ReactNode {
    return (
      <Banner
        icon={name === 'notifications' ? BellOff : AlarmClockOff}
        message={t(`timer.${name}Denied`)}
        action={{
          label: t('timer.turnOn'),
          onPress: () => runAsAdult(() => enablePermission.mutate(name)),
        }}
      />
    );
  }

  if (permissions && permissions.notifications !== 'granted') {
    return renderDenied('notifications');
  }
  if (hasScheduleFailed) {
    return (
      <Banner tone="error" icon={BellOff} message={t('timer.scheduleFailed')} />
    );
  }
  return permissions?.areExactAlarmsAllowed === false
    ? renderDenied('exactAlarms')
    : null;
}

/** Warns when a started timer cannot alert on time outside the app. */
export function AlertPermissionBanner({
  target,
}: {
  target: TimerTarget;
}): ReactNode {
  const { state, notificationId } = useTimer(target.boardId, target.stepItemId);
  return (
    (state === 'running' || state === 'paused') && (
      <ActiveTimerBanner
        hasScheduleFailed={state === 'running' && notificationId === null}
      />
    )
  );
}
