import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import {
  CARD_GAP,
  createThemedStyles,
  fontScales,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Popup } from '../Popup';

interface DialogProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  isDestructive?: boolean;
  onClose(): void;
  /** A `ButtonRow` that stays visible below a long message. */
  footer?: ReactNode;
  /** Scrolls with the message, which suits fields and their buttons. */
  children?: ReactNode;
}

export function Dialog({
  icon: Icon,
  title,
  message,
  isDestructive = false,
  onClose,
  footer,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isShort, fontScale } = useLayout();
  // Larger text needs the height of the icon.
  const hasIcon = !isShort && fontScale <= fontScales.lg;
  return (
    <Popup placement="center" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isShort && styles.shortContent,
          footer ? styles.contentAboveFooter : null,
        ]}
      >
        {hasIcon && (
          <View
            style={[
              styles.iconCircle,
              isDestructive && styles.destructiveCircle,
            ]}
          >
            <Icon
              color={isDestructive ? colors.danger : colors.text}
              size={28}
            />
          </View>
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          ) : null}
        </View>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Popup>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.md, padding: spacing.lg },
  shortContent: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  contentAboveFooter: { paddingBottom: spacing.xs },
  footer: { padding: spacing.lg, paddingTop: CARD_GAP },
  texts: { gap: spacing.sm, marginBottom: spacing.xs },
  iconCircle: {
    alignSelf: 'center',
    backgroundColor: colors.accentSurface,
    borderRadius: radii.round,
    padding: spacing.md,
  },
  destructiveCircle: { backgroundColor: colors.dangerSurface },
}));
