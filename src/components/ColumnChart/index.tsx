import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import {
  createThemedStyles,
  fontScales,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { CountBar } from '../CountBar';

interface ChartColumn {
  /** The full name, for the text alternative. */
  name: string;
  /** The short text under the column. */
  axisLabel: string;
  count: number;
}

interface ColumnChartProps {
  title: string;
  columns: readonly ChartColumn[];
  color: 'chart' | 'chartAlternate';
}

const BAR_HEIGHTS = { regular: 52, tall: 84 };
const EMPTY_BAR_HEIGHT = 3;
const COUNT_HEIGHT = 22;
const AXIS_TEXT_WIDTH = 76;
/** With more columns, only every seventh is labelled and only the highest shows its count. */
const MAX_LABELLED_COLUMN_COUNT = 7;

export function ColumnChart({
  title,
  columns,
  color,
}: ColumnChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale, isLarge } = useLayout();
  // Larger text does not fit under columns, so the chart becomes rows.
  const hasRows = fontScale > fontScales.sm;
  const barHeight = BAR_HEIGHTS[isLarge ? 'tall' : 'regular'];
  const counts = columns.map(column => column.count);
  const maxCount = Math.max(1, ...counts);
  const isDense = columns.length > MAX_LABELLED_COLUMN_COUNT;
  const rows = isDense ? columns.filter(({ count }) => count > 0) : columns;
  const values = columns
    .map(({ name, count }) =>
      t('history.chartValue', { label: name, value: count }),
    )
    .join(', ');

  function renderColumn(
    { name, axisLabel, count }: ChartColumn,
    index: number,
  ): ReactNode {
    const hasCount = !isDense || index === counts.lastIndexOf(maxCount);
    const hasLabel =
      !isDense ||
      (columns.length - 1 - index) % MAX_LABELLED_COLUMN_COUNT === 0;
    const bar = {
      height: Math.max(EMPTY_BAR_HEIGHT, (barHeight * count) / maxCount),
      backgroundColor: colors[count === 0 ? 'track' : color],
    };
    return (
      <View key={name} style={styles.column}>
        <View style={[styles.plot, { height: barHeight + COUNT_HEIGHT }]}>
          {hasCount && (
            <AppText variant="captionStrong" align="center" style={styles.text}>
              {count}
            </AppText>
          )}
          <View style={[styles.bar, bar]} />
        </View>
        {hasLabel && (
          <AppText
            variant="tiny"
            color="textSecondary"
            align="center"
            style={styles.text}
          >
            {axisLabel}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View style={styles.stack}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('history.chartLabel', { title, values })}
        style={
          hasRows
            ? styles.stack
            : [styles.columns, isDense && styles.denseColumns]
        }
      >
        {hasRows
          ? rows.map(({ name, count }) => (
              <CountBar
                key={name}
                label={name}
                count={count}
                maxCount={maxCount}
              />
            ))
          : columns.map(renderColumn)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  stack: { gap: spacing.sm },
  columns: { flexDirection: 'row' },
  denseColumns: { paddingHorizontal: spacing.md },
  column: { alignItems: 'center', flex: 1, gap: spacing.xs, minWidth: 0 },
  plot: {
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    justifyContent: 'flex-end',
  },
  bar: {
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    maxWidth: 44,
    width: '68%',
  },
  // Wider than a narrow column, so that the text overflows instead of wrapping.
  text: { maxWidth: AXIS_TEXT_WIDTH, width: AXIS_TEXT_WIDTH },
}));
