import type { Adapters } from '../adapters';
import { openDatabase } from '../database/database';
import { type ArchiveService, createArchiveService } from './archiveService';
import { type BoardService, createBoardService } from './boardService';
import { type CaptureService, createCaptureService } from './captureService';
import { type CoreServices, createCoreServices } from './coreServices';
import { createDraftService, type DraftService } from './draftService';
import { createHistoryService, type HistoryService } from './historyService';
import { createLibraryService, type LibraryService } from './libraryService';
import { createPasscodeService, type PasscodeService } from './passcodeService';
import { createPrintService, type PrintService } from './printService';
import { createProfileService, type ProfileService } from './profileService';
import { createScheduleService, type ScheduleService } from './scheduleService';
import { createTimerService, type TimerService } from './timerService';

export interface Services extends CoreServices {
  archives: ArchiveService;
  boards: BoardService;
  capture: CaptureService;
  drafts: DraftService;
  history: HistoryService;
  library: LibraryService;
  passcode: PasscodeService;
  printing: PrintService;
  profiles: ProfileService;
  schedules: ScheduleService;
  timers: TimerService;
}

/** Opens the database and builds the services. Starts no timeout or listener. */
export async function openServices(adapters: Adapters): Promise<Services> {
  const database = await openDatabase(await adapters.openSqlDriver());
  const core = createCoreServices(adapters, database);
  const capture = createCaptureService(core);
  const timers = createTimerService(core, capture);
  return {
    ...core,
    archives: createArchiveService(core),
    boards: createBoardService(core, timers),
    capture,
    drafts: createDraftService(core, timers),
    history: createHistoryService(core),
    library: createLibraryService(core),
    passcode: createPasscodeService(core),
    printing: createPrintService(core),
    profiles: createProfileService(core, timers),
    schedules: createScheduleService(core, timers),
    timers,
  };
}
