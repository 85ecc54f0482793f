import {
  getReadyMadeBoards,
  getStarterTemplate,
} from '../../src/assets/readyMadeBoards';
import { openServices, type Services } from '../../src/services';
import type { FakePhone } from '../fakes/fakePhone';
import {
  createSampleBoards,
  createSampleChild,
  type SampleBoardIds,
} from '../sampleData';
import type { BrowserPhone } from './browserPhone';

export interface SeedContext {
  services: Services;
  phone: FakePhone;
  /** The current child. */
  profileId: string;
  getReadyMadeBoards: typeof getReadyMadeBoards;
  getStarterTemplate: typeof getStarterTemplate;
  /** One board of each type and three weeks of feelings, for the current child. */
  createSampleBoards(): Promise<SampleBoardIds>;
  /** A second child with boards of their own. Returns the child's id. */
  createSampleChild(): Promise<string>;
}

/** What the control panel and the browser tests use, as `window.daybirdPreview`. */
export interface PreviewApi {
  phone: FakePhone;
  /** Kills the app and runs `seed` on the real services. Reload the page afterwards. */
  seed<Result>(
    seed: (context: SeedContext) => Promise<Result>,
  ): Promise<Result>;
  /** Kills the app and erases the phone. Reload the page afterwards. */
  eraseData(): Promise<void>;
}

declare global {
  interface Window {
    daybirdPreview: PreviewApi;
  }
}

export function createPreviewApi({
  phone,
  persistence,
}: BrowserPhone): PreviewApi {
  return {
    phone,
    eraseData: () => persistence.eraseState(),
    seed: async seed => {
      phone.killProcess();
      const services = await openServices(phone.createAdapters());
      const { currentProfileId: profileId } =
        await services.settings.getSettings();
      const result = await seed({
        services,
        phone,
        profileId,
        getReadyMadeBoards,
        getStarterTemplate,
        createSampleBoards: () =>
          createSampleBoards(services, profileId, phone.clock.getTime()),
        createSampleChild: () => createSampleChild(services),
      });
      await persistence.saveSnapshot();
      return result;
    },
  };
}
