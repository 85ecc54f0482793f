import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../AppText';

/** Announces only its first `message`, so that a countdown is not read out every second. */
export function CodeError({ message }: { message: string }): ReactNode {
  const [firstMessage] = useState(message);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(firstMessage);
  }, [firstMessage]);
  return (
    <AppText variant="captionStrong" color="danger" align="center">
      {message}
    </AppText>
  );
}
