import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardValues } from '../../domain/boardDraft';
import { useLayout } from '../../hooks/useLayout';
import { usePersistDrafts } from '../../hooks/usePersistDrafts';
import { updateBoardOptions, useDraftStore } from '../../store/draftStore';
import { CARD_GAP, spacing } from '../../theme';
import { Button } from '../Button';
import { PictureField } from '../PictureField';
import { Sheet } from '../Sheet';
import { BoardPicture, type ImageField } from './BoardPicture';

interface PictureSheetProps {
  values: BoardValues;
  field: ImageField;
  onClose(): void;
}

/** Changes one of the board's own pictures. */
export function PictureSheet({
  values,
  field,
  onClose,
}: PictureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const persistDrafts = usePersistDrafts();
  const boardId = useDraftStore(state => state.board?.boardId);

  function setPicture(imageId: string | null): void {
    // A photo can arrive after the adult has left this board and opened another.
    if (useDraftStore.getState().board?.boardId === boardId) {
      updateBoardOptions({ [field]: imageId });
    }
    onClose();
  }

  return (
    <Sheet title={t(`boardEditor.${field}`)} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.preview}>
          <BoardPicture
            values={values}
            field={field}
            size={isShort ? 88 : 120}
          />
        </View>
        <PictureField
          draftKey="board"
          onBeforeCapture={persistDrafts}
          onChange={setPicture}
        />
        {values.options[field] !== null && (
          <Button
            variant="plain"
            size="compact"
            icon={Undo2}
            label={t('boardEditor.useStandardPicture')}
            onPress={() => setPicture(null)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: CARD_GAP,
    paddingBottom: spacing.sm,
    paddingHorizontal: CARD_GAP,
  },
  preview: { alignSelf: 'center' },
});
