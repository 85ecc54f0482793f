import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getTitleFontSize,
  PAGE_METRICS,
  PAPER_DIMENSIONS,
} from '../../domain/print';
import {
  PRINT_COLORS,
  type PrintDocument,
} from '../../services/print/printDocument';
import { createThemedStyles } from '../../theme';
import { PaperText } from './PaperText';
import { PreviewCard } from './PreviewCard';

interface PrintPreviewProps {
  printDocument: PrintDocument;
  pageIndex: number;
  width: number;
}

/** One page of the PDF, laid out with one dp per point and then scaled to `width`. */
export function PrintPreview({
  printDocument,
  pageIndex,
  width,
}: PrintPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, layout, paperSize, isRightToLeft, pages } = printDocument;
  const paper = PAPER_DIMENSIONS[paperSize];
  const scale = width / paper.width;
  const position = { pageNumber: pageIndex + 1, pageCount: pages.length };
  const align = isRightToLeft ? 'right' : 'left';
  const direction = isRightToLeft ? styles.rightToLeft : styles.leftToRight;

  return (
    <View
      accessible
      role="img"
      aria-label={t('print.page', position)}
      style={[styles.paper, { width, height: paper.height * scale }]}
    >
      <View style={[styles.page, paper, { transform: [{ scale }] }]}>
        <View style={[styles.header, direction]}>
          <View style={styles.title}>
            <PaperText fontSize={getTitleFontSize(title)} align={align}>
              {title}
            </PaperText>
          </View>
          {pages.length > 1 && (
            <PaperText isMuted fontSize={11}>
              {t('print.pageNumber', position)}
            </PaperText>
          )}
        </View>
        {pages[pageIndex]?.map(({ heading, cards }, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {heading !== null && (
              <View style={styles.heading}>
                <PaperText fontSize={15} align={align}>
                  {heading}
                </PaperText>
              </View>
            )}
            <View style={[styles.cards, direction]}>
              {cards.map((card, cardIndex) => (
                <PreviewCard
                  key={cardIndex}
                  card={card}
                  layout={layout}
                  isRightToLeft={isRightToLeft}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  paper: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: PRINT_COLORS.paper,
    borderRadius: 4,
    boxShadow: colors.floatingShadow,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  page: {
    alignItems: 'center',
    gap: PAGE_METRICS.rowGap,
    paddingTop: PAGE_METRICS.margin,
  },
  leftToRight: { flexDirection: 'row' },
  rightToLeft: { flexDirection: 'row-reverse' },
  header: {
    alignItems: 'center',
    borderBottomColor: PRINT_COLORS.accent,
    borderBottomWidth: 3,
    height: PAGE_METRICS.titleHeight - PAGE_METRICS.rowGap,
    width: PAGE_METRICS.contentWidth,
  },
  title: { flex: 1 },
  row: { width: PAGE_METRICS.contentWidth },
  heading: { height: PAGE_METRICS.headingHeight, justifyContent: 'center' },
  cards: { gap: PAGE_METRICS.columnGap },
}));
