import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  touchTargets,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'notice' | 'error';
  action?: { label: string; onPress(): void };
}

/** A message that stays on the screen while its cause lasts. */
export function Banner({
  icon: Icon,
  message,
  tone = 'notice',
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.banner, styles[tone]]}
    >
      <Icon color={tone === 'error' ? colors.danger : colors.text} size={20} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          role="button"
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText
            variant="captionStrong"
            align="center"
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 12,
  },
  notice: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  error: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    borderRadius: radii.sm,
    justifyContent: 'center',
    maxWidth: '35%',
    minHeight: touchTargets.adult,
    minWidth: touchTargets.adult,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
