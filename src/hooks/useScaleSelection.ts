import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  type FeelingCard,
  findMissingField,
  isSavable,
  type SelectionField,
  type SizeOption,
} from '../domain/feelingSelection';
import type { Board } from '../domain/types';
import {
  clearSelection,
  createSelectionStore,
  type SelectionStore,
  updateSelection,
} from '../store/feelingSelectionStore';
import { QUESTION_AUDIO_IDS } from '../utils/feelingOptions';
import { useSaveEntry } from './queries/historyQueries';
import { useOnBackground } from './useOnBackground';
import { useOnResume } from './useOnResume';
import { useServices } from './useServices';
import type { PlayVoice } from './useVoice';

/** After this long in the background, the next taps belong to a new entry. */
const SELECTION_TIMEOUT_MS = 10 * 60_000;

interface ScaleSelection {
  store: SelectionStore;
  /** True once an entry with all three fields is saved. */
  isFinished: boolean;
  selectOption(field: SelectionField, option: FeelingCard | SizeOption): void;
}

/**
 * Saves on the tap that fills the last of the three fields, in any order. A
 * feeling and a size alone are saved on leaving the screen or the app.
 */
export function useScaleSelection(
  board: Board,
  playVoice: PlayVoice,
  guardTap: (action: () => void) => void,
): ScaleSelection {
  const navigation = useNavigation();
  const { clock } = useServices().adapters;
  const { mutate, isPending, isError } = useSaveEntry(board);
  const [store] = useState(createSelectionStore);
  const [isFinished, setIsFinished] = useState(false);
  const backgroundedAt = useRef(0);

  function saveSelection(callbacks?: {
    onSuccess(): void;
    onError?(): void;
  }): void {
    const selection = store.getState();
    if (isSavable(selection) && !isFinished) {
      mutate(selection, callbacks);
    }
  }

  function selectOption(
    field: SelectionField,
    option: FeelingCard | SizeOption,
  ): void {
    const changes = { [field]: option };
    const missingField = findMissingField({ ...store.getState(), ...changes });
    if (missingField !== undefined) {
      updateSelection(store, changes);
      playVoice(option.audioId, QUESTION_AUDIO_IDS[missingField]);
      return;
    }
    guardTap(() => {
      if (!isPending) {
        updateSelection(store, changes);
        saveSelection({ onSuccess: () => setIsFinished(true) });
      }
    });
  }

  useEffect(() => playVoice(QUESTION_AUDIO_IDS.feeling), [playVoice]);

  useOnBackground(() => {
    backgroundedAt.current = clock.getTime();
    saveSelection();
  });

  useOnResume(() => {
    const backgroundMs = clock.getTime() - backgroundedAt.current;
    if (backgroundMs < SELECTION_TIMEOUT_MS || isFinished) {
      return;
    }
    if (isError) {
      saveSelection({ onSuccess: () => clearSelection(store) });
    } else {
      clearSelection(store);
    }
  });

  usePreventRemove(!isFinished, ({ data: { action } }) => {
    const leaveScreen = (): void => navigation.dispatch(action);
    if (!isSavable(store.getState())) {
      leaveScreen();
      return;
    }
    // A first failure keeps the choices. A second must not trap the child here.
    saveSelection({
      onSuccess: leaveScreen,
      onError: isError ? leaveScreen : undefined,
    });
  });

  return { store, isFinished, selectOption };
}
