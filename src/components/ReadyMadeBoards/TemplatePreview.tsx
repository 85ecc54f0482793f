import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardTemplate } from '../../domain/boardTemplate';
import { useLayout } from '../../hooks/useLayout';
import { fontScales, spacing } from '../../theme';
import { formatDuration } from '../../utils/formatDuration';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ItemPreviewGrid } from '../ItemPreviewGrid';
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
  const { fontScale, isShort } = useLayout();
  const denseColumnCount = isShort ? 4 : 3;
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
        <ItemPreviewGrid
          items={items}
          columnCount={fontScale > fontScales.md ? 2 : denseColumnCount}
          pictureSize={isShort ? 52 : 72}
        />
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
});
