import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppBar } from '../AppBar';
import { LockButton } from '../LockButton';
import { Screen } from '../Screen';

interface PlayerFrameProps {
  title: string;
  /** Leaves the player by default. */
  onBack?(): void;
  footer?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

/** The `Screen` of every player: Back, the board's name and the lock. */
export function PlayerFrame({
  title,
  onBack,
  ...screenProps
}: PlayerFrameProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      tone="player"
      header={
        <AppBar
          title={title}
          onBack={onBack ?? navigation.goBack}
          actions={<LockButton />}
        />
      }
      {...screenProps}
    />
  );
}
