import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Shapes from 'lucide-react-native/icons/shapes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImageOrigin } from '../../adapters/imagePicker';
import type { DraftKey } from '../../domain/drafts';
import { getStockImageId } from '../../domain/stockIds';
import { CAPTURE_MUTATION_KEY } from '../../hooks/queries/queryKeys';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import {
  createThemedStyles,
  getRowShare,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { PermissionBanner } from '../PermissionBanner';
import { StockPicker } from '../StockPicker';
import { Touchable } from '../Touchable';

interface PictureFieldProps {
  /** The draft that retains a new photo. */
  draftKey: DraftKey;
  /** Is called even if the app locked while the camera was open. */
  onChange(imageId: string): void;
  /** Awaited first, because Android may end the process behind the camera. */
  onBeforeCapture?(): Promise<void>;
}

/** Per unit of font scale. A narrower column stacks the sources. */
const MIN_ROW_WIDTH = 190;

/** The three sources of a picture. The parent shows the result. */
export function PictureField({
  draftKey,
  onChange,
  onBeforeCapture,
}: PictureFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { columnWidth, fontScale } = useLayout();
  const isStacked = columnWidth < MIN_ROW_WIDTH * fontScale;
  const { capture } = useServices();
  const [isStockPickerOpen, setIsStockPickerOpen] = useState(false);
  const photoMutation = useMutation({
    mutationKey: CAPTURE_MUTATION_KEY,
    async mutationFn(origin: ImageOrigin) {
      await onBeforeCapture?.();
      return capture.pickPhoto(draftKey, origin);
    },
    onSuccess: result => result.status === 'picked' && onChange(result.imageId),
    meta: { errorMessage: t('capture.photoFailed') },
  });

  function renderSource(
    label: string,
    Icon: LucideIcon,
    onPress: () => void,
  ): ReactNode {
    return (
      <Touchable
        role="button"
        label={label}
        disabled={photoMutation.isPending}
        onPress={onPress}
        style={[
          styles.source,
          isStacked ? styles.stackedSource : styles.rowSource,
        ]}
      >
        <Icon color={colors.text} size={24} />
        <AppText variant="captionStrong" align="center">
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <View style={[styles.sources, !isStacked && styles.row]}>
        {renderSource(t('capture.stock'), Shapes, () =>
          setIsStockPickerOpen(true),
        )}
        {renderSource(t('capture.camera'), Camera, () =>
          photoMutation.mutate('camera'),
        )}
        {renderSource(t('capture.gallery'), ImageIcon, () =>
          photoMutation.mutate('gallery'),
        )}
      </View>
      {photoMutation.data?.status === 'denied' && (
        <PermissionBanner
          name={
            photoMutation.variables === 'camera' ? 'camera' : 'photoLibrary'
          }
        />
      )}
      {photoMutation.data?.status === 'unavailable' && (
        <Banner icon={CameraOff} message={t('capture.noCamera')} />
      )}
      {isStockPickerOpen && (
        <StockPicker
          title={t('capture.pickPicture')}
          onPick={stockKey => onChange(getStockImageId(stockKey))}
          onClose={() => setIsStockPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  sources: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  source: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.md,
    borderWidth: 1,
    justifyContent: 'center',
    paddingVertical: 12,
  },
  rowSource: { ...getRowShare(1), gap: spacing.xs },
  stackedSource: { flexDirection: 'row', gap: spacing.sm },
}));
