import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCurrentProfile,
  useProfiles,
} from '../../hooks/queries/profileQueries';
import { useUpdateSettings } from '../../hooks/queries/settingsQueries';
import { useLayout } from '../../hooks/useLayout';
import { useUnlockThen } from '../../hooks/useLock';
import { useUnlockedState } from '../../hooks/useUnlockedState';
import { getProfileName } from '../../utils/getProfileName';
import { ActionSheet } from '../ActionSheet';
import { Avatar } from '../Avatar';
import { SelectButton } from '../SelectButton';

/** What Home's header needs for the bird, the title and the lock. */
const RESERVED_HEADER_WIDTH = 210;

/** Shows nothing while there is only one child. */
export function ProfileSwitcher(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth } = useLayout();
  const profiles = useProfiles();
  const currentProfile = useCurrentProfile();
  const { mutate: updateSettings } = useUpdateSettings();
  const unlockThen = useUnlockThen();
  const [isOpen, setIsOpen] = useUnlockedState<true>();

  if (profiles.length < 2) {
    return null;
  }
  const name = getProfileName(currentProfile);
  return (
    <>
      <SelectButton
        label={t('profiles.switchFrom', { name })}
        value={name}
        leading={<Avatar imageId={currentProfile.imageId} size={28} />}
        onPress={() => unlockThen(() => setIsOpen(true))}
        style={{ maxWidth: contentWidth - RESERVED_HEADER_WIDTH }}
      />
      {isOpen && (
        <ActionSheet
          title={t('profiles.switchTitle')}
          onClose={() => setIsOpen(null)}
          actions={[
            ...profiles.map(profile => ({
              kind: 'radio' as const,
              title: getProfileName(profile),
              leading: <Avatar imageId={profile.imageId} size={40} />,
              isChecked: profile.id === currentProfile.id,
              onPress: () => updateSettings({ currentProfileId: profile.id }),
            })),
            {
              kind: 'link',
              title: t('profiles.manage'),
              icon: Users,
              onPress: () => navigation.navigate('Profiles'),
            },
          ]}
        />
      )}
    </>
  );
}
