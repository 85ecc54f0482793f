import { screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { openWaitingPlayer, updateProfile } from '../support/timer';
import { pressButton } from '../support/userActions';

/** The part of the ring that is already empty, from 0 to 1. */
function getElapsedFraction(): number {
  const { props } = screen.getByRole('timer').findAllByType(Circle)[1]!;
  return (
    props.jestAnimatedProps.value.strokeDashoffset / props.strokeDasharray[0]
  );
}

test('the ring shrinks between ticks', async () => {
  const app = await openWaitingPlayer({ waitSeconds: 10 });
  await pressButton('Start');
  await app.advanceTime(2500);
  expect(getElapsedFraction()).toBeCloseTo(0.25, 1.5);
});

test('with reduced motion the ring steps once a second', async () => {
  const app = await openWaitingPlayer(
    { waitSeconds: 10 },
    (services, { profileId }) =>
      updateProfile(services, profileId, { isMotionReduced: true }),
  );
  await pressButton('Start');
  await app.advanceTime(2500);
  expect(getElapsedFraction()).toBeCloseTo(0.2);
});
