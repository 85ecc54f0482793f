import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type FeelingTotals,
  getCardKey,
  type HistoryStatistics,
} from '../../domain/feelingStatistics';
import { useLayout } from '../../hooks/useLayout';
import { radii, spacing, touchTargets, useTheme } from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { CountBar } from '../CountBar';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

export interface FeelingCountsProps {
  statistics: HistoryStatistics;
  isExpanded: boolean;
  onChangeExpanded(isExpanded: boolean): void;
  onOpenFeeling(cardKey: string): void;
}

const COLLAPSED_ROW_COUNTS = { narrow: 3, wide: 6 };

/** How often each feeling was logged, and its average size. */
export function FeelingCounts({
  statistics,
  isExpanded,
  onChangeExpanded,
  onOpenFeeling,
}: FeelingCountsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { entryCount, averageSize, sizeLevels, hasMixedScales, feelings } =
    statistics;
  const collapsedRowCount =
    COLLAPSED_ROW_COUNTS[useLayout().isWide ? 'wide' : 'narrow'];
  // The toggle takes the space of a row, so it never hides just one.
  const isCollapsible = feelings.length > collapsedRowCount + 1;
  const visibleFeelings =
    isCollapsible && !isExpanded
      ? feelings.slice(0, collapsedRowCount)
      : feelings;
  const maxCount = Math.max(...feelings.map(feeling => feeling.entryCount));

  function renderFeeling(feeling: FeelingTotals): ReactNode {
    const name = getSpokenLabel(feeling);
    const sizeText = t('history.rowSize', {
      size: feeling.averageSize.toFixed(1),
      sizeLevels,
    });
    return (
      <Touchable
        key={getCardKey(feeling)}
        role="button"
        label={[
          name,
          sizeText,
          t('history.timeCount', { count: feeling.entryCount }),
        ].join(', ')}
        onPress={() => onOpenFeeling(getCardKey(feeling))}
        style={styles.row}
      >
        <View style={styles.fill}>
          <CountBar
            label={name}
            detail={sizeText}
            leading={<Picture imageId={feeling.imageId} size={34} />}
            count={feeling.entryCount}
            maxCount={maxCount}
          />
        </View>
        <ChevronRight color={colors.textSecondary} size={18} />
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          {t('history.feelingCount', { count: entryCount })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('history.averageSize', {
            size: averageSize?.toFixed(1),
            sizeLevels,
          })}
        </AppText>
      </View>
      {visibleFeelings.map(renderFeeling)}
      {hasMixedScales && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}
        >
          {t('history.mixedScales')}
        </AppText>
      )}
      {isCollapsible && (
        <Button
          variant="plain"
          size="compact"
          label={
            isExpanded
              ? t('history.showFewer')
              : t('history.showAll', { feelingCount: feelings.length })
          }
          onPress={() => onChangeExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  header: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  row: {
    alignItems: 'center',
    borderRadius: radii.sm,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: touchTargets.adult,
    paddingVertical: spacing.xs,
  },
  fill: { flex: 1 },
  footnote: { paddingVertical: spacing.xs },
});
