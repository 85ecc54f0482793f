import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../components/ActionSheet';
import { Avatar } from '../components/Avatar';
import { ExportPage } from '../components/ExportPage';
import { Section } from '../components/Section';
import { SelectButton } from '../components/SelectButton';
import type { ChildProfile } from '../domain/types';
import { useProfiles } from '../hooks/queries/profileQueries';
import type { RootScreenProps } from '../navigation/routes';
import { getProfileName } from '../utils/getProfileName';

export function BackupScreen({
  navigation,
  route,
}: RootScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const { profileId } = route.params;
  const chosenProfile = profiles.find(({ id }) => id === profileId) ?? null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getScopeName(profile: ChildProfile | null): string {
    return profile ? getProfileName(profile) : t('backup.allChildren');
  }

  const scopePicker = profiles.length > 1 && (
    <Section title={t('backup.scope')}>
      <SelectButton
        label={t('backup.scopeLabel', { name: getScopeName(chosenProfile) })}
        value={getScopeName(chosenProfile)}
        leading={
          chosenProfile && <Avatar imageId={chosenProfile.imageId} size={32} />
        }
        onPress={() => setIsSheetOpen(true)}
      />
    </Section>
  );

  return (
    <>
      <ExportPage
        scope={{ kind: 'backup', profileId }}
        scopePicker={scopePicker}
        onBack={navigation.goBack}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('backup.scope')}
          actions={[null, ...profiles].map(profile => ({
            kind: 'radio',
            title: getScopeName(profile),
            leading: profile && <Avatar imageId={profile.imageId} size={40} />,
            icon: profile ? undefined : Users,
            isChecked: profile?.id === chosenProfile?.id,
            onPress: () =>
              navigation.setParams({ profileId: profile?.id ?? null }),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
