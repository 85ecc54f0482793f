import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardItem } from '../../domain/types';
import { getStepTarget } from '../../domain/waitTimer';
import { spacing } from '../../theme';
import { AlertPermissionBanner } from '../AlertPermissionBanner';
import { TimerControls } from '../TimerControls';

/** The timer buttons of a step that has a duration, and any alert banner. */
export function StepTimerControls({ step }: { step: BoardItem }): ReactNode {
  const target = getStepTarget(step);
  return (
    target && (
      <View style={styles.stack}>
        <TimerControls target={target} />
        <AlertPermissionBanner target={target} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'stretch', gap: spacing.sm },
});
