import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import {
  CARD_GAP,
  createThemedStyles,
  getCardStyle,
  getRowShare,
  radii,
  spacing,
  touchTargets,
  useTheme,
} from '../../theme';
import { ActionSheet } from '../ActionSheet';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import type { ListRowProps } from '../ListRow';
import { Touchable } from '../Touchable';

export const DRAG_HANDLE_WIDTH = touchTargets.adult;

/** Per unit of font scale. A narrower row shows its picture above its text. */
const MIN_INLINE_ROW_WIDTH = 185;

export interface RowContent {
  title: string;
  /** The parts of the subtitle. */
  details: readonly { text: string; icon?: LucideIcon }[];
  /** A picture of about 56 dp. */
  leading: ReactNode;
  /** Listed in the menu after Move up and Move down. */
  actions?: readonly ListRowProps[];
  /** Opens the menu by default. */
  onPress?(): void;
}

export interface SortableRowProps extends RowContent {
  index: number;
  rowCount: number;
  onMove(targetIndex: number): void;
  /** Without it the row has no drag handle. */
  onDragStart?(): void;
  isDragging?: boolean;
  isMenuOpen: boolean;
  onMenuChange(isOpen: boolean): void;
}

/** A card whose menu and accessibility actions move it within its list. */
export function SortableRow({
  title,
  details,
  leading,
  actions = [],
  onPress,
  index,
  rowCount,
  onMove,
  onDragStart,
  isDragging = false,
  isMenuOpen,
  onMenuChange,
}: SortableRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { columnWidth, fontScale } = useLayout();
  const isStacked = columnWidth < MIN_INLINE_ROW_WIDTH * fontScale;

  const menuActions = [
    index > 0 && {
      title: t('common.moveUp'),
      icon: ArrowUp,
      onPress: () => onMove(index - 1),
    },
    index < rowCount - 1 && {
      title: t('common.moveDown'),
      icon: ArrowDown,
      onPress: () => onMove(index + 1),
    },
    ...actions,
  ].filter(action => action !== false);

  return (
    <View style={[styles.row, isDragging && styles.dragging]}>
      {onDragStart && (
        <View
          aria-hidden
          testID={`drag-handle-${title}`}
          onStartShouldSetResponder={() => true}
          onResponderGrant={() => onDragStart()}
          style={styles.handle}
        >
          <GripVertical color={colors.textSecondary} size={22} />
        </View>
      )}
      <Touchable
        role="button"
        label={title}
        detail={details.map(({ text }) => text).join(', ')}
        accessibilityActions={menuActions.map(action => ({
          name: action.title,
          label: action.title,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          menuActions
            .find(action => action.title === nativeEvent.actionName)
            ?.onPress()
        }
        onPress={() => (onPress ? onPress() : onMenuChange(true))}
        style={[
          styles.content,
          isStacked ? styles.stacked : styles.inline,
          !onDragStart && styles.contentWithoutHandle,
        ]}
      >
        {leading}
        <View style={[styles.texts, !isStacked && styles.rowTexts]}>
          <AppText variant="label">{title}</AppText>
          <View style={styles.details}>
            {details.map(({ text, icon: Icon }) => (
              <View key={text} style={styles.detail}>
                {Icon && <Icon color={colors.textSecondary} size={15} />}
                <AppText
                  variant="caption"
                  color="textSecondary"
                  style={styles.detailText}
                >
                  {text}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        color="textSecondary"
        label={t('common.optionsFor', { name: title })}
        icon={EllipsisVertical}
        onPress={() => onMenuChange(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={title}
          actions={menuActions}
          onClose={() => onMenuChange(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { ...getCardStyle(colors), alignItems: 'center', flexDirection: 'row' },
  dragging: { borderColor: colors.contrast, boxShadow: colors.floatingShadow },
  handle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    cursor: 'pointer',
    justifyContent: 'center',
    width: DRAG_HANDLE_WIDTH,
  },
  content: { borderRadius: radii.lg, flex: 1, paddingVertical: spacing.sm },
  inline: { alignItems: 'center', flexDirection: 'row', gap: CARD_GAP },
  stacked: { gap: spacing.xs, paddingTop: CARD_GAP },
  contentWithoutHandle: { paddingLeft: spacing.sm },
  texts: { gap: 2 },
  rowTexts: getRowShare(1),
  details: { columnGap: CARD_GAP, flexDirection: 'row', flexWrap: 'wrap' },
  detail: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
  },
  detailText: { flexShrink: 1 },
}));
