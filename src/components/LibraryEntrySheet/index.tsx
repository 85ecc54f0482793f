import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOwnEntry, type LibraryEntry } from '../../domain/libraryRows';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { getRowShare, spacing } from '../../theme';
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
  const { isShort } = useLayout();
  useEffect(() => audio.stopClips, [audio]);

  return (
    <Sheet title={getSpokenLabel(entry)} onClose={onClose}>
      <View style={isShort && styles.row}>
        <Picture
          imageId={entry.imageId}
          size={isShort ? 104 : 160}
          tile="always"
          style={isShort ? styles.leadingPicture : styles.picture}
        />
        <View style={isShort && styles.column}>
          {entry.audioId !== null && (
            <ListRow
              icon={Volume2}
              title={t('library.play')}
              onPress={() => audio.playClips([entry.audioId])}
            />
          )}
          {isOwnEntry(entry) ? (
            <>
              <ListRow
                icon={Pencil}
                title={t('common.edit')}
                onPress={onEdit}
              />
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
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: getRowShare(1),
  leadingPicture: { marginLeft: spacing.md, marginTop: spacing.sm },
  picture: { alignSelf: 'center', marginBottom: spacing.sm },
});
