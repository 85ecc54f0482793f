import type { Repositories } from '../../database/repositories';
import { type ArchiveContent, isBackup } from '../../domain/archive/types';
import { MAX_PROFILE_NAME_LENGTH } from '../../domain/limits';
import { getUniqueName } from '../../domain/text';
import type { ChildProfile, LibraryItem } from '../../domain/types';
import { createId } from '../../utils/createId';
import { getProfileName } from '../../utils/getProfileName';
import { createBoardNamer } from '../boardService';

function sortBySortIndex<Entity extends { sortIndex: number }>(
  entities: readonly Entity[],
): Entity[] {
  return [...entities].sort(
    (first, second) => first.sortIndex - second.sortIndex,
  );
}

/** The default child, while it has no name, picture, board or library item. */
async function findEmptyDefaultProfile(
  { boards, libraryItems }: Repositories,
  profiles: readonly ChildProfile[],
): Promise<ChildProfile | null> {
  const profile = profiles.find(
    ({ name, imageId }) => name === '' && imageId === null,
  );
  if (!profile) {
    return null;
  }
  const ownBoards = await boards.listByProfile(profile.id);
  const visibleItems = await libraryItems.listVisibleTo(profile.id);
  const isEmpty =
    ownBoards.length === 0 &&
    visibleItems.every(item => item.profileId === null);
  return isEmpty ? profile : null;
}

/** Adds `archivedProfiles` as new children, and returns their ids by archived id. */
async function insertProfiles(
  repositories: Repositories,
  archivedProfiles: readonly ChildProfile[],
): Promise<Map<string, string>> {
  const profiles = await repositories.profiles.listAll();
  const emptyProfile = await findEmptyDefaultProfile(repositories, profiles);
  const usedNames = new Set(
    profiles.filter(profile => profile !== emptyProfile).map(getProfileName),
  );
  const firstSortIndex = (profiles.at(-1)?.sortIndex ?? -1) + 1;

  const newIds = new Map<string, string>();
  for (const [index, archived] of sortBySortIndex(archivedProfiles).entries()) {
    const visibleName = getProfileName(archived);
    const name = usedNames.has(visibleName)
      ? getUniqueName(visibleName, usedNames, MAX_PROFILE_NAME_LENGTH)
      : archived.name;
    usedNames.add(getProfileName({ name }));

    // Reusing the empty child's id keeps an open draft of that child valid.
    const reusedId = index === 0 ? emptyProfile?.id : undefined;
    const id = reusedId ?? createId();
    const profile = {
      ...archived,
      id,
      name,
      sortIndex: firstSortIndex + index,
    };
    if (reusedId === undefined) {
      await repositories.profiles.insert([profile]);
    } else {
      await repositories.profiles.update(id, profile);
    }
    newIds.set(archived.id, id);
  }
  return newIds;
}

/** Appends `boards` to the Home of `profileId`, with their history. */
async function insertBoards(
  repositories: Repositories,
  profileId: string,
  { boards, feelingEntries }: Pick<ArchiveContent, 'boards' | 'feelingEntries'>,
): Promise<void> {
  const reserveName = await createBoardNamer(repositories, profileId);
  const firstSortIndex = await repositories.boards.getNextSortIndex(profileId);
  await repositories.boards.insert(
    sortBySortIndex(boards).map((board, index) => ({
      ...board,
      profileId,
      name: reserveName(board.name),
      sortIndex: firstSortIndex + index,
    })),
  );

  const boardIds = new Set(boards.map(board => board.id));
  await repositories.entries.insert(
    feelingEntries
      .filter(entry => boardIds.has(entry.boardId))
      .map(entry => ({ ...entry, profileId })),
  );
}

/**
 * An item for all children was meant for the archive's children. When the device
 * has others too, each of `importedProfileIds` gets its own copy instead.
 */
async function insertLibraryItems(
  { libraryItems, profiles }: Repositories,
  items: readonly LibraryItem[],
  importedProfileIds: readonly string[],
): Promise<void> {
  const hasOtherProfiles =
    (await profiles.listAll()).length > importedProfileIds.length;
  await libraryItems.insert(
    items.flatMap(item =>
      item.profileId === null && hasOtherProfiles
        ? importedProfileIds.map(profileId => ({
            ...item,
            id: createId(),
            profileId,
          }))
        : item,
    ),
  );
}

async function hasAnyBoard({
  boards,
  profiles,
}: Repositories): Promise<boolean> {
  for (const { id } of await profiles.listAll()) {
    if ((await boards.listSummaries(id, 0, 1)).length > 0) {
      return true;
    }
  }
  return false;
}

/**
 * Writes `content`, whose records and media already have their new ids. A
 * backup's boards go to new children, and any other boards to the current child.
 */
export async function insertContent(
  repositories: Repositories,
  content: ArchiveContent,
): Promise<void> {
  const { currentProfileId } = await repositories.settings.get();
  const preferences = (await hasAnyBoard(repositories))
    ? {}
    : content.preferences;
  const profileIds = isBackup(content)
    ? await insertProfiles(repositories, content.profiles)
    : new Map<string, string>();
  const [defaultOwnerId = currentProfileId] = profileIds.values();
  const getOwnerId = (archivedId: string | null): string =>
    profileIds.get(archivedId ?? '') ?? defaultOwnerId;

  const ownerIds = new Set(
    content.boards.map(board => getOwnerId(board.profileId)),
  );
  for (const ownerId of ownerIds) {
    await insertBoards(repositories, ownerId, {
      boards: content.boards.filter(
        board => getOwnerId(board.profileId) === ownerId,
      ),
      feelingEntries: content.feelingEntries,
    });
  }
  await repositories.items.insert(content.items);
  await insertLibraryItems(
    repositories,
    content.libraryItems.map(item => ({
      ...item,
      profileId: item.profileId && getOwnerId(item.profileId),
    })),
    isBackup(content) ? [...profileIds.values()] : [currentProfileId],
  );

  // Home then opens on the imported boards.
  const [visibleProfileId = defaultOwnerId] = ownerIds;
  await repositories.settings.update({
    ...preferences,
    currentProfileId: visibleProfileId,
  });
}
