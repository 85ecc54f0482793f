import { type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { recordActivity } from '../../store/activityStore';
import { createThemedStyles } from '../../theme';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'role' | 'onFocus' | 'onBlur'
> {
  /** What a screen reader says. Null lets the text inside name the control. */
  label: string | null;
  /** The visible text that follows the label. It becomes part of the name. */
  detail?: string;
  role: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A click moves the focus too, and so does the dialog that it closes. Neither needs a ring. */
const POINTER_FOCUS_WINDOW_MS = 400;
let lastPointerTimeStamp = -Infinity;

function recordPointerEvent({ timeStamp }: { timeStamp: number }): void {
  lastPointerTimeStamp = timeStamp;
}

/** The base of every control: a role, a label, press feedback and a focus ring. */
export function Touchable({
  label,
  detail,
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);

  return (
    <Pressable
      aria-label={detail ? `${label}, ${detail}` : (label ?? undefined)}
      disabled={disabled}
      onPress={event => {
        // A screen reader or the Enter key presses without a touch.
        recordActivity();
        onPress?.(event);
      }}
      onPointerDown={recordPointerEvent}
      onPointerUp={recordPointerEvent}
      onFocus={({ timeStamp }) =>
        setHasKeyboardFocus(
          timeStamp - lastPointerTimeStamp > POINTER_FOCUS_WINDOW_MS,
        )
      }
      onBlur={() => setHasKeyboardFocus(false)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
        hasKeyboardFocus && styles.focused,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
  focused: {
    outlineColor: colors.focus,
    outlineOffset: 1,
    outlineStyle: 'solid',
    outlineWidth: 3,
  },
}));
