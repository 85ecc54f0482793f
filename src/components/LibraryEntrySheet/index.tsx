import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOwnEntry, type LibraryEntry } from '../../domain/libraryRows';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { ListRow } from '../ListRow';
import { Picture } from '../Picture';
import { Sheet } from '../Sheet';

interface LibraryEntrySheetProps {
  entry: LibraryEntry;
  /** Edits an own item, or starts an own item from a stock one. */
  onEdit(): void;
  onDelete(): void;
  onClose(): void;
}

export function LibraryEntrySheet({
  entry,
  onEdit,
  onDelete,
  onClose,
}: LibraryEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { audio } = useServices();
  useEffect(() => audio.stopClips, [audio]);

  return (
    <Sheet title={getSpokenLabel(entry)} onClose={onClose}>
      <Picture
        imageId={entry.imageId}
        size={160}
        tile="always"
        style={styles.picture}
      />
      {entry.audioId !== null && (
        <ListRow
          icon={Volume2}
          title={t('library.play')}
          onPress={() => audio.playClips([entry.audioId])}
        />
      )}
      {isOwnEntry(entry) ? (
        <>
          <ListRow icon={Pencil} title={t('common.edit')} onPress={onEdit} />
          <ListRow
            isDestructive
            icon={Trash}
            title={t('common.delete')}
            onPress={onDelete}
          />
        </>
      ) : (
        <ListRow
          icon={CopyPlus}
          title={t('library.customize')}
          description={t('library.customizeDescription')}
          onPress={onEdit}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', marginBottom: spacing.sm },
});
