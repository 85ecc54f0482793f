import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayStart, WINDOW_DAY_COUNTS } from '../../domain/feelingPeriods';
import type { Board } from '../../domain/types';
import type { HistoryWindow } from '../../hooks/queries/historyQueries';
import { useFileSender } from '../../hooks/useFileSender';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/formatHistory';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { SendButtons } from '../SendButtons';
import { Sheet } from '../Sheet';

interface HistoryExportSheetProps {
  period: HistoryWindow;
  /** The board of `period.filter`. */
  board: Board | null;
  onClose(): void;
}

export function HistoryExportSheet({
  period,
  board,
  onClose,
}: HistoryExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { history } = useServices();
  const { filter, todayStart } = period;
  const [dayCount, setDayCount] = useState<number | null>(period.dayCount);
  const sender = useFileSender(async request => {
    const result = await history.exportCsv(filter, dayCount, request);
    if (result === 'sent') {
      onClose();
    }
    return result;
  });
  const source = board
    ? t('history.export.oneBoard', { name: board.name })
    : t('history.export.everyBoard');

  const footer = (
    <View style={styles.footer}>
      <SendButtons sender={sender} />
    </View>
  );
  return (
    <Sheet title={t('history.export.title')} onClose={onClose} footer={footer}>
      <AppText
        variant="caption"
        color="textSecondary"
        style={styles.description}
      >
        {t('history.export.description', { source })}
      </AppText>
      {WINDOW_DAY_COUNTS.map(count => (
        <ListRow
          key={count}
          kind="radio"
          title={t('history.lastDays', { dayCount: count })}
          description={t('history.export.range', {
            start: formatDate(getDayStart(todayStart, 1 - count)),
            end: formatDate(todayStart),
          })}
          isChecked={dayCount === count}
          onPress={() => setDayCount(count)}
        />
      ))}
      <ListRow
        kind="radio"
        title={t('history.export.everything')}
        description={t('history.export.everythingRange')}
        isChecked={dayCount === null}
        onPress={() => setDayCount(null)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  description: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  footer: { gap: spacing.sm },
});
