import { format } from 'date-fns/format';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, spacing } from '../../theme';
import { formatDate } from '../../utils/formatHistory';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ColumnChart } from '../ColumnChart';
import { Illustration } from '../Illustration';
import { FeelingCounts, type FeelingCountsProps } from './FeelingCounts';

const DAYS_PER_WEEK = 7;

/** The counts and charts of the chosen period. */
export const HistoryPatterns = memo(function HistoryPatternsContent(
  props: FeelingCountsProps,
): ReactNode {
  const { t } = useTranslation();
  const { entryCount, days, timesOfDay } = props.statistics;

  if (entryCount === 0) {
    return (
      <Card style={styles.empty}>
        <Illustration imageKey="ui_chart" size={56} />
        <AppText variant="label" align="center">
          {t('history.emptyPeriod', { dayCount: days.length })}
        </AppText>
      </Card>
    );
  }
  const timeColumns = timesOfDay.map(({ timeOfDay, entryCount: count }) => {
    const name = t(`history.timesOfDay.${timeOfDay}`);
    return { name, axisLabel: name, count };
  });
  const dayColumns = days.map(({ dayStart, entryCount: count }) => ({
    name: formatDate(dayStart),
    axisLabel: format(dayStart, days.length > DAYS_PER_WEEK ? 'MMM d' : 'EEE'),
    count,
  }));
  return (
    <View style={styles.cards}>
      <FeelingCounts {...props} />
      <Card style={styles.charts}>
        <ColumnChart
          title={t('history.timeOfDay')}
          columns={timeColumns}
          color="chartAlternate"
        />
        <ColumnChart
          title={t('history.perDay')}
          columns={dayColumns}
          color="chart"
        />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  charts: { gap: spacing.lg },
  cards: { gap: CARD_GAP },
  empty: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
