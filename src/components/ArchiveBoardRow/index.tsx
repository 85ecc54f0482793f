import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { BoardPreview } from '../../domain/archive/summary';
import { useServices } from '../../hooks/useServices';
import { CARD_GAP, radii, spacing } from '../../theme';
import { getProfileName } from '../../utils/getProfileName';
import { AppText } from '../AppText';
import { BoardThumbnail } from '../BoardThumbnail';
import { Card } from '../Card';

interface ArchiveBoardRowProps {
  board: BoardPreview;
  /** The extracted file of a thumbnail that is a photo and is not imported yet. */
  photoPath?: string;
  isProfileVisible: boolean;
}

export function ArchiveBoardRow({
  board,
  photoPath,
  isProfileVisible,
}: ArchiveBoardRowProps): ReactNode {
  const { t } = useTranslation();
  const { fileStorage } = useServices().adapters;
  const { name, type, itemCount, profileName, thumbnailId } = board;
  const details = [
    ...(isProfileVisible && profileName !== null
      ? [getProfileName({ name: profileName })]
      : []),
    t(`boardTypes.${type}`),
    t('share.counts.cards', { count: itemCount }),
  ];
  return (
    <Card style={styles.card}>
      {photoPath === undefined ? (
        <BoardThumbnail
          type={type}
          imageId={thumbnailId}
          pictureSize={44}
          style={styles.thumbnail}
        />
      ) : (
        <Image
          aria-hidden
          source={{ uri: fileStorage.getFileUri(photoPath) }}
          resizeMethod="resize"
          style={styles.thumbnail}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: CARD_GAP,
    padding: spacing.sm,
  },
  thumbnail: { borderRadius: radii.md, height: 60, width: 60 },
  texts: { flex: 1, gap: 2 },
});
