import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { FeelingCards } from '../components/FeelingCards';
import { FeelingSummary } from '../components/FeelingSummary';
import { PlayerFrame } from '../components/PlayerFrame';
import { SizeMeter } from '../components/SizeMeter';
import { SELECTION_FIELDS } from '../domain/feelingSelection';
import type { BoardWithItems } from '../domain/types';
import { useLayout } from '../hooks/useLayout';
import { useScaleSelection } from '../hooks/useScaleSelection';
import { useTapGuard } from '../hooks/useTapGuard';
import { useVoice } from '../hooks/useVoice';
import { getRowShare, spacing } from '../theme';
import { getScaleLayout, SCALE_HEADING_WIDTH } from '../utils/feelingLayout';
import { getFeelingOptions } from '../utils/feelingOptions';

export function FeelingsScaleScreen({
  board,
  items,
}: BoardWithItems): ReactNode {
  const { t } = useTranslation();
  const layout = useLayout();
  const playVoice = useVoice();
  const guardTap = useTapGuard();
  const { store, isFinished, selectOption } = useScaleSelection(
    board,
    playVoice,
    guardTap,
  );

  if (isFinished) {
    return (
      <FeelingSummary
        title={board.name}
        store={store}
        playVoice={playVoice}
        guardTap={guardTap}
      />
    );
  }
  const { isShort } = layout;
  const options = getFeelingOptions({ board, items });
  const rowLayouts = getScaleLayout(layout, options);
  return (
    <PlayerFrame isScrollable title={board.name}>
      <View style={styles.rows}>
        {SELECTION_FIELDS.map(field => (
          <View key={field} style={isShort ? styles.shortRow : styles.row}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={isShort ? 1 : undefined}
              style={isShort && styles.sideHeading}
            >
              {t(`feelings.sentences.${field}`)}
            </AppText>
            <View style={isShort && styles.sideOptions}>
              {field === 'size' ? (
                <SizeMeter
                  store={store}
                  options={options.size}
                  layout={rowLayouts.size}
                  onSelect={option => selectOption(field, option)}
                />
              ) : (
                <FeelingCards
                  store={store}
                  field={field}
                  cards={options[field]}
                  layout={rowLayouts[field]}
                  onSelect={card => selectOption(field, card)}
                />
              )}
            </View>
          </View>
        ))}
      </View>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, gap: spacing.sm, justifyContent: 'space-between' },
  row: { gap: spacing.xs },
  shortRow: { alignItems: 'center', flexDirection: 'row' },
  sideHeading: { width: SCALE_HEADING_WIDTH },
  sideOptions: getRowShare(1),
});
