import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { PASSCODE_LENGTH } from '../../domain/lockPolicy';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { AppBar } from '../AppBar';
import { AppText } from '../AppText';
import { Illustration } from '../Illustration';
import { Screen } from '../Screen';
import { CodeError } from './CodeError';
import { CodeField } from './CodeField';
import { DigitKeys } from './DigitKeys';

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
  const { isShort } = useLayout();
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
        <View style={styles.prompt}>
          {!isShort && <Illustration imageKey="ui_lock" size={64} />}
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
          <View style={styles.error}>
            {error && code === '' ? <CodeError message={error} /> : null}
          </View>
          {isShort && footer}
        </View>
        <DigitKeys
          isDisabled={isDisabled}
          onDigit={digit => changeCode(code + digit)}
          onDelete={() => changeCode(code.slice(0, -1))}
        />
        {!isShort && <View style={styles.footer}>{footer}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
  },
  shortPage: { flexDirection: 'row', gap: spacing.xl },
  prompt: {
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    maxWidth: 360,
    width: '100%',
  },
  error: { minHeight: 20 },
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 360,
    minHeight: 56,
    width: '100%',
  },
});
