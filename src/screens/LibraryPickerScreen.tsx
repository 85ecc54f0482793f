import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClosedEditor } from '../components/ClosedEditor';
import { LibraryBrowser } from '../components/LibraryBrowser';
import { getRemainingItemCount } from '../domain/boardDraft';
import { ROLE_CATEGORIES } from '../domain/itemDraft';
import { useOpenBoardItemEditor } from '../hooks/useOpenBoardItemEditor';
import type { RootScreenProps } from '../navigation/routes';
import { addBoardItems, useDraftStore } from '../store/draftStore';

/** Adds copies of library items to the board draft. */
export function LibraryPickerScreen({
  navigation,
  route,
}: RootScreenProps<'LibraryPicker'>): ReactNode {
  const { t } = useTranslation();
  const { role, selection = [] } = route.params;
  const draft = useDraftStore(state => state.board);
  const openItemEditor = useOpenBoardItemEditor();

  function addSelection(leaveScreen: () => void): void {
    // After a double tap, the first one has already left the screen.
    if (navigation.isFocused()) {
      leaveScreen();
      addBoardItems(role, selection);
    }
  }

  if (!draft) {
    return <ClosedEditor />;
  }
  return (
    <LibraryBrowser
      title={t('boardEditor.pickerTitle')}
      initialCategory={role === 'step' ? undefined : ROLE_CATEGORIES[role]}
      maxSelectionCount={getRemainingItemCount(draft.values, role)}
      selection={selection}
      onSelectionChange={entries =>
        navigation.setParams({ selection: entries })
      }
      onAdd={() => addSelection(navigation.goBack)}
      onCreate={label => addSelection(() => openItemEditor({ role, label }))}
      onBack={navigation.goBack}
    />
  );
}
