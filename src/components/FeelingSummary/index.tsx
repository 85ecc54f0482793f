import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  type FeelingSelection,
  findHelperActivity,
  getChosenHelper,
} from '../../domain/feelingSelection';
import { getStockAudioId } from '../../domain/stockIds';
import { useLayout } from '../../hooks/useLayout';
import { useOnBackground } from '../../hooks/useOnBackground';
import type { PlayVoice } from '../../hooks/useVoice';
import type { SelectionStore } from '../../store/feelingSelectionStore';
import { fontScales, getRowShare, spacing } from '../../theme';
import { Button } from '../Button';
import { FeelingSlots } from '../FeelingSlots';
import { Picture } from '../Picture';
import { PlayerFrame } from '../PlayerFrame';
import { BreathingActivity } from './BreathingActivity';
import { CountingActivity } from './CountingActivity';
import { SummaryStage } from './SummaryStage';

interface FeelingSummaryProps {
  title: string;
  store: SelectionStore;
  playVoice: PlayVoice;
  /** The guard of the tap that saved the entry, so that its repeats press nothing here. */
  guardTap(action: () => void): void;
}

const ACTIVITY_COMPONENTS = {
  breathing: BreathingActivity,
  counting: CountingActivity,
};

/** "Thank you for telling me. I feel angry. It is big. I can…", without the parts that have no clip. */
function listSummaryAudioIds(selection: FeelingSelection): string[] {
  const sentences = [
    ['prompt_i_feel', selection.feeling],
    ['prompt_it_is', selection.size],
    ['prompt_i_can', getChosenHelper(selection)],
  ] as const;
  return [
    getStockAudioId('prompt_thank_you'),
    ...sentences.flatMap(([promptKey, option]) =>
      option?.audioId ? [getStockAudioId(promptKey), option.audioId] : [],
    ),
  ];
}

/** What both feelings players show once the entry is saved. */
export function FeelingSummary({
  title,
  store,
  playVoice,
  guardTap,
}: FeelingSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide, fontScale } = useLayout();
  const selection = useStore(store);
  const [isActivityRunning, setIsActivityRunning] = useState(false);
  const helper = getChosenHelper(selection);
  const card = helper ?? selection.feeling;
  const activity = helper && findHelperActivity(helper);
  const Activity =
    activity && isActivityRunning ? ACTIVITY_COMPONENTS[activity] : null;

  useEffect(
    () => playVoice(...listSummaryAudioIds(selection)),
    [selection, playVoice],
  );
  useOnBackground(() => setIsActivityRunning(false));

  const footer = (
    <View style={[styles.buttons, isWide && styles.buttonRow]}>
      {activity && (
        <Button
          variant="contrast"
          size="child"
          label={t(
            isActivityRunning
              ? 'feelings.stopActivity'
              : `feelings.startActivity.${activity}`,
          )}
          icon={isActivityRunning ? CircleStop : Play}
          onPress={() =>
            guardTap(() => setIsActivityRunning(!isActivityRunning))
          }
          style={
            isWide &&
            // With larger text, the activity's label needs more than half of the row.
            (fontScale > fontScales.md ? styles.wideButton : styles.button)
          }
        />
      )}
      <Button
        size="child"
        label={t('common.done')}
        icon={Check}
        onPress={() => guardTap(navigation.goBack)}
        style={isWide && styles.button}
      />
    </View>
  );

  return (
    <PlayerFrame title={title} footer={footer}>
      <FeelingSlots store={store} fields={['feeling', 'size']}>
        <ScrollView contentContainerStyle={styles.content}>
          {Activity ? (
            <Activity
              playVoice={playVoice}
              onEnd={() => setIsActivityRunning(false)}
            />
          ) : (
            <SummaryStage
              caption={t(
                helper
                  ? 'feelings.sentences.helper'
                  : 'feelings.sentences.feeling',
              )}
              title={card?.label ?? ''}
              renderContent={diameter => (
                <Picture
                  imageId={card?.imageId ?? null}
                  size={diameter * 0.66}
                  tile="never"
                />
              )}
            />
          )}
        </ScrollView>
      </FeelingSlots>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row' },
  button: getRowShare(3),
  wideButton: getRowShare(7),
});
