import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TimerTarget } from '../../domain/waitTimer';
import { useCurrentProfile } from '../../hooks/queries/profileQueries';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRemainingSeconds, useTimer } from '../../hooks/useTimer';
import { createThemedStyles, radii, useTheme } from '../../theme';
import { getTimerStatusText } from '../../utils/getTimerStatusText';
import { Picture } from '../Picture';
import { CountdownDigits } from './CountdownDigits';
import { RingArc } from './RingArc';

interface TimerRingProps {
  target: TimerTarget;
  imageId: string | null;
  /** The side of the square, in dp. */
  size: number;
}

/** Fractions of the ring's size. */
const RATIOS = {
  thickness: 0.1,
  picture: 0.36,
  pictureWithoutDigits: 0.54,
  fontSize: 0.18,
  digitsWidth: 0.54,
  pauseIcon: 0.1,
};

/** A picture and the time left inside a ring that shrinks. Keeps the screen on while it runs. */
export function TimerRing({
  target,
  imageId,
  size,
}: TimerRingProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCountdownVisible } = useCurrentProfile();
  const timer = useTimer(target.boardId, target.stepItemId);
  const remainingSeconds = useRemainingSeconds(timer);
  const seconds =
    timer.state === 'idle' ? target.durationSeconds : remainingSeconds;
  const pictureRatio = isCountdownVisible
    ? RATIOS.picture
    : RATIOS.pictureWithoutDigits;
  const pauseIconSize = size * RATIOS.pauseIcon;
  useKeepAwake(timer.state === 'running');

  return (
    <View
      accessible
      role="timer"
      aria-label={getTimerStatusText(
        timer.state,
        isCountdownVisible ? seconds : null,
      )}
      style={[styles.ring, { width: size, height: size }]}
    >
      <RingArc
        timer={timer}
        remainingSeconds={remainingSeconds}
        size={size}
        thickness={size * RATIOS.thickness}
      />
      <Picture imageId={imageId} size={size * pictureRatio} />
      {isCountdownVisible && (
        <CountdownDigits
          seconds={seconds}
          maxFontSize={size * RATIOS.fontSize}
          maxWidth={size * RATIOS.digitsWidth}
        />
      )}
      {timer.state === 'paused' && (
        <View style={[styles.pauseMark, { padding: pauseIconSize / 2 }]}>
          <Pause
            color={colors.onContrast}
            fill={colors.onContrast}
            size={pauseIconSize}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: { alignItems: 'center', gap: '2%', justifyContent: 'center' },
  pauseMark: {
    backgroundColor: colors.contrast,
    borderRadius: radii.round,
    bottom: '7%',
    position: 'absolute',
    right: '7%',
  },
}));
