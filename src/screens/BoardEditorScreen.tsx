import type { ReactNode } from 'react';
import { BoardForm } from '../components/BoardForm';
import { ClosedEditor } from '../components/ClosedEditor';
import type { RootScreenProps } from '../navigation/routes';
import { useDraftStore } from '../store/draftStore';

export function BoardEditorScreen({
  navigation,
}: RootScreenProps<'BoardEditor'>): ReactNode {
  const draft = useDraftStore(state => state.board);
  return draft ? (
    <BoardForm
      draft={draft}
      onBack={navigation.goBack}
      onSaved={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  ) : (
    <ClosedEditor />
  );
}
