import type { ReactNode } from 'react';
import { PRINT_COLORS } from '../../services/print/printDocument';
import { AppText } from '../AppText';

interface PaperTextProps {
  fontSize: number;
  align?: 'left' | 'center' | 'right';
  isMuted?: boolean;
  children: ReactNode;
}

const LINE_HEIGHT_RATIO = 1.15;

/** Printed text follows neither the theme nor the system's text size. */
export function PaperText({
  fontSize,
  align,
  isMuted = false,
  children,
}: PaperTextProps): ReactNode {
  const style = {
    color: isMuted ? PRINT_COLORS.mutedText : PRINT_COLORS.text,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    textAlign: align,
  };
  return (
    <AppText
      allowFontScaling={false}
      variant={isMuted ? 'body' : 'label'}
      style={style}
    >
      {children}
    </AppText>
  );
}
