import { FORMAT_VERSION, isBackup, type Manifest } from './types';

const DATETIME_FIELDS = new Set([
  'exportedAt',
  'createdAt',
  'updatedAt',
  'lastResetAt',
  'doneAt',
]);

function formatField(key: string, value: unknown): unknown {
  return typeof value === 'number' && DATETIME_FIELDS.has(key)
    ? new Date(value).toISOString()
    : value;
}

export function serializeManifest({
  exportedAt,
  content,
  media,
}: Manifest): string {
  const { boards, items } = content;
  const records = isBackup(content) ? content : { boards, items };
  return JSON.stringify(
    { formatVersion: FORMAT_VERSION, exportedAt, ...records, media },
    formatField,
  );
}
