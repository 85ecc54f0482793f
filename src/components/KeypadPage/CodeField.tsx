import { type ReactNode, type RefObject, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { PASSCODE_LENGTH } from '../../domain/lockPolicy';
import { useConfirmationStore } from '../../store/confirmationStore';
import { useOverlayStore } from '../../store/overlayStore';
import { createThemedStyles, radii, spacing } from '../../theme';

interface CodeFieldProps {
  code: string;
  isInOverlay: boolean;
  onChange(code: string): void;
  inputRef: RefObject<TextInput | null>;
}

/** Only a confirmation or an urgent overlay can open above the passcode prompt. */
function useIsCovered(isInOverlay: boolean): boolean {
  const hasConfirmation = useConfirmationStore(
    ({ confirmation }) => confirmation !== null,
  );
  const hasOverlayAbove = useOverlayStore(({ entries }) =>
    entries.some(({ isUrgent }) => isUrgent || !isInOverlay),
  );
  return hasConfirmation || hasOverlayAbove;
}

/**
 * One dot for each digit, under an invisible text input. On a phone, only a
 * focused text input receives the keys of a hardware keyboard.
 */
export function CodeField({
  code,
  isInOverlay,
  onChange,
  inputRef,
}: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCovered = useIsCovered(isInOverlay);
  const digitCounts = { entered: code.length, total: PASSCODE_LENGTH };

  // A closing modal returns the focus to the button that opened it, after `autoFocus`.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frameId);
  }, [inputRef, isCovered]);

  return (
    <View>
      {/* Screen readers skip the invisible input, so the dots carry the count too. */}
      <View
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('passcode.entered', digitCounts)}
        style={styles.field}
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < code.length && styles.filledDot]}
          />
        ))}
      </View>
      {!isCovered && (
        <TextInput
          ref={inputRef}
          aria-label={t('passcode.field', digitCounts)}
          value={code}
          onChangeText={text =>
            onChange(text.replace(/\D/g, '').slice(0, PASSCODE_LENGTH))
          }
          autoFocus
          showSoftInputOnFocus={false}
          secureTextEntry
          keyboardType="number-pad"
          caretHidden
          contextMenuHidden
          autoComplete="off"
          importantForAutofill="no"
          submitBehavior="submit"
          style={styles.input}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { flexDirection: 'row', gap: 20, padding: spacing.sm },
  dot: {
    borderColor: colors.text,
    borderRadius: radii.round,
    borderWidth: 2,
    height: 18,
    width: 18,
  },
  filledDot: { backgroundColor: colors.text },
  input: { inset: 0, opacity: 0, position: 'absolute' },
}));
