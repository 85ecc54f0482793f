import Hourglass from 'lucide-react-native/icons/hourglass';
import Snail from 'lucide-react-native/icons/snail';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChildProfile } from '../../domain/types';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

const OPTIONS = [
  { field: 'isVoiceEnabled', icon: Volume2 },
  { field: 'isMotionReduced', icon: Snail },
  { field: 'isCountdownVisible', icon: Hourglass },
] as const;

type Comfort = Pick<ChildProfile, (typeof OPTIONS)[number]['field']>;

interface ComfortOptionsProps {
  comfort: Comfort;
  onChange(changes: Partial<Comfort>): void;
}

export function ComfortOptions({
  comfort,
  onChange,
}: ComfortOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {OPTIONS.map(({ field, icon }) => (
        <ListRow
          key={field}
          kind="switch"
          icon={icon}
          title={t(`profiles.comfortOptions.${field}.title`)}
          description={t(`profiles.comfortOptions.${field}.description`)}
          isChecked={comfort[field]}
          onPress={() => onChange({ [field]: !comfort[field] })}
        />
      ))}
    </ListCard>
  );
}
