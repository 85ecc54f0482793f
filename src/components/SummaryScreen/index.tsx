import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHeaderCompensation } from '../../hooks/useHeaderCompensation';
import { useLayout } from '../../hooks/useLayout';
import { CARD_GAP, spacing } from '../../theme';
import { Screen } from '../Screen';

interface SummaryScreenProps<Item> {
  header: ReactNode;
  /** Must hold no state, like `actions`: a change of the column count remounts both. */
  summary: ReactNode;
  /** Stays visible. */
  actions: ReactNode;
  listHeader: ReactNode;
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
}

/** A summary, its actions and a list. A wide window shows the list in a second column. */
export function SummaryScreen<Item>({
  header,
  summary,
  actions,
  listHeader,
  items,
  renderItem,
}: SummaryScreenProps<Item>): ReactNode {
  const { isWide } = useLayout();
  const bottomPadding = { paddingBottom: useBottomInset() };
  const list = useRef<FlatList<Item>>(null);
  const { onScroll, onHeaderLayout } = useHeaderCompensation(offset =>
    list.current?.scrollToOffset({ offset, animated: false }),
  );

  return (
    <Screen header={header} footer={!isWide && actions}>
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.column}>
            <ScrollView
              tabIndex={0}
              style={styles.summary}
              contentContainerStyle={[styles.stack, styles.firstColumnContent]}
            >
              {summary}
            </ScrollView>
            {/* Scrolls only when a long error message exceeds the column's height. */}
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.actions}
              contentContainerStyle={[
                styles.firstColumnContent,
                styles.actionsContent,
                bottomPadding,
              ]}
            >
              {actions}
            </ScrollView>
          </View>
        )}
        <View style={styles.column}>
          <FlatList
            ref={list}
            tabIndex={0}
            data={items}
            initialNumToRender={8}
            onScroll={onScroll}
            contentContainerStyle={[
              styles.list,
              isWide && [styles.secondColumnContent, bottomPadding],
            ]}
            ListHeaderComponent={
              <View
                onLayout={onHeaderLayout}
                style={[styles.stack, styles.listHeader]}
              >
                {!isWide && summary}
                {listHeader}
              </View>
            }
            renderItem={({ item, index }) => (
              <View style={styles.cell}>{renderItem(item, index)}</View>
            )}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  stack: { gap: spacing.md },
  summary: { flexGrow: 0 },
  firstColumnContent: {
    paddingBottom: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg / 2,
    paddingTop: spacing.xs,
  },
  secondColumnContent: { paddingLeft: spacing.lg / 2 },
  actions: { flexGrow: 0, flexShrink: 0, maxHeight: '100%' },
  actionsContent: { gap: spacing.sm, paddingTop: spacing.sm },
  list: {
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    paddingTop: spacing.xs,
  },
  listHeader: { paddingBottom: spacing.sm },
  cell: { paddingBottom: CARD_GAP },
});
