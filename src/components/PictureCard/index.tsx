import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode, useDeferredValue } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  createThemedStyles,
  getCardStyle,
  MAX_CARD_SCALE,
  spacing,
  touchTargets,
} from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

interface PictureCardProps {
  label: string;
  imageId: string | null;
  pictureSize: number;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The card of a smaller picture is too narrow for a ten-letter word in the `label` variant. */
const MEDIUM_PICTURE_SIZE = 72;
const LARGE_PICTURE_SIZE = 120;

function getLabelVariant(
  pictureSize: number,
): 'captionStrong' | 'label' | 'heading' {
  if (pictureSize >= LARGE_PICTURE_SIZE) {
    return 'heading';
  }
  return pictureSize >= MEDIUM_PICTURE_SIZE ? 'label' : 'captionStrong';
}

/** A picture above its label, which a child or an adult picks. */
export const PictureCard = memo(function PictureCardContent({
  label,
  imageId,
  pictureSize,
  role = 'radio',
  isSelected = false,
  onPress,
  style,
}: PictureCardProps): ReactNode {
  const styles = useStyles();
  // The highlight answers the tap; the badge's SVG may follow a frame later.
  const hasBadge = useDeferredValue(isSelected);
  return (
    <Touchable
      role={role}
      label={getSpokenLabel({ label, imageId })}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      <Picture imageId={imageId} size={pictureSize} />
      {label !== '' && (
        <AppText
          variant={getLabelVariant(pictureSize)}
          maxFontSizeMultiplier={MAX_CARD_SCALE}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {hasBadge && <Badge icon={Check} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    ...getCardStyle(colors),
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: touchTargets.child,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  selected: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.contrast,
    boxShadow: `0px 0px 0px 2px ${colors.contrast}`,
  },
  label: { alignSelf: 'stretch' },
}));
