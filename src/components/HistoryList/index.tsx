import { type ReactNode, useMemo, useRef } from 'react';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';
import type { DayGroup } from '../../domain/feelingPeriods';
import type { FeelingEntry } from '../../domain/types';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHeaderCompensation } from '../../hooks/useHeaderCompensation';
import { useEntryDeletion } from '../../hooks/useHistoryDeletion';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { CARD_GAP, spacing } from '../../theme';
import { formatDay } from '../../utils/formatHistory';
import { Section } from '../Section';
import { EntryRow } from './EntryRow';

interface HistoryListProps {
  days: readonly DayGroup[];
  todayStart: number;
  /**
   * Shown above the entries, or beside them in a wide window. It is remounted
   * when it moves, so its state belongs to the caller.
   */
  summary: ReactNode;
  onEndReached(): void;
}

/** The entries under a heading for each day. */
export function HistoryList({
  days,
  todayStart,
  summary,
  onEndReached,
}: HistoryListProps): ReactNode {
  const { isWide } = useLayout();
  const uses24HourClock = useServices().adapters.device.uses24HourClock();
  const deleteEntry = useEntryDeletion();
  const contentStyle = [styles.content, { paddingBottom: useBottomInset() }];
  const list = useRef<SectionList<FeelingEntry, { dayStart: number }>>(null);
  const { onScroll, onHeaderLayout } = useHeaderCompensation(y =>
    list.current?.getScrollResponder()?.scrollTo({ y, animated: false }),
  );
  const sections = useMemo(
    () =>
      days.map(({ dayStart, entries }) => ({
        key: String(dayStart),
        dayStart,
        data: entries,
      })),
    [days],
  );

  return (
    <View style={styles.columns}>
      {isWide && (
        <ScrollView
          style={styles.fill}
          contentContainerStyle={[contentStyle, styles.summary]}
        >
          {summary}
        </ScrollView>
      )}
      <SectionList
        ref={list}
        testID="history-list"
        sections={sections}
        ListHeaderComponent={
          <View onLayout={onHeaderLayout}>
            {!isWide && <View style={styles.summary}>{summary}</View>}
          </View>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.dayHeading}>
            <Section title={formatDay(section.dayStart, todayStart)} />
          </View>
        )}
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            uses24HourClock={uses24HourClock}
            onDelete={deleteEntry}
          />
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
        windowSize={5}
        onScroll={onScroll}
        onEndReached={onEndReached}
        style={styles.fill}
        contentContainerStyle={contentStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  summary: { gap: CARD_GAP, marginBottom: spacing.sm },
  dayHeading: { paddingVertical: spacing.sm },
});
