import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isStepFinished } from '../../domain/schedule';
import type { BoardItem } from '../../domain/types';
import { useAdultAction } from '../../hooks/useLock';
import type { ScheduleActions } from '../../hooks/useScheduleActions';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { ActionSheet } from '../ActionSheet';
import { IconButton } from '../IconButton';
import type { ListRowProps } from '../ListRow';
import { StepPicture } from '../StepPicture';

interface ChangeOfPlanProps {
  steps: readonly BoardItem[];
  actions: ScheduleActions;
}

/** An adult marks a step "Not today" or puts one back. It is also the keyboard's way to undo. */
export function ChangeOfPlan({ steps, actions }: ChangeOfPlanProps): ReactNode {
  const { t } = useTranslation();
  const runAsAdult = useAdultAction();
  const [isOpen, setIsOpen] = useState(false);

  function getRow(step: BoardItem): ListRowProps {
    const title = getSpokenLabel(step);
    const isFinished = isStepFinished(step);
    const description = t(
      isFinished ? 'schedule.putBack' : 'schedule.markNotToday',
    );
    return {
      title,
      description,
      leading: <StepPicture step={step} size={44} />,
      onPress: () =>
        isFinished ? actions.restoreStep(step) : actions.skipStep(step),
    };
  }

  return (
    <>
      <IconButton
        variant="plain"
        color="textSecondary"
        label={t('schedule.changeOfPlan')}
        icon={CalendarX}
        onPress={() => runAsAdult(() => setIsOpen(true))}
      />
      {isOpen && (
        <ActionSheet
          title={t('schedule.changeOfPlan')}
          actions={steps.map(getRow)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
