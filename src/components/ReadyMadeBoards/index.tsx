import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { getReadyMadeBoards } from '../../assets/readyMadeBoards';
import { type BoardTemplate, getThumbnailId } from '../../domain/boardTemplate';
import { useAddReadyMadeBoard } from '../../hooks/queries/editorQueries';
import { useLayout } from '../../hooks/useLayout';
import { useTapGuard } from '../../hooks/useTapGuard';
import {
  CARD_GAP,
  createThemedStyles,
  getCardStyle,
  getRowShare,
  spacing,
} from '../../theme';
import { AppText } from '../AppText';
import { BoardThumbnail } from '../BoardThumbnail';
import { Grid } from '../Grid';
import { Touchable } from '../Touchable';
import { TemplatePreview } from './TemplatePreview';

const MIN_TILE_WIDTH = 104;
const MIN_WIDE_TILE_WIDTH = 150;

/** A grid of the ready-made boards, each of which is previewed before it is added. */
export function ReadyMadeBoards({
  onAdded,
}: {
  onAdded(boardId: string): void;
}): ReactNode {
  const styles = useStyles();
  const { contentWidth, fontScale, isWide } = useLayout();
  const templates = useMemo(getReadyMadeBoards, []);
  const [previewedTemplate, setPreviewedTemplate] =
    useState<BoardTemplate | null>(null);
  const addMutation = useAddReadyMadeBoard();
  const guardTap = useTapGuard();
  const minTileWidth = Math.max(
    MIN_TILE_WIDTH * fontScale,
    isWide ? MIN_WIDE_TILE_WIDTH : 0,
  );
  const columnCount = Math.max(1, Math.floor(contentWidth / minTileWidth));
  const isList = columnCount === 1;

  return (
    <View>
      <Grid columnCount={columnCount}>
        {templates.map(template => (
          <Touchable
            key={template.key}
            role="button"
            label={template.options.name}
            onPress={() => setPreviewedTemplate(template)}
            style={[styles.tile, isList && styles.listTile]}
          >
            <BoardThumbnail
              type={template.options.type}
              imageId={getThumbnailId(template)}
              pictureSize={isWide ? 64 : 48}
              style={styles.thumbnail}
            />
            <View style={isList ? styles.listName : styles.name}>
              <AppText
                variant="captionStrong"
                align={isList ? undefined : 'center'}
              >
                {template.options.name}
              </AppText>
            </View>
          </Touchable>
        ))}
      </Grid>
      {previewedTemplate && (
        <TemplatePreview
          template={previewedTemplate}
          isBusy={addMutation.isPending}
          onUse={() =>
            guardTap(() =>
              addMutation.mutate(previewedTemplate, { onSuccess: onAdded }),
            )
          }
          onClose={() => setPreviewedTemplate(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { ...getCardStyle(colors), flexGrow: 1, padding: spacing.xs },
  listTile: { flexDirection: 'row', gap: CARD_GAP },
  thumbnail: { padding: 12 },
  listName: { ...getRowShare(1), justifyContent: 'center' },
  name: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.xs,
    paddingTop: spacing.sm,
  },
}));
