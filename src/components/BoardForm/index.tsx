import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import {
  type BoardDraft,
  type DraftItem,
  hasSizeLevels,
  type ListRole,
} from '../../domain/boardDraft';
import { hasChanges } from '../../domain/drafts';
import { MAX_BOARD_NAME_LENGTH } from '../../domain/limits';
import type { BoardType } from '../../domain/types';
import { useSaveBoardDraft } from '../../hooks/queries/editorQueries';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDraftExit } from '../../hooks/useDraftExit';
import { useLayout } from '../../hooks/useLayout';
import {
  closeBoardDraft,
  setBoardItems,
  updateBoardOptions,
} from '../../store/draftStore';
import { spacing } from '../../theme';
import { getNameError } from '../../utils/getNameError';
import { DurationField } from '../DurationField';
import { EditorFrame } from '../EditorFrame';
import { SortableList } from '../SortableList';
import { TextField } from '../TextField';
import type { ImageField } from './BoardPicture';
import { BoardPictures } from './BoardPictures';
import { ListFooter } from './ListFooter';
import { ListHeader } from './ListHeader';
import { PictureSheet } from './PictureSheet';
import { RewardList, type RewardMenu } from './RewardList';
import { ScheduleOptions } from './ScheduleOptions';
import { SizeOptions } from './SizeOptions';
import { useItemRowContent } from './useItemRowContent';

interface BoardFormProps {
  draft: BoardDraft;
  onBack(): void;
  onSaved(): void;
}

/** The lists that are reordered by dragging. One shows at a time. */
const LIST_ROLES: Record<BoardType, [ListRole, ...ListRole[]]> = {
  schedule: ['step'],
  waiting: ['choice'],
  feelings: ['feeling', 'helper'],
  scale: ['feeling', 'helper'],
};

export function BoardForm({
  draft,
  onBack,
  onSaved,
}: BoardFormProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const bottomInset = useBottomInset();
  const { values } = draft;
  const { type, name, waitSeconds } = values.options;
  const [role, setRole] = useState(LIST_ROLES[type][0]);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [rewardMenu, setRewardMenu] = useState<RewardMenu | null>(null);
  const [editedImageField, setEditedImageField] = useState<ImageField | null>(
    null,
  );
  const nameInput = useRef<TextInput>(null);
  const list = useRef<FlatList<DraftItem>>(null);
  const getRowContent = useItemRowContent();
  // Stable, so that typing the name does not render every row.
  const reorderItems = useCallback(
    (items: DraftItem[]) => setBoardItems(role, items),
    [role],
  );
  const exitEditor = useDraftExit(hasChanges(draft), closeBoardDraft);
  const saveMutation = useSaveBoardDraft(() => exitEditor(onSaved));
  const nameError = getNameError(name, MAX_BOARD_NAME_LENGTH);

  function submitForm(): void {
    setHasSubmitted(true);
    if (nameError) {
      list.current?.scrollToOffset({ offset: 0 });
      nameInput.current?.focus();
    } else {
      saveMutation.mutate(draft);
    }
  }

  const waitTimeField = type === 'waiting' && (
    <DurationField
      label={t('boardEditor.waitTime')}
      seconds={waitSeconds}
      onChange={seconds => updateBoardOptions({ waitSeconds: seconds })}
    />
  );
  // A change of `isWide` remounts these fields, so they must hold no state.
  const optionFields = (
    <>
      {type === 'schedule' && (
        <>
          <ScheduleOptions values={values} />
          <RewardList
            values={values}
            openMenu={rewardMenu}
            onMenuChange={setRewardMenu}
          />
        </>
      )}
      {hasSizeLevels(values.options) && <SizeOptions values={values} />}
      <BoardPictures values={values} onEdit={setEditedImageField} />
    </>
  );

  return (
    <EditorFrame
      title={t('boardEditor.title')}
      isSaving={saveMutation.isPending}
      onBack={onBack}
      onSave={submitForm}
    >
      <View style={styles.columns}>
        <SortableList
          ref={list}
          items={values.items[role]}
          getRowContent={getRowContent}
          onReorder={reorderItems}
          bottomInset={bottomInset}
          header={
            <View style={styles.header}>
              <TextField
                ref={nameInput}
                label={t('common.name')}
                value={name}
                characterLimit={MAX_BOARD_NAME_LENGTH}
                error={hasSubmitted ? nameError : null}
                returnKeyType="done"
                onChangeText={text => updateBoardOptions({ name: text })}
              />
              {!isWide && waitTimeField}
              <ListHeader
                values={values}
                roles={LIST_ROLES[type]}
                role={role}
                onRoleChange={setRole}
              />
            </View>
          }
          footer={
            <View style={styles.footer}>
              <ListFooter values={values} role={role} />
              {!isWide && optionFields}
            </View>
          }
        />
        {isWide && (
          <View style={styles.column}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.options,
                { paddingBottom: bottomInset },
              ]}
            >
              {waitTimeField}
              {optionFields}
            </ScrollView>
          </View>
        )}
      </View>
      {editedImageField && (
        <PictureSheet
          values={values}
          field={editedImageField}
          onClose={() => setEditedImageField(null)}
        />
      )}
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  options: {
    gap: spacing.lg,
    padding: spacing.md,
    paddingLeft: spacing.sm,
    paddingTop: spacing.xs,
  },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.lg },
});
