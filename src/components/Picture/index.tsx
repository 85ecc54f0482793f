import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactNode, useState } from 'react';
import { Image, type StyleProp, View, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, useTheme } from '../../theme';

interface PictureProps {
  imageId: string | null;
  /** The side of the square, in dp. */
  size: number;
  /** When a stock picture gets a light tile. Use `never` on a light background. */
  tile?: 'always' | 'inDarkTheme' | 'never';
  style?: StyleProp<ViewStyle>;
}

const CORNER_RATIO = 0.18;
const TILED_IMAGE_RATIO = 0.78;
const PLACEHOLDER_ICON_RATIO = 0.45;

/** A stock picture or a photo, or a placeholder when there is none or it is missing. */
export const Picture = memo(function PictureContent({
  imageId,
  size,
  tile = 'inDarkTheme',
  style,
}: PictureProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { adapters, media } = useServices();
  const [failedImageId, setFailedImageId] = useState<string | null>(null);

  const source =
    imageId === null || imageId === failedImageId
      ? null
      : media.getSource('image', imageId);
  const frame = {
    width: size,
    height: size,
    borderRadius: size * CORNER_RATIO,
  };

  if (source === null) {
    const Icon = imageId === null ? ImageIcon : ImageOff;
    return (
      <View
        aria-hidden
        testID="picture-placeholder"
        style={[styles.frame, styles.tile, frame, style]}
      >
        <Icon
          color={colors.onTileMuted}
          size={size * PLACEHOLDER_ICON_RATIO}
          strokeWidth={1.6}
        />
      </View>
    );
  }

  const isPhoto = source.kind === 'file';
  const hasTile =
    isPhoto || tile === 'always' || (tile === 'inDarkTheme' && isDark);
  const imageSize = hasTile && !isPhoto ? size * TILED_IMAGE_RATIO : size;
  return (
    <View
      aria-hidden
      style={[styles.frame, hasTile && styles.tile, frame, style]}
    >
      <Image
        testID={`picture-${imageId}`}
        source={
          isPhoto
            ? { uri: adapters.fileStorage.getFileUri(source.path) }
            : source.asset
        }
        resizeMode={isPhoto ? 'cover' : 'contain'}
        resizeMethod="resize"
        fadeDuration={0}
        onError={() => setFailedImageId(imageId)}
        style={{ width: imageSize, height: imageSize }}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  tile: { backgroundColor: colors.tile, overflow: 'hidden' },
}));
