import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../components/AppBar';
import { Button } from '../components/Button';
import { LibraryEntrySheet } from '../components/LibraryEntrySheet';
import { LibraryGrid } from '../components/LibraryGrid';
import { Screen } from '../components/Screen';
import { isOwnEntry, type LibraryEntry } from '../domain/libraryRows';
import { useDeleteLibraryItem } from '../hooks/queries/libraryQueries';
import { useOpenLibraryItemEditor } from '../hooks/useOpenLibraryItemEditor';
import { requestConfirmation } from '../store/confirmationStore';
import { getSpokenLabel } from '../utils/getSpokenLabel';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const openItemEditor = useOpenLibraryItemEditor();
  const { mutate: deleteItem } = useDeleteLibraryItem();
  const [openEntry, setOpenEntry] = useState<LibraryEntry | null>(null);

  function editEntry(entry: LibraryEntry): void {
    const { label, imageId, audioId, category } = entry;
    setOpenEntry(null);
    openItemEditor(
      isOwnEntry(entry) ? entry : { label, imageId, audioId, category },
    );
  }

  function confirmDeletion(entry: LibraryEntry): void {
    setOpenEntry(null);
    requestConfirmation({
      icon: Trash,
      title: t('library.deleteTitle', { label: getSpokenLabel(entry) }),
      message: t('library.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteItem(entry.id),
    });
  }

  const newItemButton = (
    <Button
      variant="contrast"
      size="compact"
      label={t('library.newItem')}
      icon={Plus}
      onPress={() => openItemEditor({ label: '' })}
    />
  );
  return (
    <Screen
      header={<AppBar title={t('tabs.Library')} actions={newItemButton} />}
    >
      <LibraryGrid
        onPress={setOpenEntry}
        onCreate={label => openItemEditor({ label })}
      />
      {openEntry && (
        <LibraryEntrySheet
          entry={openEntry}
          onEdit={() => editEntry(openEntry)}
          onDelete={() => confirmDeletion(openEntry)}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  );
}
