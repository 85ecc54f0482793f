import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import {
  createThemedStyles,
  fontScales,
  MAX_FONT_SCALE,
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

/** At normal text size. With less, the action moves under the message. */
const MIN_MESSAGE_WIDTH = 160;

/** A message that stays on the screen while its cause lasts. */
export function Banner({
  icon: Icon,
  message,
  tone = 'notice',
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale, isShort } = useLayout();
  // In a short window, larger text would push the screen's content out of view.
  const maxFontScale = isShort ? fontScales.md : MAX_FONT_SCALE;
  return (
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.banner, styles[tone]]}
    >
      <View
        style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        <Icon
          color={tone === 'error' ? colors.danger : colors.text}
          size={20}
        />
        <AppText
          variant="caption"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          role="button"
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={maxFontScale}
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
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
  },
  notice: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  error: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    // With flexShrink instead, Yoga would ignore the flex basis of the only flexible child.
    maxWidth: '100%',
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    borderRadius: radii.sm,
    justifyContent: 'center',
    minHeight: touchTargets.adult,
    minWidth: touchTargets.adult,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
