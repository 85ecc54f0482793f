import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardSummary } from '../../domain/types';
import { useCopyBoard, useDeleteBoard } from '../../hooks/queries/boardQueries';
import {
  useCurrentProfile,
  useProfiles,
} from '../../hooks/queries/profileQueries';
import { useLayout } from '../../hooks/useLayout';
import { useOpenBoardEditor } from '../../hooks/useOpenBoardEditor';
import { useUnlockedState } from '../../hooks/useUnlockedState';
import { requestConfirmation } from '../../store/confirmationStore';
import { showToast } from '../../store/toastStore';
import { fontScales } from '../../theme';
import { ActionSheet } from '../ActionSheet';
import { CopyTargetSheet } from './CopyTargetSheet';

interface BoardMenuProps {
  /** Null while the menu is closed. */
  board: BoardSummary | null;
  canReorder: boolean;
  onClose(): void;
}

/** A board's edit menu on Home, and the steps that follow from it. */
export function BoardMenu({
  board,
  canReorder,
  onClose,
}: BoardMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort, fontScale } = useLayout();
  const openBoardEditor = useOpenBoardEditor();
  const currentProfileId = useCurrentProfile().id;
  const otherProfiles = useProfiles().filter(
    profile => profile.id !== currentProfileId,
  );
  const { mutate: copyBoard } = useCopyBoard();
  const { mutate: deleteBoard } = useDeleteBoard();
  const [copiedBoardId, setCopiedBoardId] = useUnlockedState<string>();

  function copyToProfiles(
    boardId: string,
    profileIds: readonly string[],
  ): void {
    copyBoard(
      { boardId, profileIds },
      { onSuccess: () => showToast(t('home.copied')) },
    );
  }

  function confirmDeletion({ id, name, type }: BoardSummary): void {
    requestConfirmation({
      icon: Trash,
      title: t('home.deleteTitle', { name }),
      message: t(`home.deleteMessage.${type}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () =>
        deleteBoard(id, { onSuccess: () => showToast(t('home.deleted')) }),
    });
  }

  if (copiedBoardId !== null) {
    return (
      <CopyTargetSheet
        profiles={otherProfiles}
        onCopy={profileIds => copyToProfiles(copiedBoardId, profileIds)}
        onClose={() => setCopiedBoardId(null)}
      />
    );
  }
  if (!board) {
    return null;
  }
  const boardId = board.id;
  return (
    <ActionSheet
      title={board.name}
      // In a short window, two columns show every action without scrolling.
      columnCount={isShort && fontScale <= fontScales.sm ? 2 : 1}
      onClose={onClose}
      actions={[
        {
          title: t('common.edit'),
          icon: Pencil,
          onPress: () => openBoardEditor(boardId),
        },
        {
          title: t('home.duplicate'),
          icon: Copy,
          onPress: () => copyToProfiles(boardId, [currentProfileId]),
        },
        otherProfiles.length > 0 && {
          title: t('home.copyToChildren'),
          icon: Users,
          onPress: () => setCopiedBoardId(boardId),
        },
        {
          title: t('home.share'),
          icon: Share2,
          onPress: () => navigation.navigate('ShareBoard', { boardId }),
        },
        {
          title: t('home.print'),
          icon: Printer,
          onPress: () => navigation.navigate('Print', { boardId }),
        },
        canReorder && {
          title: t('home.reorder'),
          icon: ArrowUpDown,
          onPress: () => navigation.navigate('ReorderBoards'),
        },
        {
          title: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDeletion(board),
        },
      ]}
    />
  );
}
