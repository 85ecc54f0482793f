import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../package.json';
import { AppBar } from '../components/AppBar';
import { AppText } from '../components/AppText';
import { BirdLogo } from '../components/BirdLogo';
import { Columns } from '../components/Columns';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Sheet } from '../components/Sheet';
import { TopicRow } from '../components/TopicRow';
import { spacing } from '../theme';

const PRIVACY_TOPICS = [
  { key: 'collection', icon: ShieldCheck },
  { key: 'network', icon: WifiOff },
  { key: 'backup', icon: CloudOff },
] as const;

const LICENCES = ['pictures', 'font', 'icons', 'voice'] as const;

function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('about.privacyTitle')}>
      <ListCard>
        {PRIVACY_TOPICS.map(({ key, icon }) => (
          <TopicRow
            key={key}
            icon={icon}
            title={t(`about.privacy.${key}.title`)}
            body={t(`about.privacy.${key}.body`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function LicenceSection(): ReactNode {
  const { t } = useTranslation();
  const [openLicence, setOpenLicence] = useState<
    (typeof LICENCES)[number] | null
  >(null);
  return (
    <Section title={t('about.licencesTitle')}>
      <ListCard>
        {LICENCES.map(licence => (
          <ListRow
            key={licence}
            kind="link"
            title={t(`about.licences.${licence}.title`)}
            description={t(`about.licences.${licence}.summary`)}
            onPress={() => setOpenLicence(licence)}
          />
        ))}
        <TopicRow
          icon={AudioLines}
          title={t('about.voice.title')}
          body={t('about.voice.body')}
        />
      </ListCard>
      {openLicence && (
        <Sheet
          title={t(`about.licences.${openLicence}.summary`)}
          onClose={() => setOpenLicence(null)}
        >
          <View tabIndex={0} style={styles.notice}>
            <AppText variant="caption">
              {t(`about.licences.${openLicence}.notice`)}
            </AppText>
          </View>
        </Sheet>
      )}
    </Section>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      isScrollable
      header={<AppBar title={t('about.title')} onBack={navigation.goBack} />}
    >
      <View style={styles.brand}>
        <BirdLogo size={88} />
        <AppText variant="display">{t('common.appName')}</AppText>
        <AppText align="center">{t('about.tagline')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('about.version', { version })}
        </AppText>
      </View>
      <Columns first={<PrivacySection />} second={<LicenceSection />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs },
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
