import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { getItemKind, getSizeShadeIndex } from '../../domain/boardDraft';
import { hasChanges } from '../../domain/drafts';
import {
  changeAudio,
  changeLabel,
  changePicture,
  findItemProblem,
  findStockKey,
  type ItemDraft,
} from '../../domain/itemDraft';
import { MAX_LABEL_LENGTH } from '../../domain/limits';
import { useSaveLibraryItem } from '../../hooks/queries/editorQueries';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDraftExit } from '../../hooks/useDraftExit';
import { usePersistDrafts } from '../../hooks/usePersistDrafts';
import {
  closeItemDraft,
  commitItemDraft,
  updateItemValues,
  useDraftStore,
} from '../../store/draftStore';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { getStockLabel } from '../../utils/getStockLabel';
import { AudioField } from '../AudioField';
import { Banner } from '../Banner';
import { Columns } from '../Columns';
import { DurationField } from '../DurationField';
import { EditorFrame } from '../EditorFrame';
import { PictureField } from '../PictureField';
import { Section } from '../Section';
import { TextField } from '../TextField';
import { ItemPreview } from './ItemPreview';
import { LibraryOptions } from './LibraryOptions';

interface ItemFormProps {
  draft: ItemDraft;
  /** Also called after a save. */
  onBack(): void;
}

function setAudio(audioId: string | null): void {
  updateItemValues(values => changeAudio(values, audioId));
}

export function ItemForm({ draft, onBack }: ItemFormProps): ReactNode {
  const { t } = useTranslation();
  const { boardItem, values, initialValues } = draft;
  const boardType = useDraftStore(state => state.board?.values.options.type);
  const sizeLevelIndex = useDraftStore(({ board }) =>
    board && boardItem?.role === 'size'
      ? getSizeShadeIndex(board.values, boardItem.id)
      : null,
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const labelInput = useRef<TextInput>(null);
  const paddingBottom = useBottomInset();
  const persistDrafts = usePersistDrafts();
  const exitEditor = useDraftExit(hasChanges(draft), closeItemDraft);
  const saveMutation = useSaveLibraryItem(savedDraft => {
    finishEditing(savedDraft);
    showToast(t('itemEditor.saved'));
  });

  const kind =
    boardItem && boardType ? getItemKind(boardType, boardItem.role) : 'library';
  const isSize = kind === 'size';
  const problem = findItemProblem(values);
  const problemMessages = {
    empty: t(isSize ? 'itemEditor.emptySize' : 'itemEditor.empty'),
    tooLong: t('errors.tooLong', { maxLength: MAX_LABEL_LENGTH }),
  };
  const detachedClipKey = findStockKey(values.detachedAudioId);

  function finishEditing(savedDraft: ItemDraft): void {
    commitItemDraft(savedDraft);
    exitEditor(onBack);
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (problem) {
      scrollView.current?.scrollTo({ y: 0 });
      labelInput.current?.focus();
    } else if (values.isSavedToLibrary) {
      saveMutation.mutate(draft);
    } else {
      finishEditing(draft);
    }
  }

  function setPicture(imageId: string): void {
    // A photo can arrive after the adult has left this item and opened another.
    if (useDraftStore.getState().item?.initialValues === initialValues) {
      updateItemValues(current =>
        changePicture(current, imageId, getStockLabel),
      );
    }
  }

  return (
    <EditorFrame
      title={t(
        `itemEditor.${draft.isNew ? 'newTitles' : 'editTitles'}.${kind}`,
      )}
      isSaving={saveMutation.isPending}
      onBack={onBack}
      onSave={submitForm}
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Columns
          first={
            <>
              <ItemPreview content={values} sizeLevelIndex={sizeLevelIndex} />
              <TextField
                ref={labelInput}
                label={t('itemEditor.label')}
                placeholder={t('itemEditor.labelPlaceholder')}
                value={values.label}
                characterLimit={MAX_LABEL_LENGTH}
                error={
                  hasSubmitted && problem ? problemMessages[problem] : null
                }
                returnKeyType="done"
                onChangeText={label =>
                  updateItemValues(current =>
                    changeLabel(current, label, getStockLabel),
                  )
                }
              />
              {detachedClipKey !== null && (
                <Banner
                  icon={VolumeX}
                  message={t('itemEditor.clipDetached', {
                    words: getStockLabel(detachedClipKey),
                  })}
                  action={{
                    label: t('itemEditor.keepClip'),
                    onPress: () => setAudio(values.detachedAudioId),
                  }}
                />
              )}
            </>
          }
          second={
            <>
              {!isSize && (
                <Section title={t('itemEditor.picture')}>
                  <PictureField
                    draftKey="item"
                    onBeforeCapture={persistDrafts}
                    onChange={setPicture}
                  />
                </Section>
              )}
              <Section title={t('itemEditor.sound')}>
                <AudioField
                  draftKey="item"
                  audioId={values.audioId}
                  suggestedStockKey={
                    findStockKey(values.imageId) ??
                    findStockKey(initialValues.audioId)
                  }
                  onChange={setAudio}
                />
              </Section>
              {kind === 'step' && (
                <DurationField
                  isOptional
                  label={t('itemEditor.duration')}
                  seconds={values.durationSeconds}
                  onChange={durationSeconds =>
                    updateItemValues(() => ({ durationSeconds }))
                  }
                />
              )}
              {!isSize && (
                <LibraryOptions
                  values={values}
                  isOptional={boardItem !== null}
                />
              )}
            </>
          }
        />
      </ScrollView>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
