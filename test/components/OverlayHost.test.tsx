import { screen } from '@testing-library/react-native';
import { seedPasscode } from '../support/lock';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

describe('the keypad under a dialog', () => {
  beforeEach(async () => {
    await renderApp({ seed: seedPasscode });
    await pressButton('Unlock');
    await pressButton('Forgot passcode?');
  });

  test('is hidden from screen readers', () => {
    expect(screen.queryByRole('button', { name: '5' })).toBeNull();
  });

  test('is displayed in a layer that Android keeps the focus out of', () => {
    const layer = screen.UNSAFE_getByProps({ nativeID: 'covered-overlay' });
    expect(layer.findAllByProps({ 'aria-label': '5' })).not.toHaveLength(0);
  });

  test('is accessible again once the dialog closes', async () => {
    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: '5' })).toBeVisible();
  });
});
