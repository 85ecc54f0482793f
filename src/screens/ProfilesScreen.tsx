import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../components/AppBar';
import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import {
  useCurrentProfile,
  useProfiles,
} from '../hooks/queries/profileQueries';
import type { RootScreenProps } from '../navigation/routes';
import { getProfileName } from '../utils/getProfileName';

export function ProfilesScreen({
  navigation,
}: RootScreenProps<'Profiles'>): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const currentProfileId = useCurrentProfile().id;

  return (
    <Screen
      isScrollable
      width="column"
      header={<AppBar title={t('profiles.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('profiles.add')}
          icon={Plus}
          onPress={() =>
            navigation.navigate('ProfileEditor', { profileId: null })
          }
        />
      }
    >
      <AppText color="textSecondary">{t('profiles.explanation')}</AppText>
      <ListCard>
        {profiles.map(profile => (
          <ListRow
            key={profile.id}
            kind="link"
            title={getProfileName(profile)}
            description={
              profile.id === currentProfileId
                ? t('profiles.current')
                : undefined
            }
            leading={<Avatar imageId={profile.imageId} size={56} />}
            onPress={() =>
              navigation.navigate('ProfileEditor', { profileId: profile.id })
            }
          />
        ))}
      </ListCard>
    </Screen>
  );
}
