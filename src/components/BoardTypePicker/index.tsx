import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BOARD_TYPES, type BoardType } from '../../domain/types';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, getCardStyle, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { BoardThumbnail } from '../BoardThumbnail';
import { Grid } from '../Grid';
import { Touchable } from '../Touchable';

interface BoardTypePickerProps {
  selectedType: BoardType | null;
  onSelect(type: BoardType): void;
}

const MIN_TILE_WIDTH = 140;

export function BoardTypePicker({
  selectedType,
  onSelect,
}: BoardTypePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentWidth, fontScale, isLarge } = useLayout();
  const columnCount =
    [4, 2].find(count => contentWidth / count >= MIN_TILE_WIDTH * fontScale) ??
    1;
  const pictureSize = isLarge ? 72 : 44;
  return (
    <View role="radiogroup" aria-label={t('newBoard.ownTitle')}>
      <Grid columnCount={columnCount}>
        {BOARD_TYPES.map(type => (
          <Touchable
            key={type}
            role="radio"
            label={t(`boardTypes.${type}`)}
            detail={t(`newBoard.purposes.${type}`)}
            aria-checked={type === selectedType}
            onPress={() => onSelect(type)}
            style={[styles.tile, type === selectedType && styles.selected]}
          >
            <BoardThumbnail
              type={type}
              imageId={null}
              pictureSize={pictureSize}
              style={styles.thumbnail}
            />
            <View style={styles.texts}>
              <AppText variant="label">{t(`boardTypes.${type}`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`newBoard.purposes.${type}`)}
              </AppText>
            </View>
            {type === selectedType && <Badge icon={Check} />}
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { ...getCardStyle(colors), flexGrow: 1, padding: spacing.xs },
  selected: {
    borderColor: colors.contrast,
    boxShadow: `0px 0px 0px 2px ${colors.contrast}`,
  },
  thumbnail: { paddingVertical: spacing.sm },
  texts: { gap: 2, padding: spacing.sm },
}));
