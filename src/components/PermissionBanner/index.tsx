import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../adapters/permissions';
import { useServices } from '../../hooks/useServices';
import { runDetached } from '../../utils/logError';
import { Banner } from '../Banner';

/** Explains a denied permission and links to the system settings. */
export function PermissionBanner({
  name,
}: {
  name: PermissionName;
}): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices().adapters;
  return (
    <Banner
      icon={ShieldOff}
      message={t(`capture.denied.${name}`)}
      action={{
        label: t('common.openSettings'),
        onPress: () =>
          runDetached('openAppSettings', permissions.openAppSettings()),
      }}
    />
  );
}
