import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Picture } from '../Picture';

/** Takes the place of the choices on a board with none: what comes after the wait. */
export function FinishPreview({
  imageId,
  pictureSize,
}: {
  imageId: string;
  pictureSize: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.preview}>
      <AppText role="heading" variant="display" align="center">
        {t('waiting.title')}
      </AppText>
      <Card style={styles.card}>
        <AppText variant="heading">{t('waiting.then')}</AppText>
        <Picture imageId={imageId} size={pictureSize} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.md },
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
});
