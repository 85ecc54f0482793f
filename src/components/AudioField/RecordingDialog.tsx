import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RecordingProgress } from '../../adapters/audioRecorder';
import { MAX_RECORDING_MS } from '../../domain/limits';
import { useLayout } from '../../hooks/useLayout';
import type { RecordingControls } from '../../services/captureService';
import { createThemedStyles, fontScales, radii, spacing } from '../../theme';
import { formatCountdown } from '../../utils/formatDuration';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';

interface RecordingDialogProps {
  progress: RecordingProgress;
  controls: RecordingControls;
}

/** Each bar's height at full level, as a share of the meter's. */
const BAR_SCALES = [0.3, 0.5, 0.8, 0.6, 0.9, 1, 0.9, 0.6, 0.8, 0.5, 0.3];
const METER_HEIGHT = 48;
const BAR_WIDTH = 6;

/** Modal, so that the item cannot be saved or left with the microphone on. */
export function RecordingDialog({
  progress: { elapsedMs, level },
  controls,
}: RecordingDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort, fontScale } = useLayout();
  const elapsed = formatCountdown(
    Math.floor(Math.min(elapsedMs, MAX_RECORDING_MS) / 1000),
  );
  return (
    <Dialog
      icon={Mic}
      title={t('capture.recording')}
      message={
        // In a short window, a larger hint would push the meter out of view.
        isShort && fontScale > fontScales.md
          ? undefined
          : t('capture.recordingHint')
      }
      onClose={controls.stop}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('common.cancel')}
            onPress={controls.cancel}
          />
          <Button
            variant="contrast"
            label={t('capture.stop')}
            icon={Square}
            onPress={controls.stop}
          />
        </ButtonRow>
      }
    >
      <View style={[styles.progress, isShort && styles.shortProgress]}>
        <View
          accessible
          role="meter"
          aria-label={t('capture.level')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(level * 100)}
          style={styles.meter}
        >
          {BAR_SCALES.map((scale, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: Math.max(BAR_WIDTH, METER_HEIGHT * scale * level) },
              ]}
            />
          ))}
        </View>
        <AppText
          variant="heading"
          maxFontSizeMultiplier={fontScales.lg}
          align="center"
        >
          {t('capture.elapsed', {
            elapsed,
            limit: formatCountdown(MAX_RECORDING_MS / 1000),
          })}
        </AppText>
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: { alignItems: 'center', gap: spacing.md, justifyContent: 'center' },
  shortProgress: { flexDirection: 'row' },
  meter: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs + 2,
    height: METER_HEIGHT,
    justifyContent: 'center',
  },
  bar: {
    backgroundColor: colors.danger,
    borderRadius: radii.round,
    width: BAR_WIDTH,
  },
}));
