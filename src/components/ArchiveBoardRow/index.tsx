import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { BoardPreview } from '../../domain/archive/summary';
import { useServices } from '../../hooks/useServices';
import { CARD_GAP, radii, spacing } from '../../theme';
import { getProfileName } from '../../utils/getProfileName';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SquareThumbnail } from '../SquareThumbnail';

interface ArchiveBoardRowProps {
  board: BoardPreview;
  /** The extracted file of a thumbnail that is a photo and is not imported yet. */
  photoPath?: string;
  isProfileVisible: boolean;
}

const THUMBNAIL_SIZE = 60;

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
        <SquareThumbnail
          type={type}
          imageId={thumbnailId}
          size={THUMBNAIL_SIZE}
        />
      ) : (
        <Image
          aria-hidden
          source={{ uri: fileStorage.getFileUri(photoPath) }}
          resizeMethod="resize"
          style={styles.photo}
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
  photo: {
    borderRadius: radii.md,
    height: THUMBNAIL_SIZE,
    width: THUMBNAIL_SIZE,
  },
  texts: { flex: 1, gap: 2 },
});
