import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CARD_METRICS,
  getDiscSize,
  getLabelFontSize,
  type PrintCard,
} from '../../domain/print';
import {
  getSizeColor,
  PRINT_COLORS,
  type PrintDocument,
} from '../../services/print/printDocument';
import { getRowShare, radii } from '../../theme';
import { Picture } from '../Picture';
import { PaperText } from './PaperText';

interface PreviewCardProps extends Pick<
  PrintDocument,
  'layout' | 'isRightToLeft'
> {
  card: PrintCard;
}

function CardPicture({
  card: { imageId, size },
  layout,
}: PreviewCardProps): ReactNode {
  const { pictureSize } = CARD_METRICS[layout];
  if (imageId !== null) {
    return <Picture imageId={imageId} size={pictureSize} tile="never" />;
  }
  if (size === null) {
    return null;
  }
  const side = getDiscSize(size.fraction, pictureSize);
  const disc = {
    width: side,
    height: side,
    backgroundColor: getSizeColor(size.fraction),
  };
  return (
    <View
      style={[styles.centered, { width: pictureSize, height: pictureSize }]}
    >
      <View style={[styles.centered, styles.disc, disc]}>
        <PaperText fontSize={16}>{size.level}</PaperText>
      </View>
    </View>
  );
}

export function PreviewCard(props: PreviewCardProps): ReactNode {
  const { card, layout, isRightToLeft } = props;
  const { label, caption, stepNumber } = card;
  const { width, height } = CARD_METRICS[layout];
  const isStrip = layout === 'strip';
  const side = isRightToLeft ? 'right' : 'left';
  const align = isStrip ? side : 'center';
  return (
    <View
      style={[
        styles.centered,
        styles.card,
        styles[layout],
        isStrip && isRightToLeft && styles.reversed,
        { width, height },
      ]}
    >
      {stepNumber !== null && (
        <View
          style={[
            styles.centered,
            styles.number,
            !isStrip && [styles.cornerNumber, styles[side]],
          ]}
        >
          <PaperText fontSize={isStrip ? 14 : 10}>{stepNumber}</PaperText>
        </View>
      )}
      <CardPicture {...props} />
      <View style={isStrip ? styles.stripText : styles.cardText}>
        <PaperText fontSize={getLabelFontSize(label, layout)} align={align}>
          {label}
        </PaperText>
        {caption !== null && (
          <PaperText isMuted fontSize={11} align={align}>
            {caption}
          </PaperText>
        )}
      </View>
      {isStrip && stepNumber !== null && <View style={styles.checkbox} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  card: {
    borderColor: PRINT_COLORS.outline,
    borderRadius: 12,
    borderWidth: 1.5,
    overflow: 'hidden',
  },
  strip: { flexDirection: 'row', gap: 14, paddingHorizontal: 14 },
  cards: { gap: 4, padding: 6 },
  reversed: { flexDirection: 'row-reverse' },
  stripText: getRowShare(1),
  cardText: { alignSelf: 'stretch' },
  number: {
    borderColor: PRINT_COLORS.accent,
    borderRadius: radii.round,
    borderWidth: 2,
    height: 30,
    width: 30,
  },
  cornerNumber: { height: 21, position: 'absolute', top: 4, width: 21 },
  left: { left: 4 },
  right: { right: 4 },
  disc: {
    borderColor: PRINT_COLORS.sizeOutline,
    borderRadius: radii.round,
    borderWidth: 1.5,
  },
  checkbox: {
    borderColor: PRINT_COLORS.text,
    borderRadius: 8,
    borderWidth: 2,
    height: 36,
    width: 36,
  },
});
