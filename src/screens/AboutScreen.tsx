import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Speech from 'lucide-react-native/icons/speech';
import Type from 'lucide-react-native/icons/type';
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
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme';

const PRIVACY_TOPICS = [
  { key: 'collection', icon: ShieldCheck },
  { key: 'network', icon: WifiOff },
  { key: 'backup', icon: CloudOff },
] as const;

const LICENCES = [
  { key: 'pictures', icon: Images },
  { key: 'font', icon: Type },
  { key: 'icons', icon: Shapes },
  { key: 'voice', icon: Speech },
] as const;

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
    (typeof LICENCES)[number]['key'] | null
  >(null);
  return (
    <Section title={t('about.licencesTitle')}>
      <ListCard>
        {LICENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            kind="link"
            title={t(`about.licences.${key}.title`)}
            description={t(`about.licences.${key}.summary`)}
            onPress={() => setOpenLicence(key)}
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

function Brand(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const align = isShort ? undefined : 'center';
  return (
    <View style={[styles.brand, isShort && styles.shortBrand]}>
      <BirdLogo size={88} />
      <View style={styles.brandTexts}>
        <AppText variant="display" align={align}>
          {t('common.appName')}
        </AppText>
        <AppText align={align}>{t('about.tagline')}</AppText>
        <AppText variant="caption" color="textSecondary" align={align}>
          {t('about.version', { version })}
        </AppText>
      </View>
    </View>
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
      <Brand />
      <Columns first={<PrivacySection />} second={<LicenceSection />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  shortBrand: {
    flexDirection: 'row',
    gap: spacing.md,
    justifyContent: 'center',
    marginBottom: 0,
  },
  brandTexts: { flexShrink: 1, gap: spacing.xs },
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
