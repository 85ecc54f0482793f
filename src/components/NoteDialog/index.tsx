import { useIsFocused } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { countCharacters } from '../../domain/text';
import type { FeelingEntry } from '../../domain/types';
import { useSaveNote } from '../../hooks/queries/historyQueries';
import { useCurrentProfile } from '../../hooks/queries/profileQueries';
import { useLayout } from '../../hooks/useLayout';
import { closeNoteDraft, useNoteDraftStore } from '../../store/noteDraftStore';
import { CARD_GAP, getRowShare, spacing } from '../../theme';
import { confirmDiscard } from '../../utils/confirmDiscard';
import { formatEntryTitle } from '../../utils/formatHistory';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';

function requestClose(): void {
  const { entry, text } = useNoteDraftStore.getState();
  if (text.trim() === entry?.note.trim()) {
    closeNoteDraft();
  } else {
    confirmDiscard(closeNoteDraft);
  }
}

function NoteForm({ entry }: { entry: FeelingEntry }): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const text = useNoteDraftStore(draft => draft.text);
  const { mutate: saveNote, error, isPending } = useSaveNote(entry.id);
  const isTooLong = countCharacters(text.trim()) > MAX_NOTE_LENGTH;
  const saveError = error && getErrorMessage(error);
  const buttonSize = isShort ? 'compact' : 'regular';
  const cancelButton = (
    <Button
      variant="outlined"
      size={buttonSize}
      label={t('common.cancel')}
      onPress={requestClose}
    />
  );
  const saveButton = (
    <Button
      size={buttonSize}
      label={t('common.save')}
      isDisabled={isTooLong}
      isBusy={isPending}
      onPress={() => saveNote(text, { onSuccess: closeNoteDraft })}
    />
  );
  // A short window has no height for buttons between the field and the keyboard.
  return (
    <View style={isShort ? styles.row : styles.stack}>
      <View style={isShort && styles.rowField}>
        <TextField
          autoFocus
          multiline
          label={t('history.note.label')}
          placeholder={t('history.note.placeholder')}
          value={text}
          characterLimit={MAX_NOTE_LENGTH}
          error={
            isTooLong
              ? t('errors.tooLong', { maxLength: MAX_NOTE_LENGTH })
              : saveError
          }
          onChangeText={newText =>
            useNoteDraftStore.setState({ text: newText })
          }
        />
      </View>
      {isShort ? (
        <View style={styles.buttonColumn}>
          {cancelButton}
          {saveButton}
        </View>
      ) : (
        <ButtonRow>
          {cancelButton}
          {saveButton}
        </ButtonRow>
      )}
    </View>
  );
}

/** Edits the note that `openNoteDraft` opened. After a lock it returns with the typed text. */
export function NoteDialog(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const profileId = useCurrentProfile().id;
  const entry = useNoteDraftStore(draft => draft.entry);

  if (!isFocused || entry?.profileId !== profileId) {
    return null;
  }
  return (
    <Dialog
      icon={NotebookPen}
      title={t(entry.note === '' ? 'history.note.add' : 'history.note.edit')}
      message={formatEntryTitle(entry)}
      onClose={requestClose}
    >
      <NoteForm entry={entry} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  rowField: getRowShare(1),
  buttonColumn: { gap: CARD_GAP },
});
