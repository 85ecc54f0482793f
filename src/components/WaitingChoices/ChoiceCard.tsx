import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BoardItem } from '../../domain/types';
import { PictureCard } from '../PictureCard';

interface ChoiceCardProps {
  choice: BoardItem;
  pictureSize: number;
  isSelected: boolean;
  onChoose(choice: BoardItem): void;
}

/** Memoized, so that a tap renders only the cards whose highlight changes. */
export const ChoiceCard = memo(function ChoiceCardContent({
  choice,
  onChoose,
  ...cardProps
}: ChoiceCardProps): ReactNode {
  return (
    <PictureCard
      label={choice.label}
      imageId={choice.imageId}
      onPress={() => onChoose(choice)}
      style={styles.card}
      {...cardProps}
    />
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
