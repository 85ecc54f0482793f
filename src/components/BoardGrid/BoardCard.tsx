import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardSummary } from '../../domain/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { BoardThumbnail } from '../BoardThumbnail';
import { BoardTypeIcon } from '../BoardTypeIcon';
import { Deferred } from '../Deferred';
import { IconButton } from '../IconButton';
import { BoardButton } from './BoardButton';

export interface BoardCardActions {
  onOpen(board: BoardSummary): void;
  onEdit(board: BoardSummary): void;
  onShowMenu(board: BoardSummary): void;
}

interface BoardCardProps extends BoardCardActions {
  board: BoardSummary;
  width: number;
  tileHeight: number;
  isLocked: boolean;
}

const PICTURE_RATIO = 0.68;

export const BoardCard = memo(function BoardCardContent({
  board,
  width,
  tileHeight,
  isLocked,
  onOpen,
  onEdit,
  onShowMenu,
}: BoardCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={{ width }}>
      <BoardButton
        board={board}
        onOpen={() => onOpen(board)}
        onEdit={() => onEdit(board)}
      >
        <BoardThumbnail
          type={board.type}
          imageId={board.thumbnailId}
          pictureSize={Math.round(tileHeight * PICTURE_RATIO)}
          style={{ height: tileHeight }}
        />
        <Deferred>
          <BoardTypeIcon type={board.type} style={styles.typeIcon} />
        </Deferred>
        <AppText variant="label" numberOfLines={3} style={styles.name}>
          {board.name}
        </AppText>
      </BoardButton>
      {!isLocked && (
        <Deferred>
          <IconButton
            variant="plain"
            color="onTile"
            label={t('common.optionsFor', { name: board.name })}
            icon={Ellipsis}
            onPress={() => onShowMenu(board)}
            style={styles.menuButton}
          />
        </Deferred>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  typeIcon: { left: 10, position: 'absolute', top: 10 },
  name: {
    paddingBottom: 1,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  menuButton: { position: 'absolute', right: 2, top: 2 },
});
