import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../components/AppBar';
import { Columns } from '../components/Columns';
import { ListCard } from '../components/ListCard';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { TopicRow } from '../components/TopicRow';

const TOPIC_ICONS = {
  boards: LayoutGrid,
  alerts: BellOff,
  backup: Archive,
  lock: Lock,
  forgot: KeyRound,
  android: Pin,
  ios: TabletSmartphone,
};

interface TopicSectionProps {
  title: string;
  topics: (keyof typeof TOPIC_ICONS)[];
}

function TopicSection({ title, topics }: TopicSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <ListCard>
        {topics.map(topic => (
          <TopicRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={t(`help.topics.${topic}.title`)}
            body={t(`help.topics.${topic}.body`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      isScrollable
      header={<AppBar title={t('help.title')} onBack={navigation.goBack} />}
    >
      <Columns
        first={
          <TopicSection
            title={t('help.boardsSection')}
            topics={['boards', 'alerts', 'backup']}
          />
        }
        second={
          <TopicSection
            title={t('help.lockSection')}
            topics={['lock', 'android', 'ios', 'forgot']}
          />
        }
      />
    </Screen>
  );
}
