import { deflateSync } from 'fflate';
import { computeChecksum } from '../../dev/fakes/fakeZipArchiver';
import type { NamedFile } from '../../dev/fakes/host';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const ZIP64_END_RECORD_SIGNATURE = 0x06064b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_EXTRA_FIELD_ID = 1;
/** In a 32-bit field, says that the value is in a zip64 record. */
const ZIP64_SENTINEL = 0xffffffff;
const DATA_DESCRIPTOR_FLAG = 8;
const DEFLATE_METHOD = 8;
const FORMAT_VERSION = 45;
const DOS_DATE_1980_01_01 = 0x21;

export interface ZipFormat {
  isZip64?: boolean;
  /** The checksum and sizes follow each entry's data, as a streaming writer puts them. */
  hasDataDescriptors?: boolean;
}

function encodeIntegers(byteCount: 2 | 4 | 8, ...values: number[]): Buffer {
  return Buffer.concat(
    values.map(value => {
      const bytes = Buffer.alloc(8);
      bytes.writeBigInt64LE(BigInt(value));
      return bytes.subarray(0, byteCount);
    }),
  );
}

function encodeZip64Field(...values: number[]): Buffer {
  return Buffer.concat([
    encodeIntegers(2, ZIP64_EXTRA_FIELD_ID, values.length * 8),
    encodeIntegers(8, ...values),
  ]);
}

function encodeEntry(
  path: string,
  content: Uint8Array,
  offset: number,
  { isZip64, hasDataDescriptors }: ZipFormat,
): { localRecord: Buffer; centralHeader: Buffer } {
  const name = Buffer.from(path);
  const data = deflateSync(content);
  const checksum = computeChecksum(content);
  const flags = hasDataDescriptors ? DATA_DESCRIPTOR_FLAG : 0;
  const get32BitValue = (value: number) => (isZip64 ? ZIP64_SENTINEL : value);
  const getLocalValue = (value: number) => (hasDataDescriptors ? 0 : value);
  const sharedFields = encodeIntegers(
    2,
    FORMAT_VERSION,
    flags,
    DEFLATE_METHOD,
    0,
    DOS_DATE_1980_01_01,
  );
  const sizes = [data.length, content.length];

  const localExtra = isZip64
    ? encodeZip64Field(...[content.length, data.length].map(getLocalValue))
    : Buffer.alloc(0);
  const descriptor = [
    encodeIntegers(4, DATA_DESCRIPTOR_SIGNATURE, checksum),
    encodeIntegers(isZip64 ? 8 : 4, ...sizes),
  ];
  const localRecord = Buffer.concat([
    encodeIntegers(4, LOCAL_HEADER_SIGNATURE),
    sharedFields,
    encodeIntegers(4, getLocalValue(checksum)),
    encodeIntegers(4, ...sizes.map(getLocalValue).map(get32BitValue)),
    encodeIntegers(2, name.length, localExtra.length),
    name,
    localExtra,
    data,
    ...(hasDataDescriptors ? descriptor : []),
  ]);

  const centralExtra = isZip64
    ? encodeZip64Field(content.length, data.length, offset)
    : Buffer.alloc(0);
  const centralHeader = Buffer.concat([
    encodeIntegers(4, CENTRAL_HEADER_SIGNATURE),
    encodeIntegers(2, FORMAT_VERSION),
    sharedFields,
    encodeIntegers(4, checksum, ...sizes.map(get32BitValue)),
    encodeIntegers(2, name.length, centralExtra.length),
    // The comment length, the disk number and the file attributes.
    Buffer.alloc(10),
    encodeIntegers(4, get32BitValue(offset)),
    name,
    centralExtra,
  ]);
  return { localRecord, centralHeader };
}

function encodeEndRecords(
  entryCount: number,
  directoryOffset: number,
  directoryBytes: number,
  { isZip64 }: ZipFormat,
): Buffer {
  if (!isZip64) {
    return Buffer.concat([
      encodeIntegers(4, END_RECORD_SIGNATURE),
      encodeIntegers(2, 0, 0, entryCount, entryCount),
      encodeIntegers(4, directoryBytes, directoryOffset),
      encodeIntegers(2, 0),
    ]);
  }
  const record = Buffer.concat([
    encodeIntegers(2, FORMAT_VERSION, FORMAT_VERSION),
    encodeIntegers(4, 0, 0),
    encodeIntegers(8, entryCount, entryCount, directoryBytes, directoryOffset),
  ]);
  return Buffer.concat([
    encodeIntegers(4, ZIP64_END_RECORD_SIGNATURE),
    encodeIntegers(8, record.length),
    record,
    encodeIntegers(4, ZIP64_LOCATOR_SIGNATURE, 0),
    encodeIntegers(8, directoryOffset + directoryBytes),
    encodeIntegers(4, 1),
    encodeEndRecords(0xffff, ZIP64_SENTINEL, ZIP64_SENTINEL, {}),
  ]);
}

/** Writes the layouts of PKWARE's APPNOTE that fflate's `zipSync` does not. */
export function writeZipFile(
  entries: Record<string, Uint8Array>,
  format: ZipFormat,
): NamedFile {
  let body = Buffer.alloc(0);
  let directory = Buffer.alloc(0);
  for (const [path, content] of Object.entries(entries)) {
    const entry = encodeEntry(path, content, body.length, format);
    body = Buffer.concat([body, entry.localRecord]);
    directory = Buffer.concat([directory, entry.centralHeader]);
  }
  const endRecords = encodeEndRecords(
    Object.keys(entries).length,
    body.length,
    directory.length,
    format,
  );
  const bytes = new Uint8Array(Buffer.concat([body, directory, endRecords]));
  return { name: 'board.cwboard', bytes };
}
