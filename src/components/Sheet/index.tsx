import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { fontScales, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Popup } from '../Popup';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Has no side padding, which suits `ListRow`s. */
  children: ReactNode;
}

export function Sheet({
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Popup placement={isWide ? 'center' : 'bottom'} onClose={onClose}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={fontScales.lg}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          variant="plain"
          label={t('common.close')}
          icon={X}
          onPress={onClose}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Popup>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.lg - spacing.xs,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { padding: spacing.xs, paddingBottom: spacing.sm },
  footer: {
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg - spacing.xs,
    paddingTop: spacing.sm,
  },
});
