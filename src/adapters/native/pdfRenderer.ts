import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { lightColors } from '../../theme/colors';
import type { PdfRenderer } from '../pdfRenderer';
import { locateAsset } from './bundledAsset';
import { classifyWriteError, fileStorage, readBase64 } from './fileStorage';

/** Android's WebView serves app resources here, to a page with a file base URL. */
const ANDROID_RESOURCE_URL = 'file:///android_res/';

/** On iOS the base URL is always the app bundle, so a file URI in it loads. */
function getBundledImageUri(asset: number): string {
  const location = locateAsset(asset);
  return location.kind === 'androidResource'
    ? `${ANDROID_RESOURCE_URL}drawable/${location.name}`
    : location.uri;
}

async function getPhotoUri(path: string): Promise<string | null> {
  if ((await fileStorage.getFileSize(path)) === null) {
    return null;
  }
  // Android's WebView drops a page above 20 MiB, so photos stay out of it.
  if (Platform.OS === 'android') {
    return fileStorage.getFileUri(path);
  }
  // The iOS web view can read no file outside the app bundle. It picks the
  // raster decoder from the bytes, not from this type.
  return `data:image/jpeg;base64,${await readBase64(path)}`;
}

export const pdfRenderer: PdfRenderer = {
  async getImageUri(source) {
    return source.kind === 'bundled'
      ? getBundledImageUri(source.asset)
      : getPhotoUri(source.path);
  },
  async renderPdf({ html, pageWidth, pageHeight, targetPath }) {
    // With no `directory`, the file gets a unique name in private temporary
    // storage; with one, Android would write to external storage.
    const { filePath } = await generatePDF({
      html,
      // Android reads whole points.
      width: Math.round(pageWidth),
      height: Math.round(pageHeight),
      // Android has no padding; iOS defaults to 10 points.
      padding: 0,
      // iOS defaults to beige, and reads only the #RRGGBB form.
      bgColor: lightColors.background,
      shouldPrintBackgrounds: true,
      baseURL: ANDROID_RESOURCE_URL,
    }).catch(async (error: unknown) => {
      throw await classifyWriteError(error, targetPath);
    });
    try {
      await fileStorage.moveFile(filePath, targetPath);
    } finally {
      await fileStorage.removePath(filePath);
    }
  },
};
