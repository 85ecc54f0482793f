import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardTemplate } from '../../domain/boardTemplate';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/formatDuration';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Grid } from '../Grid';
import { Picture } from '../Picture';
import { Sheet } from '../Sheet';

interface TemplatePreviewProps {
  template: BoardTemplate;
  isBusy: boolean;
  onUse(): void;
  onClose(): void;
}

export function TemplatePreview({
  template: { options, items },
  isBusy,
  onUse,
  onClose,
}: TemplatePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  return (
    <Sheet
      title={options.name}
      onClose={onClose}
      footer={
        <Button
          label={t('newBoard.useBoard')}
          isBusy={isBusy}
          onPress={onUse}
        />
      }
    >
      <View style={styles.content}>
        <AppText variant="caption" color="textSecondary">
          {t('newBoard.previewNote')}
        </AppText>
        {options.waitSeconds !== null && (
          <AppText variant="label">
            {t('newBoard.waitTime', {
              duration: formatDuration(options.waitSeconds),
            })}
          </AppText>
        )}
        <Grid columnCount={fontScale > 1.3 ? 2 : 3}>
          {items
            .filter(item => item.role !== 'size')
            .map((item, index) => (
              <View key={index} style={styles.item}>
                <Picture imageId={item.imageId} size={72} tile="always" />
                <AppText
                  variant="captionStrong"
                  align="center"
                  style={styles.label}
                >
                  {item.label}
                </AppText>
              </View>
            ))}
        </Grid>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  item: { alignItems: 'center', gap: spacing.xs },
  label: { alignSelf: 'stretch' },
});
