import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { FakePhone } from '../../dev/fakes/fakePhone';
import type { NamedFile } from '../../dev/fakes/host';
import type { Repositories } from '../../src/database/repositories';
import type { MediaKind } from '../../src/domain/types';
import type { ExportScope } from '../../src/services/archive/planExport';
import type { OpenedArchive } from '../../src/services/archive/openArchive';
import { createId } from '../../src/utils/createId';
import { buildSchedule } from './boardTemplates';
import type { TestServices } from './testServices';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/archives');
const ID_KEY_PATTERN = /^(id|boardId|profileId|\w+ItemId)$/;
const MEDIA_KEY_PATTERN = /(image|audio)Id$/i;

export const FULL_BACKUP: ExportScope = { kind: 'backup', profileId: null };

export function listFixtures(prefix: string): string[] {
  return readdirSync(FIXTURE_DIRECTORY).filter(name => name.startsWith(prefix));
}

export function readFixture(name = 'valid_minimal.cwboard'): NamedFile {
  return {
    name,
    bytes: new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, name))),
  };
}

export function createZipFile(entries: Record<string, Uint8Array>): NamedFile {
  return { name: 'board.cwboard', bytes: zipSync(entries) };
}

export function readEntries(file = readFixture()): Record<string, Uint8Array> {
  return unzipSync(file.bytes);
}

export function readManifest(file = readFixture()) {
  return JSON.parse(strFromU8(readEntries(file)['manifest.json']!));
}

/** `file` with its manifest changed in place by `edit`, and with `extraEntries`. */
export function editManifest(
  edit: (manifest: ReturnType<typeof readManifest>) => unknown,
  { file = readFixture(), extraEntries = {} } = {},
): NamedFile {
  const manifest = readManifest(file);
  edit(manifest);
  return createZipFile({
    ...readEntries(file),
    ...extraEntries,
    'manifest.json': strToU8(JSON.stringify(manifest)),
  });
}

export async function openFile(
  { services, phone }: TestServices,
  file: NamedFile,
): Promise<OpenedArchive> {
  phone.fileExchange.setNextPickedFile(file);
  return services.archives.openArchive((await services.archives.pickFile())!);
}

export async function importFile(
  context: TestServices,
  file: NamedFile,
): Promise<void> {
  await (await openFile(context, file)).importContent();
}

export async function exportFile(
  { services, phone }: TestServices,
  scope = FULL_BACKUP,
): Promise<NamedFile> {
  await services.archives.exportArchive(scope, { destination: 'save' });
  return phone.fileExchange.savedFiles.at(-1)!;
}

/** Stores `files`, with `addReferences` in the same transaction. */
export async function storeMedia<Result>(
  { services, phone }: TestServices,
  files: { kind: MediaKind; bytes: Uint8Array }[],
  addReferences: (
    repositories: Repositories,
    mediaIds: string[],
  ) => Promise<Result>,
): Promise<Result> {
  const incomingFiles = [];
  for (const { kind, bytes } of files) {
    const path = await phone.fileStorage.createCacheFile(createId(), bytes);
    incomingFiles.push({
      path,
      kind,
      mime: kind === 'image' ? 'image/jpeg' : 'audio/mp4',
      durationMs: null,
    });
  }
  return services.media.storeFiles(incomingFiles, addReferences);
}

/** A schedule whose first step, Wake up, has a photo and a recording of its own. */
export async function createBoardWithMedia(
  context: TestServices,
  name = 'Morning',
): Promise<string> {
  const boardId = await context.services.boards.createBoard(
    context.profileId,
    buildSchedule({ name }),
  );
  await storeMedia(
    context,
    [
      { kind: 'image', bytes: strToU8(`photo of ${name}`) },
      { kind: 'audio', bytes: strToU8(`recording of ${name}`) },
    ],
    async ({ items }, [imageId, audioId]) => {
      const [step] = await items.listByBoard(boardId);
      await items.update(step!.id, { imageId, audioId });
    },
  );
  return boardId;
}

export function readMediaBytes(phone: FakePhone, mediaId: unknown): Uint8Array {
  return phone.fileStorage.readBytes(`/data/media/${mediaId}`);
}

export function listBoardNames(phone: FakePhone): unknown[] {
  return phone.database
    .query('SELECT name FROM boards ORDER BY sortIndex')
    .map(row => row.name);
}

/** Every row and file, with its id. */
export function dumpState(phone: FakePhone) {
  return {
    tables: phone.database.dumpTables(),
    files: ['/data', '/cache'].flatMap(directory =>
      phone.fileStorage.listFiles(directory),
    ),
  };
}

/**
 * The user's data in display order, comparable between phones: each record id
 * becomes its order of appearance, and each media id becomes the file's bytes.
 */
export function describeData(phone: FakePhone) {
  const joinOwner =
    'JOIN child_profiles AS owner ON owner.id = boards.profileId';
  const boardOrder = 'ORDER BY owner.sortIndex, boards.sortIndex';
  const selectByBoard = (table: string, order: string) =>
    phone.database.query(
      `SELECT record.* FROM ${table} AS record JOIN boards ON boards.id = boardId ${joinOwner} ${boardOrder}, ${order}`,
    );
  const data = {
    profiles: phone.database.query(
      'SELECT * FROM child_profiles ORDER BY sortIndex',
    ),
    boards: phone.database.query(
      `SELECT boards.* FROM boards ${joinOwner} ${boardOrder}`,
    ),
    items: selectByBoard('board_items', 'role, position'),
    entries: selectByBoard('feeling_entries', 'record.createdAt, record.rowid'),
    libraryItems: phone.database.query(
      'SELECT * FROM library_items ORDER BY rowid',
    ),
  };

  const idIndexes = new Map<string, number>();
  function describeField(key: string, value: unknown): unknown {
    if (typeof value === 'string' && ID_KEY_PATTERN.test(key)) {
      idIndexes.set(value, idIndexes.get(value) ?? idIndexes.size);
      return idIndexes.get(value);
    }
    if (
      typeof value === 'string' &&
      MEDIA_KEY_PATTERN.test(key) &&
      !value.startsWith('stock:')
    ) {
      return Buffer.from(readMediaBytes(phone, value)).toString('hex');
    }
    return key === 'sortIndex' ? undefined : value;
  }
  return JSON.parse(JSON.stringify(data, describeField));
}
