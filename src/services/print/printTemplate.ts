import {
  CARD_METRICS,
  getDiscSize,
  getLabelFontSize,
  getTitleFontSize,
  PAGE_METRICS,
  PAPER_DIMENSIONS,
  type PrintCard,
  type PrintLayout,
  type PrintRow,
} from '../../domain/print';
import { i18n } from '../../i18n';
import {
  getSizeColor,
  PRINT_COLORS,
  type PrintDocument,
} from './printDocument';

/** `<img src>` values by image id. An id that is absent prints no picture. */
type ImageUris = ReadonlyMap<string, string>;

/** A page box as tall as the paper would spill onto a blank page by rounding. */
const PAGE_HEIGHT_TOLERANCE = 6;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, match => `&#${match.charCodeAt(0)};`);
}

/** iOS ignores `@page` margins, so each page is a fixed box with its own padding. */
function renderStyles({ layout, paperSize, title }: PrintDocument): string {
  const paper = PAPER_DIMENSIONS[paperSize];
  const card = CARD_METRICS[layout];
  const {
    margin,
    contentWidth,
    titleHeight,
    headingHeight,
    rowGap,
    columnGap,
  } = PAGE_METRICS;
  const { text, mutedText, outline, accent, sizeOutline } = PRINT_COLORS;
  return `
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body { color: ${text}; font: 700 12pt/1.15 ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.page { width: ${paper.width}pt; height: ${paper.height - PAGE_HEIGHT_TOLERANCE}pt; padding: ${margin}pt ${(paper.width - contentWidth) / 2}pt 0; overflow: hidden; page-break-inside: avoid; }
.page + .page { page-break-before: always; }
header { display: flex; align-items: center; height: ${titleHeight - rowGap}pt; margin-bottom: ${rowGap}pt; border-bottom: 3pt solid ${accent}; }
h1 { flex: 1; font-size: ${getTitleFontSize(title)}pt; }
h2 { height: ${headingHeight}pt; padding-top: 4pt; font-size: 15pt; }
small { display: block; color: ${mutedText}; font-size: 11pt; font-weight: 500; }
.row { display: flex; gap: ${columnGap}pt; margin-bottom: ${rowGap}pt; }
.card { position: relative; display: flex; align-items: center; width: ${card.width}pt; height: ${card.height}pt; border: 1.5pt solid ${outline}; border-radius: 12pt; overflow: hidden; }
.picture, .disc, .number { display: flex; align-items: center; justify-content: center; }
.picture { width: ${card.pictureSize}pt; height: ${card.pictureSize}pt; }
img { width: 100%; height: 100%; border-radius: 10pt; object-fit: cover; }
.disc { border: 1.5pt solid ${sizeOutline}; border-radius: 50%; font-size: 16pt; }
.number { flex: none; border: 2pt solid ${accent}; border-radius: 50%; }
.strip .card { gap: 14pt; padding: 0 14pt; }
.strip .picture { flex: none; }
.strip .text { flex: 1; }
.strip .number { width: 30pt; height: 30pt; font-size: 14pt; }
.strip .checkbox { flex: none; width: 36pt; height: 36pt; border: 2pt solid ${text}; border-radius: 8pt; }
.cards .card { flex-direction: column; justify-content: center; gap: 4pt; padding: 6pt; text-align: center; }
.cards .picture { min-height: 0; }
.cards .text { width: 100%; }
.cards .number { position: absolute; top: 4pt; inset-inline-start: 4pt; width: 21pt; height: 21pt; font-size: 10pt; }
.cards .checkbox { display: none; }`;
}

function renderPicture(
  { imageId, size }: PrintCard,
  layout: PrintLayout,
  imageUris: ImageUris,
): string {
  const uri = imageUris.get(imageId ?? '');
  if (uri !== undefined) {
    return `<div class="picture"><img alt="" src="${escapeHtml(uri)}"></div>`;
  }
  if (size === null) {
    return '';
  }
  const side = getDiscSize(size.fraction, CARD_METRICS[layout].pictureSize);
  const style = `width: ${side}pt; height: ${side}pt; background: ${getSizeColor(size.fraction)}`;
  return `<div class="picture"><div class="disc" style="${style}">${size.level}</div></div>`;
}

function renderCard(
  card: PrintCard,
  layout: PrintLayout,
  imageUris: ImageUris,
): string {
  const { label, caption, stepNumber } = card;
  const isStep = stepNumber !== null;
  return `<div class="card">
${isStep ? `<div class="number">${stepNumber}</div>` : ''}
${renderPicture(card, layout, imageUris)}
<div class="text" style="font-size: ${getLabelFontSize(label, layout)}pt">
<bdi>${escapeHtml(label)}</bdi>
${caption === null ? '' : `<small><bdi>${escapeHtml(caption)}</bdi></small>`}
</div>
${isStep ? '<div class="checkbox"></div>' : ''}
</div>`;
}

function renderRow(
  { heading, cards }: PrintRow,
  layout: PrintLayout,
  imageUris: ImageUris,
): string {
  return `${heading === null ? '' : `<h2><bdi>${escapeHtml(heading)}</bdi></h2>`}
<div class="row">${cards.map(card => renderCard(card, layout, imageUris)).join('')}</div>`;
}

export function renderPrintHtml(
  printDocument: PrintDocument,
  imageUris: ImageUris,
): string {
  const { isRightToLeft, layout, pages } = printDocument;
  const title = escapeHtml(printDocument.title);
  const pageCount = pages.length;
  const pageElements = pages.map((rows, index) => {
    const pageNumber = i18n.t('print.pageNumber', {
      pageNumber: index + 1,
      pageCount,
    });
    return `<section class="page" dir="${isRightToLeft ? 'rtl' : 'ltr'}">
<header><h1><bdi>${title}</bdi></h1>${pageCount > 1 ? `<small dir="ltr">${pageNumber}</small>` : ''}</header>
${rows.map(row => renderRow(row, layout, imageUris)).join('')}
</section>`;
  });
  return `<!DOCTYPE html>
<html>
<head><meta charset="utf-8"><title>${title}</title><style>${renderStyles(printDocument)}</style></head>
<body class="${layout}">${pageElements.join('')}</body>
</html>`;
}
