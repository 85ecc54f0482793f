import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisablePasscode } from '../../hooks/queries/lockQueries';
import {
  useSettings,
  useUpdateSettings,
} from '../../hooks/queries/settingsQueries';
import { requestConfirmation } from '../../store/confirmationStore';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

/** The passcode and child mode section of Settings. */
export function LockSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { passcodeEnabled, childMode } = useSettings();
  const updateSettings = useUpdateSettings();
  const disablePasscode = useDisablePasscode();

  function openPasscodeSetup(): void {
    navigation.navigate('PasscodeSetup');
  }

  function confirmDisable(): void {
    requestConfirmation({
      icon: LockOpen,
      title: t('settings.disableTitle'),
      message: t(
        childMode
          ? 'settings.disableMessageWithChildMode'
          : 'settings.disableMessage',
      ),
      confirmLabel: t('settings.disableConfirm'),
      onConfirm: () => disablePasscode.mutate(),
    });
  }

  return (
    <Section title={t('settings.lockSection')}>
      <ListCard>
        <ListRow
          kind="switch"
          icon={Lock}
          title={t('settings.passcode')}
          description={t('settings.passcodeDescription')}
          isChecked={passcodeEnabled}
          onPress={passcodeEnabled ? confirmDisable : openPasscodeSetup}
        />
        {passcodeEnabled && (
          <ListRow
            kind="link"
            icon={KeyRound}
            title={t('settings.changePasscode')}
            onPress={openPasscodeSetup}
          />
        )}
        <ListRow
          kind="switch"
          icon={Baby}
          title={t('settings.childMode')}
          description={t(
            passcodeEnabled
              ? 'settings.childModeWithPasscode'
              : 'settings.childModeDescription',
          )}
          isChecked={childMode}
          onPress={() => updateSettings.mutate({ childMode: !childMode })}
        />
      </ListCard>
    </Section>
  );
}
