import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntryStatus } from '../../hooks/queries/lockQueries';
import { fontScales, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

/** A discreet line on Home while a passcode reset is pending; otherwise nothing. */
export function PendingResetNotice(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useEntryStatus();
  if (!status || status.resetRemainingMs === null) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <KeyRound color={colors.textSecondary} size={16} />
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={fontScales.lg}
        style={styles.text}
      >
        {t('lock.pendingReset')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
