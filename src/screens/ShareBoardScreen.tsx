import type { ReactNode } from 'react';
import { ExportPage } from '../components/ExportPage';
import type { RootScreenProps } from '../navigation/routes';

export function ShareBoardScreen({
  navigation,
  route,
}: RootScreenProps<'ShareBoard'>): ReactNode {
  return (
    <ExportPage
      scope={{ kind: 'board', boardId: route.params.boardId }}
      onBack={navigation.goBack}
    />
  );
}
