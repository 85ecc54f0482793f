import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../components/AppBar';
import { AppText } from '../components/AppText';
import { LoadError } from '../components/LoadError';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { SortableList } from '../components/SortableList';
import { SquareThumbnail } from '../components/SquareThumbnail';
import type { BoardSummary } from '../domain/types';
import { useAllBoards, useReorderBoards } from '../hooks/queries/boardQueries';
import { useBottomInset } from '../hooks/useBottomInset';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function ReorderBoardsScreen({
  navigation,
}: RootScreenProps<'ReorderBoards'>): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { data: storedBoards, isError, refetch } = useAllBoards();
  const { mutate: saveOrder } = useReorderBoards();
  // The list needs the new order at once, before it is stored.
  const [reorderedBoards, setReorderedBoards] = useState<BoardSummary[] | null>(
    null,
  );
  const boards = reorderedBoards ?? storedBoards;

  function reorderBoards(newOrder: BoardSummary[]): void {
    setReorderedBoards(newOrder);
    saveOrder(
      newOrder.map(board => board.id),
      { onError: () => setReorderedBoards(null) },
    );
  }

  return (
    <Screen
      width="column"
      header={<AppBar title={t('home.reorder')} onBack={navigation.goBack} />}
    >
      {isError && <LoadError onRetry={refetch} />}
      {!isError && !boards && <Skeleton rowCount={5} rowHeight={74} />}
      {!isError && boards && (
        <SortableList
          items={boards}
          onReorder={reorderBoards}
          bottomInset={bottomInset}
          header={
            <AppText color="textSecondary" style={styles.hint}>
              {t('home.reorderHint')}
            </AppText>
          }
          getRowContent={({ name, type, thumbnailId }) => ({
            title: name,
            details: [{ text: t(`boardTypes.${type}`) }],
            leading: (
              <SquareThumbnail type={type} imageId={thumbnailId} size={54} />
            ),
          })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
});
