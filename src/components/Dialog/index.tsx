import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Popup } from '../Popup';

interface DialogProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  isDestructive?: boolean;
  onClose(): void;
  /** Fields, then a `ButtonRow`. */
  children: ReactNode;
}

export function Dialog({
  icon: Icon,
  title,
  message,
  isDestructive = false,
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isShort } = useLayout();
  return (
    <Popup placement="center" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!isShort && (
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
    </Popup>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.md, padding: spacing.lg },
  texts: { gap: spacing.sm, marginBottom: spacing.xs },
  iconCircle: {
    alignSelf: 'center',
    backgroundColor: colors.accentSurface,
    borderRadius: radii.round,
    padding: spacing.md,
  },
  destructiveCircle: { backgroundColor: colors.dangerSurface },
}));
