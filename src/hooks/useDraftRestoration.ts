import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { filterChangedDrafts } from '../domain/drafts';
import { hasOpenDraft, useDraftStore } from '../store/draftStore';
import { runDetached } from '../utils/logError';
import { useDraftAutosave } from './useDraftAutosave';
import { useIsLocked } from './useLock';
import { useServices } from './useServices';

/**
 * Reopens the editors of changed drafts, after a launch or a lock, once the app
 * is unlocked. Mounted in NavigationContainer, outside any screen.
 */
export function useDraftRestoration(): void {
  const { drafts } = useServices();
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const [hasLoadedDrafts, setHasLoadedDrafts] = useState(false);

  useDraftAutosave();

  useEffect(() => {
    async function loadDrafts(): Promise<void> {
      const storedDrafts = await drafts.loadDrafts();
      if (storedDrafts.board || storedDrafts.item) {
        useDraftStore.setState(storedDrafts);
        setHasLoadedDrafts(true);
      }
    }
    // The store outlives an Android activity, and is then newer than the database.
    if (!hasOpenDraft()) {
      runDetached('loadDrafts', loadDrafts());
    }
  }, [drafts]);

  const reopenEditors = useEffectEvent(() => {
    const isEditorOpen = navigation
      .getState()
      ?.routes.some(
        ({ name }) => name === 'BoardEditor' || name === 'ItemEditor',
      );
    if (isEditorOpen || !hasOpenDraft()) {
      return;
    }
    const changedDrafts = filterChangedDrafts(useDraftStore.getState());
    useDraftStore.setState(changedDrafts);
    if (changedDrafts.board) {
      navigation.navigate('BoardEditor');
    }
    if (changedDrafts.item) {
      navigation.navigate('ItemEditor');
    }
  });

  useEffect(() => {
    if (!isLocked) {
      reopenEditors();
    }
  }, [isLocked, hasLoadedDrafts]);
}
