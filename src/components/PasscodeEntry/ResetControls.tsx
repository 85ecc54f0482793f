import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequestReset } from '../../hooks/queries/lockQueries';
import { requestConfirmation } from '../../store/confirmationStore';
import { radii, spacing, touchTargets } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Touchable } from '../Touchable';

interface ResetControlsProps {
  /** As in `EntryStatus`. */
  resetRemainingMs: number | null;
  onSetPasscode(): void;
}

/** "Forgot passcode?", then the remaining wait, then "Set a new passcode". */
export function ResetControls({
  resetRemainingMs,
  onSetPasscode,
}: ResetControlsProps): ReactNode {
  const { t } = useTranslation();
  const requestReset = useRequestReset();

  function confirmReset(): void {
    requestConfirmation({
      icon: Clock,
      title: t('passcode.resetTitle'),
      message: t('passcode.resetMessage'),
      confirmLabel: t('passcode.resetConfirm'),
      onConfirm: () => requestReset.mutate(),
    });
  }

  if (resetRemainingMs === null) {
    return (
      <Touchable
        role="button"
        label={t('passcode.forgot')}
        onPress={confirmReset}
        style={styles.link}
      >
        <AppText variant="label" align="center" style={styles.linkText}>
          {t('passcode.forgot')}
        </AppText>
      </Touchable>
    );
  }
  if (resetRemainingMs === 0) {
    return (
      <Button
        size="compact"
        icon={KeyRound}
        label={t('passcode.setNew')}
        onPress={onSetPasscode}
      />
    );
  }
  const minuteCount = Math.ceil(resetRemainingMs / 60_000);
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('passcode.resetPending', {
        hours: Math.floor(minuteCount / 60),
        minutes: minuteCount % 60,
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: {
    borderRadius: radii.md,
    justifyContent: 'center',
    minHeight: touchTargets.adult,
    paddingHorizontal: spacing.md,
  },
  linkText: { textDecorationLine: 'underline' },
});
