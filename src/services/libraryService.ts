import type { LibraryItem } from '../domain/types';
import type { CoreServices } from './coreServices';

/** The adult's own items. The Item Editor saves them through `DraftService`. */
export interface LibraryService {
  listItems(profileId: string): Promise<LibraryItem[]>;
  /** Boards keep their copies of the item. */
  deleteItem(itemId: string): Promise<void>;
}

export function createLibraryService({
  database,
  media,
}: CoreServices): LibraryService {
  return {
    listItems: profileId =>
      database.read(({ libraryItems }) =>
        libraryItems.listVisibleTo(profileId),
      ),
    async deleteItem(itemId) {
      await database.write(({ libraryItems }) => libraryItems.delete(itemId));
      await media.sweepUnreferenced();
    },
  };
}
