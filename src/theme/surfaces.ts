import type { ViewStyle } from 'react-native';
import type { Colors } from './colors';
import { radii } from './metrics';

/** The look of a card, for any view or `Touchable`. */
export function getCardStyle(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.lg,
    borderWidth: 1,
    boxShadow: colors.cardShadow,
  };
}
