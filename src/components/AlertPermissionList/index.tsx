import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  type AlertPermissionName,
  useAlertPermissions,
  useEnableAlertPermission,
} from '../../hooks/queries/timerQueries';
import { spacing, typography, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { Skeleton } from '../Skeleton';

interface PermissionRowProps {
  name: AlertPermissionName;
  isGranted: boolean;
}

function PermissionRow({ name, isGranted }: PermissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const enablePermission = useEnableAlertPermission();
  const Icon = isGranted ? CircleCheck : CircleAlert;
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.icon,
          { height: typography.label.lineHeight * fontScale },
        ]}
      >
        <Icon color={isGranted ? colors.success : colors.danger} size={24} />
      </View>
      <View style={styles.texts}>
        <AppText variant="label">{t(`timerSound.${name}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {isGranted ? t(`timerSound.${name}.on`) : t(`timer.${name}Denied`)}
        </AppText>
        {!isGranted && (
          <Button
            size="compact"
            label={t(`timerSound.${name}.turnOn`)}
            onPress={() => enablePermission.mutate(name)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

/** The state of each permission that a timer's notification needs. */
export function AlertPermissionList(): ReactNode {
  const { t } = useTranslation();
  const { data: permissions, isError, refetch } = useAlertPermissions();
  if (isError) {
    return (
      <Banner
        tone="error"
        icon={BellOff}
        message={t('timerSound.permissionsFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!permissions) {
    return <Skeleton rowCount={1} rowHeight={160} />;
  }
  return (
    <ListCard>
      <PermissionRow
        name="notifications"
        isGranted={permissions.notifications === 'granted'}
      />
      <PermissionRow
        name="exactAlarms"
        isGranted={permissions.areExactAlarmsAllowed}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: spacing.md },
  icon: { justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm, maxWidth: '100%' },
});
