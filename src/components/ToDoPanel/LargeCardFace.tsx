import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BoardItem } from '../../domain/types';
import { useCurrentProfile } from '../../hooks/queries/profileQueries';
import {
  createThemedStyles,
  fontScales,
  getRowShare,
  MAX_CARD_SCALE,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { StaticIcon } from '../StaticIcon';
import { Touchable } from '../Touchable';
import { CURRENT_FINISH_BUTTON_SIZE } from './FinishButton';

interface LargeCardFaceProps {
  item: BoardItem;
  /** "Now", "First" or "Then". */
  tag: string;
  /** Leaves room for the check mark, and highlights the tag. */
  isCurrent: boolean;
  /** Puts the label beside the picture, for a short window. */
  isRow?: boolean;
  onPress(item: BoardItem): void;
  /** The picture. */
  children: ReactNode;
}

const LONG_LABEL_LENGTH = 16;

/** The part of a large card that speaks when tapped. */
export function LargeCardFace({
  item,
  tag,
  isCurrent,
  isRow = false,
  onPress,
  children,
}: LargeCardFaceProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isVoiceEnabled } = useCurrentProfile();
  return (
    <>
      <Touchable
        role="button"
        // With a ring inside, the name must follow its countdown.
        label={
          isCurrent && item.durationSeconds !== null
            ? null
            : getSpokenLabel(item)
        }
        onPress={() => onPress(item)}
        style={[styles.face, isRow && styles.rowFace]}
      >
        <View style={!isRow && styles.picture}>{children}</View>
        {isVoiceEnabled && item.audioId !== null && (
          <View style={styles.speaker}>
            <StaticIcon icon={Volume2} color={colors.textSecondary} size={24} />
          </View>
        )}
        <View
          style={
            isRow ? styles.rowLabel : isCurrent && styles.labelBesideButton
          }
        >
          <AppText
            variant={
              item.label.length > LONG_LABEL_LENGTH ? 'title' : 'display'
            }
            // Already large; any larger and words break beside the check mark.
            maxFontSizeMultiplier={MAX_CARD_SCALE}
            align={isCurrent ? undefined : 'center'}
          >
            {item.label}
          </AppText>
        </View>
      </Touchable>
      <View style={[styles.tag, isCurrent && styles.currentTag]}>
        <AppText
          variant="label"
          color={isCurrent ? 'onContrast' : 'text'}
          maxFontSizeMultiplier={fontScales.md}
        >
          {tag}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  face: {
    borderRadius: radii.xl,
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: 10,
  },
  rowFace: {
    alignItems: 'center',
    flexDirection: 'row-reverse',
    paddingRight: CURRENT_FINISH_BUTTON_SIZE + spacing.lg,
    paddingTop: 10,
  },
  rowLabel: { ...getRowShare(1), paddingTop: spacing.xl },
  picture: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  tag: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.round,
    left: 12,
    paddingHorizontal: 14,
    paddingVertical: 5,
    pointerEvents: 'none',
    position: 'absolute',
    top: 12,
  },
  currentTag: { backgroundColor: colors.contrast },
  speaker: { position: 'absolute', right: spacing.md, top: spacing.md },
  labelBesideButton: {
    justifyContent: 'center',
    minHeight: CURRENT_FINISH_BUTTON_SIZE,
    paddingRight: CURRENT_FINISH_BUTTON_SIZE,
  },
}));
