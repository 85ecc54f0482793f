import { screen } from '@testing-library/react-native';
import type { FakePhone } from '../../dev/fakes/fakePhone';
import { getStarterTemplate } from '../../src/assets/readyMadeBoards';
import { getStockContent } from '../../src/assets/stock/stockContent';
import type { BoardOptions, ChildProfile } from '../../src/domain/types';
import type { Services } from '../../src/services';
import { openPlayer } from './boards';
import { renderApp, type RenderAppOptions, type TestApp } from './renderApp';
import { pressButton } from './userActions';

export const WAITING_BOARD_NAME = 'At the doctor';

/** A 60 s board with the choices "Read" and "Draw". */
export function createWaitingBoard(
  services: Services,
  profileId: string,
  options: Partial<BoardOptions> = {},
): Promise<string> {
  return services.boards.createBoard(profileId, {
    options: {
      ...getStarterTemplate('waiting', false).options,
      name: WAITING_BOARD_NAME,
      waitSeconds: 60,
      ...options,
    },
    items: ['Read', 'Draw'].map(label => ({
      ...getStockContent(label.toLowerCase()),
      label,
      role: 'choice',
      durationSeconds: null,
    })),
  });
}

export function updateProfile(
  services: Services,
  profileId: string,
  changes: Partial<ChildProfile>,
): Promise<void> {
  return services.database.write(({ profiles }) =>
    profiles.update(profileId, changes),
  );
}

/** Launches the app with one waiting board, and opens its player. */
export async function openWaitingPlayer(
  options: Partial<BoardOptions> = {},
  seed?: RenderAppOptions['seed'],
): Promise<TestApp> {
  const app = await renderApp({
    seed: async (services, context) => {
      await createWaitingBoard(services, context.profileId, options);
      await seed?.(services, context);
    },
  });
  await pressButton(WAITING_BOARD_NAME);
  return app;
}

/** What a screen reader says of the ring, such as "1:00 left". */
export function getRingLabel(): string {
  return screen.getByRole('timer').props['aria-label'];
}

interface SoundCounts {
  inApp: number;
  notification: number;
}

export function countSounds(phone: FakePhone): SoundCounts {
  return {
    inApp: phone.audioPlayer.playedNames.filter(name =>
      name.startsWith('timer_'),
    ).length,
    notification: phone.notificationScheduler.fired.filter(
      ({ hasSounded }) => hasSounded,
    ).length,
  };
}

/** Opens a schedule whose steps "Brush teeth" and "Get dressed" have 10 s timers. */
export async function openTimedSchedule(
  seed?: RenderAppOptions['seed'],
): Promise<TestApp> {
  const app = await renderApp({
    seed: async (services, context) => {
      await services.boards.createBoard(context.profileId, {
        options: {
          ...getStarterTemplate('schedule', false).options,
          name: 'Morning',
        },
        items: ['brush_teeth', 'get_dressed'].map(key => ({
          ...getStockContent(key),
          role: 'step',
          durationSeconds: 10,
        })),
      });
      await seed?.(services, context);
    },
  });
  await openPlayer(app, 'Morning');
  return app;
}
