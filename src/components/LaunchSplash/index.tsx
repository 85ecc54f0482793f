import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { BirdLogo } from '../BirdLogo';

/** Continues the native launch screen while the database opens. */
export function LaunchSplash(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.splash}
    >
      <BirdLogo size={160} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  splash: {
    alignItems: 'center',
    backgroundColor: colors.launchBackground,
    flex: 1,
    justifyContent: 'center',
  },
}));
