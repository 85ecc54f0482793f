import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Adapters } from '../../adapters';
import { launchApp } from '../../hooks/queries/launchApp';
import { ServicesContext } from '../../hooks/useServices';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { LaunchSplash } from '../LaunchSplash';
import { LoadError } from '../LoadError';
import { Screen } from '../Screen';

interface ServicesProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

/** Opens the database, and shows `children` once it is ready. */
export function ServicesProvider({
  adapters,
  children,
}: ServicesProviderProps): ReactNode {
  const { t } = useTranslation();
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: ({ client }) => launchApp(adapters, client),
    // The connection stays open for the life of the process.
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });

  if (launch.isPending) {
    return <LaunchSplash />;
  }
  if (launch.isError) {
    return (
      <Screen>
        <LoadError
          title={t('errors.launchTitle')}
          message={getErrorMessage(launch.error, t('errors.launchMessage'))}
          onRetry={launch.refetch}
        />
      </Screen>
    );
  }
  return <ServicesContext value={launch.data}>{children}</ServicesContext>;
}
