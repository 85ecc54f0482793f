import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { PASSCODE_LENGTH } from '../../domain/lockPolicy';
import { useLayout } from '../../hooks/useLayout';
import { CARD_GAP, fontScales, spacing, typography } from '../../theme';
import { AppBar } from '../AppBar';
import { AppText } from '../AppText';
import { Illustration } from '../Illustration';
import { Screen } from '../Screen';
import { CodeError } from './CodeError';
import { CodeField } from './CodeField';
import { DigitKeys } from './DigitKeys';
import { getKeypadMetrics } from './keypadMetrics';

interface KeypadPageProps {
  title: string;
  instruction: string;
  /** The spelled-out digits to enter. */
  words?: string;
  /** Why the last code was refused. Hidden once a new digit is entered. */
  error?: string;
  isDisabled?: boolean;
  /** Ignores input, and shows the submitted code, while that code is processed. */
  isBusy: boolean;
  isInOverlay?: boolean;
  footer?: ReactNode;
  onSubmit(code: string): void;
  onBack(): void;
}

const TEXT_WIDTH = 340;
const ERROR_LINE_HEIGHT = typography.captionStrong.lineHeight;

/** A whole page that takes a 4-digit code from its keys or a hardware keyboard. */
export function KeypadPage({
  title,
  instruction,
  words,
  error,
  isDisabled = false,
  isBusy,
  isInOverlay = false,
  footer,
  onSubmit,
  onBack,
}: KeypadPageProps): ReactNode {
  const layout = useLayout();
  const { isShort, isWide, fontScale } = layout;
  const { keySize, rowGap, padlockSize } = getKeypadMetrics(layout);
  const textWidth = { maxWidth: TEXT_WIDTH * fontScale };
  // The space is reserved, so that the keys stay still when an error appears.
  const errorLineCount = fontScale > fontScales.md && !isWide ? 2 : 1;
  const errorHeight = errorLineCount * ERROR_LINE_HEIGHT * fontScale;
  const [enteredCode, setEnteredCode] = useState('');
  const inputRef = useRef<TextInput>(null);
  const code =
    enteredCode.length === PASSCODE_LENGTH && !isBusy ? '' : enteredCode;

  function changeCode(nextCode: string): void {
    if (isBusy || isDisabled) {
      return;
    }
    setEnteredCode(nextCode);
    // A mouse click on a key takes the focus from the input.
    inputRef.current?.focus();
    if (nextCode.length === PASSCODE_LENGTH) {
      onSubmit(nextCode);
    }
  }

  return (
    <Screen isScrollable header={<AppBar title="" onBack={onBack} />}>
      <View style={[styles.page, isShort && styles.shortPage]}>
        <View style={[styles.prompt, textWidth]}>
          {padlockSize !== null && (
            <Illustration imageKey="ui_lock" size={padlockSize} />
          )}
          <AppText role="heading" variant="display" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {instruction}
          </AppText>
          {words ? (
            <AppText variant="title" align="center">
              {words}
            </AppText>
          ) : null}
          <CodeField
            inputRef={inputRef}
            code={code}
            isInOverlay={isInOverlay}
            onChange={changeCode}
          />
          <View style={{ minHeight: errorHeight }}>
            {error && code === '' ? <CodeError message={error} /> : null}
          </View>
          {isShort && footer}
        </View>
        <DigitKeys
          keySize={keySize}
          rowGap={rowGap}
          isDisabled={isDisabled}
          onDigit={digit => changeCode(code + digit)}
          onDelete={() => changeCode(code.slice(0, -1))}
        />
        {!isShort && <View style={[styles.footer, textWidth]}>{footer}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    flexGrow: 1,
    gap: CARD_GAP,
    justifyContent: 'center',
  },
  shortPage: { flexDirection: 'row', gap: spacing.xl },
  prompt: {
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    width: '100%',
  },
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    width: '100%',
  },
});
