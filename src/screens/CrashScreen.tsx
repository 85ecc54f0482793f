import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BirdLogo } from '../components/BirdLogo';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { ThemeProvider } from '../theme';

/** Replaces the whole app, providers included, after an error during rendering. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeProvider>
      <SafeAreaProvider>
        <Screen>
          <StatusMessage
            artwork={<BirdLogo size={128} />}
            title={t('errors.crashTitle')}
            message={t('errors.crashMessage')}
          >
            <Button
              size="child"
              label={t('errors.crashAction')}
              onPress={resetErrorBoundary}
            />
          </StatusMessage>
        </Screen>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
