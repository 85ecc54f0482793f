import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCurrentProfile,
  useProfiles,
} from '../../hooks/queries/profileQueries';
import { useUpdateSettings } from '../../hooks/queries/settingsQueries';
import { useRunAfterUnlock } from '../../hooks/useLock';
import { useUnlockedState } from '../../hooks/useUnlockedState';
import { getProfileName } from '../../utils/getProfileName';
import { ActionSheet } from '../ActionSheet';
import { Avatar } from '../Avatar';
import { SelectButton } from '../SelectButton';

export function ProfileSwitcher({ maxWidth }: { maxWidth: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useProfiles();
  const currentProfile = useCurrentProfile();
  const { mutate: updateSettings } = useUpdateSettings();
  const runAfterUnlock = useRunAfterUnlock();
  const [isOpen, setIsOpen] = useUnlockedState<true>();

  const name = getProfileName(currentProfile);
  return (
    <>
      <SelectButton
        label={t('profiles.switchFrom', { name })}
        value={name}
        leading={<Avatar imageId={currentProfile.imageId} size={28} />}
        onPress={() => runAfterUnlock(() => setIsOpen(true))}
        style={{ maxWidth }}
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
