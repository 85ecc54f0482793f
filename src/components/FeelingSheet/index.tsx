import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type FeelingTotals, getCardKey } from '../../domain/feelingStatistics';
import {
  type HistoryWindow,
  useHelperCounts,
} from '../../hooks/queries/historyQueries';
import { spacing } from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { ColumnChart } from '../ColumnChart';
import { CountBar } from '../CountBar';
import { Picture } from '../Picture';
import { Sheet } from '../Sheet';
import { Skeleton } from '../Skeleton';

interface FeelingSheetProps {
  period: HistoryWindow;
  feeling: FeelingTotals;
  onClose(): void;
}

const MAX_HELPER_COUNT = 5;

function HelperCounts({
  period,
  feeling,
}: Omit<FeelingSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const { data: helpers, isError, refetch } = useHelperCounts(period, feeling);

  if (isError) {
    return (
      <Banner
        tone="error"
        icon={CircleAlert}
        message={t('errors.loadTitle')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!helpers) {
    return <Skeleton rowCount={2} rowHeight={34} />;
  }
  const [topHelper] = helpers;
  if (!topHelper) {
    return (
      <AppText color="textSecondary">{t('history.noHelpersChosen')}</AppText>
    );
  }
  return helpers.slice(0, MAX_HELPER_COUNT).map(helper => (
    <View
      key={getCardKey(helper)}
      accessible
      role="img"
      aria-label={[
        getSpokenLabel(helper),
        t('history.timeCount', { count: helper.entryCount }),
      ].join(', ')}
    >
      <CountBar
        label={getSpokenLabel(helper)}
        leading={<Picture imageId={helper.imageId} size={34} />}
        count={helper.entryCount}
        maxCount={topHelper.entryCount}
      />
    </View>
  ));
}

/** One feeling's spread of sizes and the helpers most chosen for it. */
export function FeelingSheet({
  period,
  feeling,
  onClose,
}: FeelingSheetProps): ReactNode {
  const { t } = useTranslation();
  const sizeLevels = feeling.sizeCounts.length;
  const sizeColumns = feeling.sizeCounts.map((count, index) => {
    const name = t('feelings.sizeOfScale', { size: index + 1, sizeLevels });
    return { name, axisLabel: name, count };
  });
  return (
    <Sheet title={getSpokenLabel(feeling)} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.summary}>
          <Picture imageId={feeling.imageId} size={56} />
          <View style={styles.fill}>
            <AppText variant="label">
              {[
                t('history.timeCount', { count: feeling.entryCount }),
                t('history.lastDays', { dayCount: period.dayCount }),
              ].join(' · ')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('history.averageSize', {
                size: feeling.averageSize.toFixed(1),
                sizeLevels,
              })}
            </AppText>
          </View>
        </View>
        <ColumnChart
          title={t('history.sizeSpread')}
          columns={sizeColumns}
          color="chart"
        />
        <View style={styles.helpers}>
          <AppText role="heading" variant="label">
            {t('history.topHelpers')}
          </AppText>
          <HelperCounts period={period} feeling={feeling} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.md,
  },
  summary: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  fill: { flex: 1, gap: 2 },
  helpers: { gap: 12 },
});
