import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LibraryFilter } from '../../domain/libraryRows';
import { ITEM_CATEGORIES } from '../../domain/types';
import { useLayout } from '../../hooks/useLayout';
import { i18n } from '../../i18n';
import { spacing } from '../../theme';
import { Chip } from '../Chip';

interface CategoryFilterProps {
  filter: LibraryFilter;
  hasOwnFilter: boolean;
  onChange(filter: LibraryFilter): void;
}

export function getFilterName(filter: LibraryFilter): string {
  return filter === 'all' || filter === 'own'
    ? i18n.t(`library.filters.${filter}`)
    : i18n.t(`categories.${filter}`);
}

export const CategoryFilter = memo(function CategoryFilterContent({
  filter,
  hasOwnFilter,
  onChange,
}: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const { isLarge } = useLayout();
  const scrollView = useRef<ScrollView>(null);
  const initialFilter = useRef(filter);
  const filters: LibraryFilter[] = [
    'all',
    ...(hasOwnFilter ? (['own'] as const) : []),
    ...ITEM_CATEGORIES,
  ];

  function revealChip(x: number): void {
    scrollView.current?.scrollTo({ x: x - spacing.xxl, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      // A mouse cannot scroll sideways, so the chips wrap where there is room.
      horizontal={!isLarge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View
        role="radiogroup"
        aria-label={t('library.category')}
        style={[styles.chips, isLarge && styles.wrapped]}
      >
        {filters.map(option => (
          <View
            key={option}
            onLayout={
              option === initialFilter.current
                ? event => revealChip(event.nativeEvent.layout.x)
                : undefined
            }
          >
            <Chip
              label={getFilterName(option)}
              isSelected={option === filter}
              onPress={() => onChange(option)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  wrapped: { flexWrap: 'wrap' },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
