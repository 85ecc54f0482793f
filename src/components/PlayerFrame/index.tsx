import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { AppBar } from '../AppBar';
import { LockButton } from '../LockButton';
import { Screen } from '../Screen';

interface PlayerFrameProps {
  title: string;
  footer?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

/** The `Screen` of every player: Back, the board's name and the lock. */
export function PlayerFrame({
  title,
  ...screenProps
}: PlayerFrameProps): ReactNode {
  const navigation = useNavigation();
  // The same element, so that a tap in the player does not render the header.
  const header = useMemo(
    () => (
      <AppBar
        title={title}
        onBack={navigation.goBack}
        actions={<LockButton />}
      />
    ),
    [navigation, title],
  );
  return <Screen tone="player" header={header} {...screenProps} />;
}
