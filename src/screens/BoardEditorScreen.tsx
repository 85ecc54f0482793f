import type { ReactNode } from 'react';
import { BoardForm } from '../components/BoardForm';
import { ClosedEditor } from '../components/ClosedEditor';
import type { RootScreenProps } from '../navigation/routes';
import { useDraftStore } from '../store/draftStore';

export function BoardEditorScreen({
  navigation,
}: RootScreenProps<'BoardEditor'>): ReactNode {
  const draft = useDraftStore(state => state.board);

  function leaveAfterSave(): void {
    // A restored draft can open above the Import screen of an "Open with" file.
    if (navigation.getState().routes.at(-2)?.name === 'Import') {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }

  return draft ? (
    <BoardForm
      draft={draft}
      onBack={navigation.goBack}
      onSaved={leaveAfterSave}
    />
  ) : (
    <ClosedEditor />
  );
}
