import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertPermissionList } from '../components/AlertPermissionList';
import { AppBar } from '../components/AppBar';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Columns } from '../components/Columns';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { TimerSoundList } from '../components/TimerSoundList';
import { useTestAlert } from '../hooks/queries/timerQueries';
import type { RootScreenProps } from '../navigation/routes';
import { TEST_ALERT_DELAY_SECONDS } from '../services/timer/timerAlertService';
import { showToast } from '../store/toastStore';
import { formatDuration } from '../utils/formatDuration';

export function TimerSoundScreen({
  navigation,
}: RootScreenProps<'TimerSound'>): ReactNode {
  const { t } = useTranslation();
  const testMutation = useTestAlert();
  const duration = formatDuration(TEST_ALERT_DELAY_SECONDS);

  function reportTestAlert(isScheduled: boolean): void {
    if (isScheduled) {
      showToast(t('timerSound.testScheduled', { duration }), 'info');
    } else {
      showToast(t('timerSound.testDenied'), 'error');
    }
  }

  return (
    <Screen
      isScrollable
      header={
        <AppBar title={t('timerSound.title')} onBack={navigation.goBack} />
      }
    >
      <Columns
        first={
          <Section title={t('timerSound.soundSection')}>
            <TimerSoundList />
          </Section>
        }
        second={
          <Section title={t('timerSound.permissionsSection')}>
            <AlertPermissionList />
            <Button
              variant="contrast"
              label={t('timerSound.test')}
              icon={BellRing}
              isBusy={testMutation.isPending}
              onPress={() =>
                testMutation.mutate(undefined, { onSuccess: reportTestAlert })
              }
            />
            <AppText variant="caption" color="textSecondary">
              {t('timerSound.testHint', { duration })}
            </AppText>
          </Section>
        }
      />
    </Screen>
  );
}
