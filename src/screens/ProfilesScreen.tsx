import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../components/AppBar';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Grid } from '../components/Grid';
import { ProfileCard } from '../components/ProfileCard';
import { Screen } from '../components/Screen';
import {
  useCurrentProfile,
  useProfiles,
} from '../hooks/queries/profileQueries';
import { useLayout } from '../hooks/useLayout';
import type { RootScreenProps } from '../navigation/routes';
import { maxWidths } from '../theme';

const MIN_CARD_WIDTH = 156;
const MAX_COLUMN_COUNT = 3;

export function ProfilesScreen({
  navigation,
}: RootScreenProps<'Profiles'>): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const currentProfileId = useCurrentProfile().id;
  const { contentWidth, fontScale, isLarge } = useLayout();
  const fittingCardCount = Math.floor(
    Math.min(contentWidth, maxWidths.column) / (MIN_CARD_WIDTH * fontScale),
  );
  const columnCount = Math.max(
    1,
    Math.min(profiles.length, fittingCardCount, MAX_COLUMN_COUNT),
  );
  const avatarSize = isLarge ? 120 : 88;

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
      <Grid columnCount={columnCount}>
        {profiles.map(profile => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            isCurrent={profile.id === currentProfileId}
            avatarSize={avatarSize}
            onPress={() =>
              navigation.navigate('ProfileEditor', { profileId: profile.id })
            }
          />
        ))}
      </Grid>
      <AppText color="textSecondary" align="center">
        {t('profiles.explanation')}
      </AppText>
    </Screen>
  );
}
