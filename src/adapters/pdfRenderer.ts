import type { MediaSource } from '../domain/types';

export interface PdfRequest {
  html: string;
  /** Page size in PostScript points. */
  pageWidth: number;
  pageHeight: number;
  /** Its parent must exist. */
  targetPath: string;
}

export interface PdfRenderer {
  /** An `<img src>` value that loads in `renderPdf`; null for a missing file. */
  getImageUri(source: MediaSource): Promise<string | null>;
  renderPdf(request: PdfRequest): Promise<void>;
}
