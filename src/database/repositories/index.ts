import type { SqlDriver } from '../../adapters/sqlDriver';
import { type BoardRepository, createBoardRepository } from './boardRepository';
import { createDraftRepository, type DraftRepository } from './draftRepository';
import { createEntryRepository, type EntryRepository } from './entryRepository';
import { createItemRepository, type ItemRepository } from './itemRepository';
import {
  createLibraryRepository,
  type LibraryRepository,
} from './libraryRepository';
import { createMediaRepository, type MediaRepository } from './mediaRepository';
import {
  createProfileRepository,
  type ProfileRepository,
} from './profileRepository';
import {
  createSettingsRepository,
  type SettingsRepository,
} from './settingsRepository';
import { createTimerRepository, type TimerRepository } from './timerRepository';

export interface Repositories {
  boards: BoardRepository;
  drafts: DraftRepository;
  entries: EntryRepository;
  items: ItemRepository;
  libraryItems: LibraryRepository;
  mediaAssets: MediaRepository;
  profiles: ProfileRepository;
  settings: SettingsRepository;
  timers: TimerRepository;
}

export function createRepositories(driver: SqlDriver): Repositories {
  return {
    boards: createBoardRepository(driver),
    drafts: createDraftRepository(driver),
    entries: createEntryRepository(driver),
    items: createItemRepository(driver),
    libraryItems: createLibraryRepository(driver),
    mediaAssets: createMediaRepository(driver),
    profiles: createProfileRepository(driver),
    settings: createSettingsRepository(driver),
    timers: createTimerRepository(driver),
  };
}
