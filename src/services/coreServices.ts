import type { Adapters } from '../adapters';
import type { Database } from '../database/database';
import { type AudioService, createAudioService } from './audioService';
import { createMediaService, type MediaService } from './mediaService';
import { createSettingsService, type SettingsService } from './settingsService';
import { createSystemUiService, type SystemUiService } from './systemUiService';
import { createTransferService, type TransferService } from './transferService';

/** What the feature services are built on. */
export interface CoreServices {
  adapters: Adapters;
  database: Database;
  audio: AudioService;
  media: MediaService;
  settings: SettingsService;
  systemUi: SystemUiService;
  transfers: TransferService;
}

export function createCoreServices(
  adapters: Adapters,
  database: Database,
): CoreServices {
  const media = createMediaService(database, adapters.fileStorage);
  const systemUi = createSystemUiService();
  return {
    adapters,
    database,
    audio: createAudioService(adapters.audioPlayer, media),
    media,
    settings: createSettingsService(database),
    systemUi,
    transfers: createTransferService(adapters, systemUi),
  };
}
