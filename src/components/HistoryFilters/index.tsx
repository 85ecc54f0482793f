import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  WINDOW_DAY_COUNTS,
  type WindowDayCount,
} from '../../domain/feelingPeriods';
import type { Board } from '../../domain/types';
import { useAllBoards } from '../../hooks/queries/boardQueries';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { ActionSheet } from '../ActionSheet';
import { SegmentedControl } from '../SegmentedControl';
import { SelectButton } from '../SelectButton';

const PERIOD_WIDTH = 190;

interface BoardChoiceProps {
  /** Null stands for all boards. */
  board: Board | null;
  onChangeBoard(boardId: string | null): void;
}

interface HistoryFiltersProps extends BoardChoiceProps {
  dayCount: WindowDayCount;
  onChangeDayCount(dayCount: WindowDayCount): void;
}

function BoardSheet({
  board,
  onChangeBoard,
  onClose,
}: BoardChoiceProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { data: boards = [], isPending } = useAllBoards();
  if (isPending) {
    return null;
  }
  const choices = [
    { id: null, name: t('history.allBoards') },
    ...boards.filter(({ type }) => type === 'feelings' || type === 'scale'),
  ];
  return (
    <ActionSheet
      title={t('history.filterTitle')}
      onClose={onClose}
      actions={choices.map(({ id, name }) => ({
        kind: 'radio',
        title: name,
        isChecked: id === (board?.id ?? null),
        onPress: () => onChangeBoard(id),
      }))}
    />
  );
}

export function HistoryFilters({
  dayCount,
  onChangeDayCount,
  ...boardChoice
}: HistoryFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const boardName = boardChoice.board?.name ?? t('history.allBoards');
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
        style={[styles.period, { flexBasis: PERIOD_WIDTH * fontScale }]}
      />
      <SelectButton
        label={t('history.filterLabel', { name: boardName })}
        value={boardName}
        onPress={() => setIsSheetOpen(true)}
        style={styles.select}
      />
      {isSheetOpen && (
        <BoardSheet {...boardChoice} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  period: { flexGrow: 1, flexShrink: 1, maxWidth: 280 },
  select: { flexBasis: 124, flexGrow: 1, maxWidth: 280 },
});
