import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { FeelingSlots } from '../components/FeelingSlots';
import { FeelingStep } from '../components/FeelingStep';
import { FeelingSummary } from '../components/FeelingSummary';
import { PlayerFrame } from '../components/PlayerFrame';
import {
  isSavable,
  SELECTION_FIELDS,
  type SelectionField,
} from '../domain/feelingSelection';
import type { BoardWithItems } from '../domain/types';
import { useSaveEntry } from '../hooks/queries/historyQueries';
import { useTapGuard } from '../hooks/useTapGuard';
import { useVoice } from '../hooks/useVoice';
import {
  createSelectionStore,
  type SelectionStore,
} from '../store/feelingSelectionStore';
import { getFeelingOptions } from '../utils/feelingOptions';

interface StepButtonProps {
  store: SelectionStore;
  field: SelectionField;
  isLastStep: boolean;
  onPress(): void;
}

function StepButton({
  store,
  field,
  isLastStep,
  onPress,
}: StepButtonProps): ReactNode {
  const { t } = useTranslation();
  const isAnswerMissing = useStore(
    store,
    selection => field !== 'helper' && selection[field] === null,
  );
  return (
    <Button
      size="child"
      label={t(isLastStep ? 'feelings.confirm' : 'feelings.next')}
      icon={isLastStep ? Check : ArrowRight}
      isIconTrailing={!isLastStep}
      isDisabled={isAnswerMissing}
      onPress={onPress}
    />
  );
}

export function FeelingsPlayerScreen({
  board,
  items,
}: BoardWithItems): ReactNode {
  const navigation = useNavigation();
  const playVoice = useVoice();
  const guardTap = useTapGuard();
  const { mutate: saveEntry, isSuccess: isSaved } = useSaveEntry(board);
  const [store] = useState(createSelectionStore);
  const [stepIndex, setStepIndex] = useState(0);

  const hasHelpers = items.some(item => item.role === 'helper');
  const fields = SELECTION_FIELDS.filter(
    name => name !== 'helper' || hasHelpers,
  );
  const field = fields[stepIndex] ?? 'feeling';
  const isLastStep = stepIndex === fields.length - 1;

  usePreventRemove(stepIndex > 0 && !isSaved, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      setStepIndex(stepIndex - 1);
    } else {
      navigation.dispatch(action);
    }
  });

  function finishStep(): void {
    const selection = store.getState();
    if (!isLastStep) {
      setStepIndex(stepIndex + 1);
    } else if (isSavable(selection)) {
      saveEntry(selection);
    }
  }

  if (isSaved) {
    return (
      <FeelingSummary
        title={board.name}
        store={store}
        playVoice={playVoice}
        guardTap={guardTap}
      />
    );
  }
  return (
    <PlayerFrame
      title={board.name}
      footer={
        <StepButton
          store={store}
          field={field}
          isLastStep={isLastStep}
          onPress={() => guardTap(finishStep)}
        />
      }
    >
      <FeelingSlots store={store} fields={fields} activeField={field}>
        <FeelingStep
          key={field}
          store={store}
          field={field}
          options={getFeelingOptions({ board, items })}
          isLastStep={isLastStep}
          playVoice={playVoice}
        />
      </FeelingSlots>
    </PlayerFrame>
  );
}
