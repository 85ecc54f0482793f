import { getAssetByID } from 'react-native-web/dist/modules/AssetRegistry';
import initSqlJs from 'sql.js';
import { getFileName } from '../fakes/fakeFileStorage';
import type { FakeHost, HostMedia, SampleName } from '../fakes/host';
import {
  chooseFile,
  createBlob,
  downloadFile,
  readDataUri,
} from './browserFiles';

const SAMPLE_ASSETS: Record<SampleName, number> = {
  'cat.jpg': require('../samples/cat.jpg'),
  'house.jpg': require('../samples/house.jpg'),
  'teddy.jpg': require('../samples/teddy.jpg'),
  'recording.m4a': require('../samples/recording.m4a'),
};

/** Fails to load as an image, with no network request. */
const MISSING_FILE_URI = 'data:,';

const objectUrls = new WeakMap<Uint8Array, string>();

function getAssetUrl(asset: number): string {
  const { httpServerLocation, name, type } = getAssetByID(asset);
  return `${httpServerLocation}/${name}.${type}`;
}

function getObjectUrl(bytes: Uint8Array): string {
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(createBlob(bytes));
  objectUrls.set(bytes, url);
  return url;
}

function getMediaUrl(media: HostMedia): string {
  return media.kind === 'bundled'
    ? getAssetUrl(media.asset)
    : getObjectUrl(media.bytes);
}

function playSound(media: HostMedia, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const audio = new Audio(getMediaUrl(media));
    audio.addEventListener('ended', () => resolve());
    signal.addEventListener('abort', () => audio.pause());
    audio.play().catch(reject);
  });
}

export async function createBrowserHost(): Promise<FakeHost> {
  return {
    sqlJs: await initSqlJs({ locateFile: () => '/wasm/sql.wasm' }),
    readSample: async name => {
      const response = await fetch(getAssetUrl(SAMPLE_ASSETS[name]));
      return new Uint8Array(await response.arrayBuffer());
    },
    getAssetName: asset => getFileName(getAssetUrl(asset)),
    getFileUri: (_path, bytes) =>
      bytes === null ? MISSING_FILE_URI : getObjectUrl(bytes),
    getPrintableImageUri: async media =>
      readDataUri(
        media.kind === 'bundled'
          ? await (await fetch(getAssetUrl(media.asset))).blob()
          : createBlob(media.bytes, 'image/jpeg'),
      ),
    playSound,
    chooseFile,
    // The fake PDF renderer writes the printable HTML, so the download says so.
    deliverFile: file =>
      downloadFile({ ...file, name: file.name.replace(/\.pdf$/, '.html') }),
  };
}
