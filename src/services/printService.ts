import type { SendResult } from '../adapters/fileExchange';
import { getSafeFileStem } from '../domain/fileName';
import { PAPER_DIMENSIONS } from '../domain/print';
import { i18n } from '../i18n';
import type { CoreServices } from './coreServices';
import type { PrintDocument } from './print/printDocument';
import { renderPrintHtml } from './print/printTemplate';
import { sendNewFile, type SendRequest } from './sendNewFile';

export interface PrintService {
  /** Renders a PDF, then shares or saves it. */
  sendPdf(
    printDocument: PrintDocument,
    request: SendRequest,
  ): Promise<SendResult>;
}

export function createPrintService(core: CoreServices): PrintService {
  const { pdfRenderer } = core.adapters;

  async function loadImageUris({
    pages,
  }: PrintDocument): Promise<Map<string, string>> {
    const cards = pages.flat().flatMap(row => row.cards);
    const imageUris = new Map<string, string>();
    for (const imageId of new Set(cards.flatMap(card => card.imageId ?? []))) {
      const source = core.media.getSource('image', imageId);
      const uri = source && (await pdfRenderer.getImageUri(source));
      if (uri !== null) {
        imageUris.set(imageId, uri);
      }
    }
    return imageUris;
  }

  return {
    sendPdf: (printDocument, request) =>
      sendNewFile(core, request, async directory => {
        const { paperSize, title } = printDocument;
        const stem = getSafeFileStem(title, i18n.t('share.defaultFileName'));
        const path = `${directory}/${stem}.pdf`;
        const imageUris = await loadImageUris(printDocument);
        await pdfRenderer.renderPdf({
          html: renderPrintHtml(printDocument, imageUris),
          pageWidth: PAPER_DIMENSIONS[paperSize].width,
          pageHeight: PAPER_DIMENSIONS[paperSize].height,
          targetPath: path,
        });
        return { path, mime: 'application/pdf' };
      }),
  };
}
