import type { SqlDriver } from '../../adapters/sqlDriver';
import type { DraftKey } from '../../domain/drafts';

export interface DraftRepository {
  findJson(draftKey: DraftKey): Promise<string | null>;
  saveJson(draftKey: DraftKey, json: string): Promise<void>;
  /** Protects `mediaIds` from the media sweep until the draft is deleted. */
  retainMedia(draftKey: DraftKey, mediaIds: readonly string[]): Promise<void>;
  /** Also releases the draft's media. */
  delete(draftKey: DraftKey): Promise<void>;
  /** Releases the media of each draft that is neither saved nor in `openDraftKeys`. */
  releaseOrphanedMedia(openDraftKeys: readonly string[]): Promise<void>;
}

export function createDraftRepository(driver: SqlDriver): DraftRepository {
  return {
    async findJson(draftKey) {
      const [row] = await driver.execute(
        'SELECT json FROM drafts WHERE draftKey = ?',
        [draftKey],
      );
      return row ? String(row.json) : null;
    },
    async saveJson(draftKey, json) {
      await driver.execute('INSERT OR REPLACE INTO drafts VALUES (?, ?)', [
        draftKey,
        json,
      ]);
    },
    async retainMedia(draftKey, mediaIds) {
      for (const mediaId of mediaIds) {
        await driver.execute(
          'INSERT OR IGNORE INTO draft_media VALUES (?, ?)',
          [mediaId, draftKey],
        );
      }
    },
    async delete(draftKey) {
      await driver.execute('DELETE FROM drafts WHERE draftKey = ?', [draftKey]);
      await driver.execute('DELETE FROM draft_media WHERE draftKey = ?', [
        draftKey,
      ]);
    },
    async releaseOrphanedMedia(openDraftKeys) {
      await driver.execute(
        `DELETE FROM draft_media WHERE draftKey NOT IN (
          SELECT draftKey FROM drafts UNION SELECT value FROM json_each(?)
        )`,
        [JSON.stringify(openDraftKeys)],
      );
    },
  };
}
