import type { ReactNode } from 'react';
import { ClosedEditor } from '../components/ClosedEditor';
import { ItemForm } from '../components/ItemForm';
import type { RootScreenProps } from '../navigation/routes';
import { useDraftStore } from '../store/draftStore';

export function ItemEditorScreen({
  navigation,
}: RootScreenProps<'ItemEditor'>): ReactNode {
  const draft = useDraftStore(state => state.item);
  return draft ? (
    <ItemForm draft={draft} onBack={navigation.goBack} />
  ) : (
    <ClosedEditor />
  );
}
