import type { SqlJsStatic } from 'sql.js';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export type HostMedia =
  { kind: 'bundled'; asset: number } | { kind: 'file'; bytes: Uint8Array };

export const SAMPLE_PHOTO_NAMES = [
  'teddy.jpg',
  'house.jpg',
  'cat.jpg',
] as const;
export const SAMPLE_RECORDING_NAME = 'recording.m4a';
export type SampleName =
  (typeof SAMPLE_PHOTO_NAMES)[number] | typeof SAMPLE_RECORDING_NAME;

/** What the fakes need from their environment: Jest or the browser. */
export interface FakeHost {
  sqlJs: SqlJsStatic;
  /** Reads a file of `dev/samples`. */
  readSample(name: SampleName): Promise<Uint8Array>;
  /** The file name behind the value of a `require()` call. */
  getAssetName(asset: number): string;
  /** A URI that `<Image>` can load. `bytes` is null for a missing file. */
  getFileUri(path: string, bytes: Uint8Array | null): string;
  getPrintableImageUri(media: HostMedia): Promise<string>;
  /** Resolves when the sound ends; `signal` stops it. */
  playSound(media: HostMedia, signal: AbortSignal): Promise<void>;
  /** Null when the user cancels. */
  chooseFile(): Promise<NamedFile | null>;
  /** Receives each file that the user shares or saves. */
  deliverFile(file: NamedFile): void;
}
