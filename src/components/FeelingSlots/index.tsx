import { memo, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type {
  FeelingCard,
  SelectionField,
  SizeOption,
} from '../../domain/feelingSelection';
import { useLayout } from '../../hooks/useLayout';
import type { SelectionStore } from '../../store/feelingSelectionStore';
import {
  createThemedStyles,
  fontScales,
  getCardStyle,
  maxWidths,
  spacing,
} from '../../theme';
import { SLOT_COLUMN_WIDTH } from '../../utils/feelingLayout';
import { formatSize } from '../../utils/feelingOptions';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { Picture } from '../Picture';

interface FeelingSlotsProps {
  store: SelectionStore;
  fields: readonly SelectionField[];
  /** The field that the child is picking now. */
  activeField?: SelectionField;
}

const PICTURE_SIZE = 44;

/** A small copy of the meter, filled up to the chosen size. */
function SizeIcon({ size, sizeLevels }: SizeOption): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.sizeIcon}>
      {Array.from({ length: sizeLevels }, (_level, index) => (
        <View
          key={index}
          style={[
            styles.sizeBar,
            index < size && styles.filledBar,
            { height: (PICTURE_SIZE * (index + 1)) / sizeLevels },
          ]}
        />
      ))}
    </View>
  );
}

function getValueName(value: FeelingCard | SizeOption): string {
  return 'size' in value ? formatSize(value) : getSpokenLabel(value);
}

interface SlotProps {
  field: SelectionField;
  value: FeelingCard | SizeOption | null;
  isActive: boolean;
}

const Slot = memo(function SlotContent({
  field,
  value,
  isActive,
}: SlotProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useLayout();
  const text = value?.label ?? t(`feelings.slots.${field}`);

  return (
    <View
      accessible
      role="img"
      aria-label={
        value
          ? `${t(`feelings.sentences.${field}`)} ${getValueName(value)}`
          : text
      }
      style={[
        styles.slot,
        isShort && styles.shortSlot,
        value || isActive ? styles.card : styles.empty,
        isActive && styles.active,
      ]}
    >
      {value &&
        ('size' in value ? (
          <SizeIcon {...value} />
        ) : (
          <Picture imageId={value.imageId} size={PICTURE_SIZE} />
        ))}
      {text !== '' && (
        <AppText
          variant="tiny"
          color={value || isActive ? 'text' : 'textSecondary'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={fontScales.sm}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </View>
  );
});

/** The tapped card answers first; its copy here may follow a frame later. */
function DeferredSlot({
  store,
  ...slotProps
}: Omit<SlotProps, 'value'> & { store: SelectionStore }): ReactNode {
  const value = useStore(store, selection => selection[slotProps.field]);
  return <Slot value={useDeferredValue(value)} {...slotProps} />;
}

/** What the child has picked so far: above `children`, or beside them in a short window. */
export function FeelingSlots({
  store,
  fields,
  activeField,
  children,
}: FeelingSlotsProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <View style={[styles.fill, isShort && styles.sideBySide]}>
      <View style={isShort ? styles.column : styles.row}>
        {fields.map(field => (
          <DeferredSlot
            key={field}
            store={store}
            field={field}
            isActive={field === activeField}
          />
        ))}
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  row: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: maxWidths.column,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    width: '100%',
  },
  column: {
    gap: spacing.sm,
    marginLeft: spacing.md,
    paddingVertical: spacing.xs,
    width: SLOT_COLUMN_WIDTH,
  },
  slot: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: 92,
    padding: spacing.xs,
  },
  shortSlot: { flexDirection: 'row', gap: spacing.sm, minHeight: 0 },
  card: { ...getCardStyle(colors), borderWidth: 2 },
  active: {
    borderColor: colors.accent,
    boxShadow: `0px 0px 0px 1px ${colors.accent}`,
  },
  empty: {
    borderColor: colors.borderStrong,
    borderRadius: spacing.md,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  sizeIcon: { alignItems: 'flex-end', flexDirection: 'row', gap: 3 },
  sizeBar: { backgroundColor: colors.track, borderRadius: 3, width: 9 },
  filledBar: { backgroundColor: colors.chart },
}));
