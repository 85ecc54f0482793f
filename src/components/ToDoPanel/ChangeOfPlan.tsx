import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isStepFinished } from '../../domain/schedule';
import type { BoardItem } from '../../domain/types';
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

/** Marks a step "Not today" or puts one back. It is also the keyboard's way to undo. */
export function ChangeOfPlan({ steps, actions }: ChangeOfPlanProps): ReactNode {
  const { t } = useTranslation();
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
        isFinished ? actions.undoStep(step) : actions.skipStep(step),
    };
  }

  return (
    <>
      <IconButton
        variant="plain"
        color="textSecondary"
        label={t('schedule.changeOfPlan')}
        icon={CalendarX}
        onPress={() => setIsOpen(true)}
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
