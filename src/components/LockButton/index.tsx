import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLockNow } from '../../hooks/queries/lockQueries';
import { useIsLocked } from '../../hooks/useLock';
import { requestPasscode } from '../../store/lockStore';
import { IconButton } from '../IconButton';

/** The lock indicator in the header of Home and the players. */
export function LockButton(): ReactNode {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  const lockNow = useLockNow();
  return (
    <IconButton
      isForChild
      label={t(isLocked ? 'lock.unlock' : 'lock.lock')}
      icon={isLocked ? Lock : LockOpen}
      onPress={isLocked ? () => requestPasscode({ scope: 'session' }) : lockNow}
    />
  );
}
