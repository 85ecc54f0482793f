import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, getCardStyle, radii } from '../../theme';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import { StatusMessage } from '../StatusMessage';

interface EmptyHomeProps {
  isLocked: boolean;
  onCreate(): void;
  onImport(): void;
}

export function EmptyHome({
  isLocked,
  onCreate,
  onImport,
}: EmptyHomeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const artwork = (
    <View style={styles.cards}>
      <View style={[styles.card, styles.leftCard]}>
        <Illustration imageKey="brush_teeth" size={68} />
      </View>
      <View style={[styles.card, styles.middleCard]}>
        <Illustration imageKey="wait" size={68} />
      </View>
      <View style={[styles.card, styles.rightCard]}>
        <Illustration imageKey="happy" size={68} />
      </View>
    </View>
  );

  return (
    <StatusMessage
      artwork={artwork}
      title={t('home.emptyTitle')}
      message={t(isLocked ? 'home.emptyLockedMessage' : 'home.emptyMessage')}
    >
      {!isLocked && (
        <>
          <Button label={t('home.newBoard')} icon={Plus} onPress={onCreate} />
          <Button
            variant="outlined"
            label={t('home.importBoard')}
            icon={Download}
            onPress={onImport}
          />
        </>
      )}
    </StatusMessage>
  );
}

const useStyles = createThemedStyles(colors => ({
  cards: { flexDirection: 'row', paddingVertical: 12 },
  card: {
    ...getCardStyle(colors),
    alignItems: 'center',
    backgroundColor: colors.tileBadge,
    borderRadius: radii.xl,
    height: 110,
    justifyContent: 'center',
    width: 102,
  },
  leftCard: { marginTop: 14, transform: [{ rotate: '-10deg' }] },
  middleCard: { marginHorizontal: -8, zIndex: 1 },
  rightCard: { marginTop: 14, transform: [{ rotate: '10deg' }] },
}));
