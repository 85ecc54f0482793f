import { useMutation } from '@tanstack/react-query';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordingProgress } from '../../adapters/audioRecorder';
import { getStockContent } from '../../assets/stock/stockContent';
import type { DraftKey } from '../../domain/drafts';
import { getStockAudioId, getStockKey } from '../../domain/stockIds';
import { CAPTURE_MUTATION_KEY } from '../../hooks/queries/queryKeys';
import { useServices } from '../../hooks/useServices';
import type { RecordingControls } from '../../services/captureService';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { PermissionBanner } from '../PermissionBanner';
import { StockPicker } from '../StockPicker';
import { RecordingDialog } from './RecordingDialog';

interface AudioFieldProps {
  /** The draft that retains a new recording. */
  draftKey: DraftKey;
  audioId: string | null;
  /** The clip that "Built-in voice" picks without asking. */
  suggestedStockKey: string | null;
  /** Is called even if the app locked during the recording. */
  onChange(audioId: string | null): void;
}

const NO_PROGRESS: RecordingProgress = { elapsedMs: 0, level: 0 };

/** Built-in voice, an own recording, or no sound. */
export function AudioField({
  draftKey,
  audioId,
  suggestedStockKey,
  onChange,
}: AudioFieldProps): ReactNode {
  const { t } = useTranslation();
  const { capture } = useServices();
  const [isStockPickerOpen, setIsStockPickerOpen] = useState(false);
  const [controls, setControls] = useState<RecordingControls | null>(null);
  const [progress, setProgress] = useState(NO_PROGRESS);
  const recordingMutation = useMutation({
    mutationKey: CAPTURE_MUTATION_KEY,
    mutationFn: () =>
      capture.recordVoice(draftKey, {
        onStart: setControls,
        onProgress: setProgress,
      }),
    onMutate: () => setProgress(NO_PROGRESS),
    onSuccess: result =>
      result.status === 'recorded' && onChange(result.audioId),
    onSettled: () => setControls(null),
    meta: { errorMessage: t('capture.recordingFailed') },
  });

  const stockKey = audioId === null ? null : getStockKey(audioId);
  const isRecorded = audioId !== null && stockKey === null;
  // Trying another option must not lose a recording.
  const [recordingId, setRecordingId] = useState<string | null>(null);
  if (isRecorded && audioId !== recordingId) {
    setRecordingId(audioId);
  }
  const offeredStockKey = stockKey ?? suggestedStockKey;
  const words =
    offeredStockKey === null ? '' : getStockContent(offeredStockKey).label;

  function startRecording(): void {
    if (!recordingMutation.isPending) {
      recordingMutation.mutate();
    }
  }

  return (
    <>
      {recordingMutation.data?.status === 'denied' && (
        <PermissionBanner name="microphone" />
      )}
      <ListCard>
        <ListRow
          kind="radio"
          icon={Volume2}
          title={t('boardEditor.audio.stock')}
          description={words === '' ? undefined : t('capture.says', { words })}
          isChecked={stockKey !== null}
          onPress={() =>
            offeredStockKey === null
              ? setIsStockPickerOpen(true)
              : onChange(getStockAudioId(offeredStockKey))
          }
        />
        <ListRow
          kind="radio"
          icon={Mic}
          title={t('boardEditor.audio.recording')}
          description={t(
            recordingId === null ? 'capture.recordHint' : 'capture.recorded',
          )}
          isChecked={isRecorded}
          onPress={() =>
            recordingId === null ? startRecording() : onChange(recordingId)
          }
        />
        <ListRow
          kind="radio"
          icon={VolumeX}
          title={t('boardEditor.audio.none')}
          isChecked={audioId === null}
          onPress={() => onChange(null)}
        />
      </ListCard>
      {isRecorded && (
        <Button
          variant="outlined"
          size="compact"
          icon={Mic}
          label={t('capture.recordAgain')}
          onPress={startRecording}
        />
      )}
      {stockKey !== null && (
        <Button
          variant="outlined"
          size="compact"
          label={t('capture.otherWords')}
          onPress={() => setIsStockPickerOpen(true)}
        />
      )}
      {controls && <RecordingDialog progress={progress} controls={controls} />}
      {isStockPickerOpen && (
        <StockPicker
          title={t('capture.pickWords')}
          onPick={key => onChange(getStockAudioId(key))}
          onClose={() => setIsStockPickerOpen(false)}
        />
      )}
    </>
  );
}
