import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { fontScales, spacing, touchTargets } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface AppBarProps {
  title: string;
  /** With a Back button the title is centred; without, it is large and leads. */
  onBack?(): void;
  /** Shown before the title of a bar without a Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function AppBar({
  title,
  onBack,
  leading,
  actions,
}: AppBarProps): ReactNode {
  const { t } = useTranslation();
  const { isShort, isWide } = useLayout();
  const sideStyle = isWide ? styles.wideSide : styles.side;
  return (
    <View style={[styles.bar, isShort && styles.shortBar]}>
      {onBack ? (
        <View style={[styles.back, sideStyle]}>
          <IconButton
            isForChild
            label={t('common.back')}
            icon={ChevronLeft}
            onPress={onBack}
          />
        </View>
      ) : (
        leading
      )}
      {title === '' ? (
        <View style={styles.title} />
      ) : (
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          align={onBack && 'center'}
          numberOfLines={2}
          maxFontSizeMultiplier={fontScales.md}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.actions, onBack && sideStyle]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 72,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  shortBar: { minHeight: touchTargets.child },
  title: { flex: 1 },
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'flex-end',
  },
  back: { alignItems: 'flex-start' },
  // Equal sides centre the title. A wide side also fits a Save button.
  side: { minWidth: touchTargets.adult },
  wideSide: { minWidth: 112 },
});
