import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '../../adapters';
import { openServices, type Services } from '../../services';
import { listProfileDraftKeys } from '../../store/profileDraftStore';
import { useThemeStore } from '../../store/themeStore';
import { logError, runDetached } from '../../utils/logError';
import { getPagedBoardsQuery } from './boardQueries';
import { profileKeys, settingsKeys } from './queryKeys';

/** Removes what the previous run left. Later writes and exports queue behind it. */
function startCleanup({ database, transfers }: Services): void {
  runDetached(
    'releaseOrphanedMedia',
    database.write(({ drafts }) =>
      drafts.releaseOrphanedMedia(listProfileDraftKeys()),
    ),
  );
  runDetached(
    'removeTemporaryDirectories',
    transfers.removeTemporaryDirectories(),
  );
}

/** Opens the services and loads what the first frame needs. */
export async function launchApp(
  adapters: Adapters,
  queryClient: QueryClient,
): Promise<Services> {
  const services = await openServices(adapters);
  const [settings] = await Promise.all([
    queryClient.fetchQuery({
      queryKey: settingsKeys.all,
      queryFn: services.settings.getSettings,
      gcTime: Infinity,
    }),
    queryClient.fetchQuery({
      queryKey: profileKeys.all,
      queryFn: services.profiles.listProfiles,
      gcTime: Infinity,
    }),
    // Boards must stay usable on a full device, so this failure does not stop the launch.
    services.schedules
      .applyDailyResets()
      .catch((error: unknown) => logError('applyDailyResets', error)),
  ]);
  await queryClient.prefetchInfiniteQuery(
    getPagedBoardsQuery(services.boards, settings.currentProfileId),
  );
  useThemeStore.setState({ preference: settings.theme });
  startCleanup(services);
  return services;
}
