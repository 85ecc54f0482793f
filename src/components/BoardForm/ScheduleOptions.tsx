import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardValues } from '../../domain/boardDraft';
import type { VisibleStepCount } from '../../domain/types';
import { updateBoardOptions } from '../../store/draftStore';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';

export function ScheduleOptions({
  values,
}: {
  values: BoardValues;
}): ReactNode {
  const { t } = useTranslation();
  const isResetDaily = values.options.resetPolicy === 'daily';
  return (
    <>
      <Section title={t('boardEditor.visibleSteps.title')}>
        <SegmentedControl<VisibleStepCount>
          label={t('boardEditor.visibleSteps.title')}
          options={[
            { value: null, label: t('boardEditor.visibleSteps.all') },
            { value: 2, label: t('boardEditor.visibleSteps.two') },
            { value: 1, label: t('boardEditor.visibleSteps.one') },
          ]}
          value={values.options.visibleStepCount}
          onChange={visibleStepCount =>
            updateBoardOptions({ visibleStepCount })
          }
        />
      </Section>
      <ListCard>
        <ListRow
          kind="switch"
          icon={Sunrise}
          title={t('boardEditor.dailyReset')}
          description={t('boardEditor.dailyResetDescription')}
          isChecked={isResetDaily}
          onPress={() =>
            updateBoardOptions({
              resetPolicy: isResetDaily ? 'manual' : 'daily',
            })
          }
        />
      </ListCard>
    </>
  );
}
