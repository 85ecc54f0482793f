import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../store/toastStore';
import {
  createThemedStyles,
  maxWidths,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';

const TONES = {
  success: {
    Icon: CircleCheck,
    background: 'success',
    content: 'onSuccess',
    durationMs: 3000,
  },
  info: {
    Icon: Info,
    background: 'contrast',
    content: 'onContrast',
    durationMs: 5000,
  },
  error: {
    Icon: CircleAlert,
    background: 'danger',
    content: 'onDanger',
    durationMs: 7000,
  },
} as const;

/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 100;

/** Shows the message that `showToast` set. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeout = setTimeout(hideToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { Icon, background, content } = TONES[toast.tone];
  return (
    <View style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: colors[background] }]}
      >
        <View>
          <Icon color={colors[content]} size={20} />
        </View>
        <AppText variant="captionStrong" color={content} style={styles.text}>
          {toast.text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    left: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.md,
  },
  toast: {
    alignItems: 'center',
    borderRadius: radii.sm,
    boxShadow: colors.floatingShadow,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: maxWidths.dialog,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  text: { flexShrink: 1 },
}));
