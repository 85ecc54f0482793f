import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Archive from 'lucide-react-native/icons/archive';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Download from 'lucide-react-native/icons/download';
import Feather from 'lucide-react-native/icons/feather';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../components/AppBar';
import { Columns } from '../components/Columns';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { LockButton } from '../components/LockButton';
import { LockSettings } from '../components/LockSettings';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { THEME_PREFERENCES } from '../domain/types';
import { useCurrentProfile } from '../hooks/queries/profileQueries';
import {
  useSettings,
  useUpdateSettings,
} from '../hooks/queries/settingsQueries';
import { usePickImportFile } from '../hooks/usePickImportFile';

function ChildrenSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = useCurrentProfile();
  return (
    <Section title={t('settings.childrenSection')}>
      <ListCard>
        <ListRow
          kind="link"
          icon={Users}
          title={t('settings.children')}
          description={t('settings.childrenDescription')}
          onPress={() => navigation.navigate('Profiles')}
        />
        <ListRow
          kind="link"
          icon={Feather}
          title={t('settings.comfort')}
          description={
            name === ''
              ? t('settings.comfortDescription')
              : t('settings.comfortForChild', { name })
          }
          onPress={() =>
            navigation.navigate('ProfileEditor', { profileId: id })
          }
        />
      </ListCard>
    </Section>
  );
}

function TimerSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timerSound } = useSettings();
  return (
    <Section title={t('settings.timerSection')}>
      <ListCard>
        <ListRow
          kind="link"
          icon={BellRing}
          title={t('settings.timerSound')}
          description={t(`timerSound.names.${timerSound}`)}
          onPress={() => navigation.navigate('TimerSound')}
        />
      </ListCard>
    </Section>
  );
}

function ThemeSection(): ReactNode {
  const { t } = useTranslation();
  const { theme } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.theme')}>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={theme}
        onChange={value => updateSettings.mutate({ theme: value })}
      />
    </Section>
  );
}

function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const pickImportFile = usePickImportFile();
  return (
    <Section title={t('settings.backupSection')}>
      <ListCard>
        <ListRow
          kind="link"
          icon={Archive}
          title={t('settings.backupAll')}
          description={
            lastBackupAt === null
              ? t('settings.noBackup')
              : t('settings.lastBackup', { date: format(lastBackupAt, 'PP') })
          }
          onPress={() => navigation.navigate('Backup', { profileId: null })}
        />
        <ListRow
          kind="link"
          icon={Download}
          title={t('settings.import')}
          description={t('settings.importDescription')}
          onPress={pickImportFile}
        />
      </ListCard>
    </Section>
  );
}

function SupportSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.supportSection')}>
      <ListCard>
        <ListRow
          kind="link"
          icon={LifeBuoy}
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          kind="link"
          icon={ShieldCheck}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable
      header={<AppBar title={t('settings.title')} actions={<LockButton />} />}
    >
      <Columns
        first={
          <>
            <LockSettings />
            <ChildrenSection />
            <TimerSection />
          </>
        }
        second={
          <>
            <ThemeSection />
            <BackupSection />
            <SupportSection />
          </>
        }
      />
    </Screen>
  );
}
