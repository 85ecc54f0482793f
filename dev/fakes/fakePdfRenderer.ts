import type { PdfRenderer, PdfRequest } from '../../src/adapters/pdfRenderer';
import type { MediaSource } from '../../src/domain/types';
import type { FakeFileStorage } from './fakeFileStorage';
import { MethodFaults } from './faults';
import type { FakeHost } from './host';

/** Renders nothing: the file at `targetPath` holds the request's HTML. */
export class FakePdfRenderer
  extends MethodFaults<'renderPdf'>
  implements PdfRenderer
{
  readonly requests: PdfRequest[] = [];

  constructor(
    private readonly host: FakeHost,
    private readonly fileStorage: FakeFileStorage,
  ) {
    super();
  }

  async getImageUri(source: MediaSource): Promise<string | null> {
    if (
      source.kind === 'file' &&
      this.fileStorage.findBytes(source.path) === null
    ) {
      return null;
    }
    return this.host.getPrintableImageUri(this.fileStorage.readMedia(source));
  }

  async renderPdf(request: PdfRequest): Promise<void> {
    this.throwIfFailing('renderPdf');
    this.requests.push(request);
    await this.fileStorage.writeText(request.targetPath, request.html);
  }
}
