import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  WINDOW_DAY_COUNTS,
  type WindowDayCount,
} from '../../domain/feelingPeriods';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { SegmentedControl } from '../SegmentedControl';
import { SelectButton } from '../SelectButton';

interface HistoryFiltersProps {
  dayCount: WindowDayCount;
  onChangeDayCount(dayCount: WindowDayCount): void;
  /** The board that the history is filtered by, if any. */
  boardName?: string;
  onPressBoard(): void;
}

const PERIOD_WIDTH = 190;

/** The board's button takes a row of its own when its name does not fit beside the period. */
export function HistoryFilters({
  dayCount,
  onChangeDayCount,
  boardName,
  onPressBoard,
}: HistoryFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const name = boardName ?? t('history.allBoards');
  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('history.period')}
        options={WINDOW_DAY_COUNTS.map(value => ({
          value,
          label: t('history.days', { dayCount: value }),
        }))}
        value={dayCount}
        onChange={onChangeDayCount}
        style={[styles.control, { flexBasis: PERIOD_WIDTH * fontScale }]}
      />
      <SelectButton
        label={t('history.filterLabel', { name })}
        value={name}
        onPress={onPressBoard}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  control: { flexGrow: 1, flexShrink: 1 },
});
