import { useEffect, useEffectEvent, useState } from 'react';
import { getStockAudioId } from '../../domain/stockIds';
import type { PlayVoice } from '../../hooks/useVoice';

export interface ActivityProps {
  playVoice: PlayVoice;
  onEnd(): void;
}

/** Plays one of `clipKeys` every `stepDurationMs`, and returns the index of the current one. */
export function useSpokenSteps(
  clipKeys: readonly string[],
  stepDurationMs: number,
  { playVoice, onEnd }: ActivityProps,
): number {
  const [stepIndex, setStepIndex] = useState(0);
  const finishStep = useEffectEvent(() =>
    stepIndex + 1 < clipKeys.length ? setStepIndex(stepIndex + 1) : onEnd(),
  );

  useEffect(() => {
    playVoice(getStockAudioId(clipKeys[stepIndex] ?? ''));
    const timeout = setTimeout(() => finishStep(), stepDurationMs);
    return () => clearTimeout(timeout);
  }, [clipKeys, playVoice, stepDurationMs, stepIndex]);

  return stepIndex;
}
