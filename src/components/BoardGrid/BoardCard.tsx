import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BoardSummary } from '../../domain/types';
import { createThemedStyles, getCardStyle, spacing } from '../../theme';
import { getBoardStatus } from '../../utils/getBoardStatus';
import { AppText } from '../AppText';
import { BoardThumbnail } from '../BoardThumbnail';
import { BoardTypeIcon } from '../BoardTypeIcon';
import { IconButton } from '../IconButton';
import { TimerStatus } from '../TimerStatus';
import { Touchable } from '../Touchable';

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
  const styles = useStyles();
  const status = getBoardStatus(board);

  return (
    <View style={{ width }}>
      <Touchable
        role="button"
        label={board.name}
        accessibilityHint={status}
        accessibilityActions={[{ name: 'edit', label: t('common.edit') }]}
        onAccessibilityAction={() => onEdit(board)}
        onPress={() => onOpen(board)}
        onLongPress={() => onEdit(board)}
        style={styles.card}
      >
        <BoardThumbnail
          type={board.type}
          imageId={board.thumbnailId}
          pictureSize={Math.round(tileHeight * PICTURE_RATIO)}
          style={{ height: tileHeight }}
        />
        <BoardTypeIcon type={board.type} style={styles.typeIcon} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={3}>
            {board.name}
          </AppText>
          <TimerStatus boardId={board.id} idleText={status} />
        </View>
      </Touchable>
      {!isLocked && (
        <IconButton
          variant="plain"
          color="onTile"
          label={t('common.optionsFor', { name: board.name })}
          icon={Ellipsis}
          onPress={() => onShowMenu(board)}
          style={styles.menuButton}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: { ...getCardStyle(colors), flexGrow: 1, padding: 5 },
  typeIcon: { left: 10, position: 'absolute', top: 10 },
  texts: {
    gap: 1,
    paddingBottom: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  menuButton: { position: 'absolute', right: 2, top: 2 },
}));
