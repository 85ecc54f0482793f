import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { FeelingCard } from '../../domain/feelingSelection';
import type { SelectionStore } from '../../store/feelingSelectionStore';
import type { CardLayout } from '../../utils/feelingLayout';
import { Grid } from '../Grid';
import { PictureCard } from '../PictureCard';

interface FeelingCardsProps {
  store: SelectionStore;
  field: 'feeling' | 'helper';
  cards: readonly FeelingCard[];
  layout: CardLayout;
  onSelect(card: FeelingCard): void;
}

function SelectableCard({
  store,
  field,
  card,
  layout,
  onSelect,
}: Omit<FeelingCardsProps, 'cards'> & { card: FeelingCard }): ReactNode {
  const isSelected = useStore(
    store,
    selection => selection[field]?.id === card.id,
  );
  return (
    <PictureCard
      label={card.label}
      imageId={card.imageId}
      pictureSize={layout.pictureSize}
      isSelected={isSelected}
      onPress={() => onSelect(card)}
      style={styles.card}
    />
  );
}

/** The feelings or the helpers of a board, of which the child picks one. */
export function FeelingCards({
  cards,
  ...cardProps
}: FeelingCardsProps): ReactNode {
  const { t } = useTranslation();
  const { field, layout } = cardProps;
  return (
    <View role="radiogroup" aria-label={t(`feelings.questions.${field}`)}>
      <Grid columnCount={layout.columnCount} gap={layout.gap}>
        {cards.map(card => (
          <SelectableCard key={card.id} card={card} {...cardProps} />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
