import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type {
  FeelingCard,
  SelectionField,
  SizeOption,
} from '../../domain/feelingSelection';
import { getStockAudioId } from '../../domain/stockIds';
import { useLayout } from '../../hooks/useLayout';
import type { PlayVoice } from '../../hooks/useVoice';
import {
  type SelectionStore,
  updateSelection,
} from '../../store/feelingSelectionStore';
import { spacing } from '../../theme';
import {
  getStepCardLayout,
  getStepMeterLayout,
} from '../../utils/feelingLayout';
import {
  type FeelingOptions,
  QUESTION_AUDIO_IDS,
} from '../../utils/feelingOptions';
import { runAfterRender } from '../../utils/runAfterRender';
import { AppText } from '../AppText';
import { FeelingCards } from '../FeelingCards';
import { SizeMeter } from '../SizeMeter';

interface FeelingStepProps {
  store: SelectionStore;
  field: SelectionField;
  options: FeelingOptions;
  isLastStep: boolean;
  playVoice: PlayVoice;
}

/** One question of the feelings player with its options, all spoken. */
export function FeelingStep({
  store,
  field,
  options,
  isLastStep,
  playVoice,
}: FeelingStepProps): ReactNode {
  const { t } = useTranslation();
  const layout = useLayout();

  useEffect(() => playVoice(QUESTION_AUDIO_IDS[field]), [field, playVoice]);

  function selectOption(option: FeelingCard | SizeOption): void {
    updateSelection(store, { [field]: option });
    runAfterRender(() =>
      playVoice(
        option.audioId,
        isLastStep ? getStockAudioId('prompt_is_this_right') : null,
      ),
    );
  }

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        layout.isShort && styles.shortContent,
      ]}
    >
      <AppText
        role="heading"
        accessibilityLiveRegion="polite"
        variant={layout.isShort ? 'heading' : 'title'}
        align="center"
      >
        {t(`feelings.questions.${field}`)}
      </AppText>
      {field === 'size' ? (
        <SizeMeter
          store={store}
          options={options.size}
          layout={getStepMeterLayout(layout)}
          onSelect={selectOption}
        />
      ) : (
        <FeelingCards
          store={store}
          field={field}
          cards={options[field]}
          layout={getStepCardLayout(layout, options[field].length)}
          onSelect={selectOption}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 12,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  shortContent: { gap: spacing.sm, paddingBottom: spacing.xs, paddingTop: 0 },
});
