import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdultAction } from '../../hooks/useLock';
import { spacing, touchTargets, useTheme } from '../../theme';
import { formatDuration } from '../../utils/formatDuration';
import { Button } from '../Button';
import { DurationField } from '../DurationField';
import { SelectButton } from '../SelectButton';
import { Sheet } from '../Sheet';

interface WaitDurationButtonProps {
  seconds: number;
  onChange(seconds: number): void;
}

/** Lets an adult pick another duration before Start. */
export function WaitDurationButton({
  seconds,
  onChange,
}: WaitDurationButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runAsAdult = useAdultAction();
  const [isOpen, setIsOpen] = useState(false);
  const duration = formatDuration(seconds);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <SelectButton
        label={t('waiting.changeDuration', { duration })}
        value={duration}
        leading={<Timer color={colors.text} size={20} />}
        onPress={() => runAsAdult(() => setIsOpen(true))}
        style={styles.button}
      />
      {isOpen && (
        <Sheet
          title={t('waiting.durationTitle')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <View style={styles.content}>
            <DurationField
              label={t('waiting.durationLabel')}
              seconds={seconds}
              onChange={newSeconds => onChange(newSeconds ?? seconds)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: touchTargets.child },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
