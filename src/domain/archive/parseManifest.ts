import { ArchiveError } from './archiveError';
import { manifestSchema, versionSchema } from './manifestSchema';
import { FORMAT_VERSION, type Manifest } from './types';
import { validateManifest } from './validateManifest';

const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch (cause) {
    throw new ArchiveError('damaged', 'the manifest is not JSON', { cause });
  }
}

function assertKnownVersion(json: unknown): void {
  const version = versionSchema.safeParse(json).data?.formatVersion;
  if (version === undefined) {
    throw new ArchiveError('notBoardFile', 'the manifest has no formatVersion');
  }
  if (version > FORMAT_VERSION) {
    throw new ArchiveError('newerVersion', `formatVersion is ${version}`);
  }
}

/** Fills in the optional fields. Throws `ArchiveError` for an invalid manifest. */
export function parseManifest(text: string): Manifest {
  const json = parseJson(text);
  assertKnownVersion(json);
  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new ArchiveError(
      'damaged',
      `${issue?.path.join('.')}: ${issue?.message}`,
    );
  }

  const { formatVersion, exportedAt, media, ...records } = result.data;
  const sizeLevelsByBoardId = new Map(
    records.boards.map(board => [board.id, board.sizeLevels]),
  );
  const feelingEntries = records.feelingEntries.map(entry => ({
    ...entry,
    // An unknown boardId is refused by validateManifest.
    sizeLevels: entry.sizeLevels ?? sizeLevelsByBoardId.get(entry.boardId) ?? 5,
  }));
  const manifest = {
    exportedAt,
    media,
    content: { ...records, feelingEntries },
  };
  validateManifest(manifest);
  return manifest;
}
