import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  DURATION_PRESETS_SECONDS,
  getLongerDuration,
  getShorterDuration,
} from '../../domain/duration';
import {
  MAX_DURATION_SECONDS,
  MIN_DURATION_SECONDS,
} from '../../domain/limits';
import {
  createThemedStyles,
  fontScales,
  radii,
  spacing,
  touchTargets,
} from '../../theme';
import { formatDuration } from '../../utils/formatDuration';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Section } from '../Section';

interface DurationFieldProps {
  label: string;
  seconds: number | null;
  /** Also offers no duration, which is null. */
  isOptional?: boolean;
  onChange(seconds: number | null): void;
}

/** Presets and a stepper, whose values are always within the duration limits. */
export function DurationField({
  label,
  seconds,
  isOptional = false,
  onChange,
}: DurationFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isLargeText = fontScale > fontScales.sm;
  const presets = isOptional
    ? [null, ...DURATION_PRESETS_SECONDS]
    : DURATION_PRESETS_SECONDS;

  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.presets}>
        {presets.map(preset => (
          <Chip
            key={String(preset)}
            label={
              preset === null ? t('duration.none') : formatDuration(preset)
            }
            isSelected={preset === seconds}
            onPress={() => onChange(preset)}
            style={[
              styles.preset,
              isLargeText ? styles.threePerRow : styles.fivePerRow,
              isLargeText && preset === null && styles.onePerRow,
            ]}
          />
        ))}
      </View>
      {seconds !== null && (
        <View style={styles.stepper}>
          <IconButton
            variant="plain"
            label={t('duration.shorter')}
            icon={Minus}
            isDisabled={seconds <= MIN_DURATION_SECONDS}
            onPress={() => onChange(getShorterDuration(seconds))}
          />
          <AppText
            accessibilityLiveRegion="polite"
            variant="heading"
            align="center"
            style={styles.value}
          >
            {formatDuration(seconds)}
          </AppText>
          <IconButton
            variant="plain"
            label={t('duration.longer')}
            icon={Plus}
            isDisabled={seconds >= MAX_DURATION_SECONDS}
            onPress={() => onChange(getLongerDuration(seconds))}
          />
        </View>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    borderRadius: radii.md,
    flexGrow: 1,
    minWidth: touchTargets.adult,
    paddingHorizontal: 0,
  },
  fivePerRow: { width: '17%' },
  threePerRow: { width: '30%' },
  onePerRow: { width: '100%' },
  stepper: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.md,
    borderWidth: 1,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  value: { flex: 1 },
}));
