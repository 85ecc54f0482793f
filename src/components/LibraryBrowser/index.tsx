import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LibraryEntry } from '../../domain/libraryRows';
import type { ItemCategory } from '../../domain/types';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLayout } from '../../hooks/useLayout';
import { showToast } from '../../store/toastStore';
import { maxWidths, spacing } from '../../theme';
import { AppBar } from '../AppBar';
import { Button } from '../Button';
import { LibraryGrid } from '../LibraryGrid';
import { Screen } from '../Screen';

interface LibraryBrowserProps {
  title: string;
  initialCategory?: ItemCategory;
  maxSelectionCount: number;
  /** In the order in which the entries were selected. */
  selection: readonly LibraryEntry[];
  onSelectionChange(selection: readonly LibraryEntry[]): void;
  onAdd(): void;
  /** Called only while `selection` is shorter than `maxSelectionCount`. */
  onCreate(label: string): void;
  onBack(): void;
}

/** A `Screen` that picks several library items at once. */
export function LibraryBrowser({
  title,
  initialCategory,
  maxSelectionCount,
  selection,
  onSelectionChange,
  onAdd,
  onCreate,
  onBack,
}: LibraryBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { isMainButtonInHeader } = useLayout();
  const paddingBottom = useBottomInset();
  const selectedIds = selection.map(entry => entry.id);

  function runIfBelowLimit(action: () => void): void {
    if (selection.length < maxSelectionCount) {
      action();
    } else {
      showToast(
        t('library.selectionFull', { count: maxSelectionCount }),
        'info',
      );
    }
  }

  function toggleEntry(entry: LibraryEntry): void {
    if (selectedIds.includes(entry.id)) {
      onSelectionChange(selection.filter(({ id }) => id !== entry.id));
    } else {
      runIfBelowLimit(() => onSelectionChange([...selection, entry]));
    }
  }

  const addButton = selection.length > 0 && (
    <Button
      label={t('library.add', { count: selection.length })}
      icon={Plus}
      size={isMainButtonInHeader ? 'compact' : 'regular'}
      onPress={onAdd}
    />
  );
  return (
    <Screen
      header={
        <AppBar
          title={title}
          onBack={onBack}
          actions={isMainButtonInHeader && addButton}
        />
      }
    >
      <View style={styles.browser}>
        {addButton && !isMainButtonInHeader && (
          <View style={[styles.footer, { paddingBottom }]}>{addButton}</View>
        )}
        <LibraryGrid
          initialFilter={initialCategory}
          selectedIds={selectedIds}
          onPress={toggleEntry}
          onCreate={label => runIfBelowLimit(() => onCreate(label))}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // "Add" is drawn last but comes first, so that a keyboard reaches it without passing every card.
  browser: { flex: 1, flexDirection: 'column-reverse' },
  footer: {
    alignSelf: 'center',
    maxWidth: maxWidths.column,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    width: '100%',
  },
});
