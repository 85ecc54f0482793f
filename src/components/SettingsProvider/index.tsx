import { useSuspenseQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { ProfilesContext } from '../../hooks/queries/profileQueries';
import { profileKeys, settingsKeys } from '../../hooks/queries/queryKeys';
import { SettingsContext } from '../../hooks/queries/settingsQueries';
import { useServices } from '../../hooks/useServices';

/**
 * Observes the settings and the children once for the whole app, because a
 * query observer in each card slows every screen. The launch has loaded both,
 * so this never suspends.
 */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { data: settings } = useSuspenseQuery({
    queryKey: settingsKeys.all,
    queryFn: services.settings.getSettings,
  });
  const { data: profiles } = useSuspenseQuery({
    queryKey: profileKeys.all,
    queryFn: services.profiles.listProfiles,
  });
  return (
    <SettingsContext value={settings}>
      <ProfilesContext value={profiles}>{children}</ProfilesContext>
    </SettingsContext>
  );
}
