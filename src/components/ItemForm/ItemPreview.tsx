import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemContent } from '../../domain/types';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import type { Playback } from '../../services/audioService';
import { showToast } from '../../store/toastStore';
import {
  CARD_GAP,
  createThemedStyles,
  fontScales,
  getRowShare,
  spacing,
} from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Picture } from '../Picture';
import { SizeSwatch } from '../SizeSwatch';

interface ItemPreviewProps {
  content: ItemContent;
  /** Set for a size level, which has a swatch instead of a picture. */
  sizeLevelIndex: number | null;
}

/** The card as the child will see and hear it. */
export function ItemPreview({
  content: { label, imageId, audioId },
  sizeLevelIndex,
}: ItemPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { audio } = useServices();
  const { isLarge } = useLayout();
  const playback = useRef<Playback>(null);
  const pictureSize = isLarge ? 220 : 96;
  const hasAudio = audioId !== null;
  const isBlank = label.trim() === '' && imageId === null;

  useEffect(() => () => playback.current?.stop(), [audioId]);

  async function playAudio(): Promise<void> {
    playback.current = audio.playClips([audioId]);
    if ((await playback.current.result) === 'failed') {
      showToast(t('itemEditor.playFailed'), 'error');
    }
  }

  return (
    <Card
      style={[styles.card, isLarge ? styles.largeCard : styles.compactCard]}
    >
      {sizeLevelIndex === null ? (
        <Picture imageId={imageId} size={pictureSize} tile="always" />
      ) : (
        <SizeSwatch levelIndex={sizeLevelIndex} size={pictureSize} />
      )}
      <AppText
        variant={isLarge ? 'display' : 'heading'}
        color={isBlank ? 'textSecondary' : 'text'}
        align={isLarge ? 'center' : undefined}
        numberOfLines={4}
        maxFontSizeMultiplier={fontScales.md}
        style={isLarge ? styles.largeLabel : styles.compactLabel}
      >
        {isBlank ? t('itemEditor.emptyPreview') : label}
      </AppText>
      <IconButton
        label={t('itemEditor.play')}
        variant="plain"
        color={hasAudio ? 'onAccent' : 'text'}
        icon={Play}
        isDisabled={!hasAudio}
        onPress={playAudio}
        style={hasAudio ? styles.playButton : styles.disabledPlayButton}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { alignItems: 'center', gap: spacing.md },
  compactCard: { flexDirection: 'row', gap: CARD_GAP, padding: CARD_GAP },
  largeCard: { paddingVertical: spacing.lg },
  compactLabel: { ...getRowShare(1), minWidth: 0 },
  largeLabel: { alignSelf: 'stretch' },
  playButton: { backgroundColor: colors.accent },
  disabledPlayButton: { backgroundColor: colors.track },
}));
