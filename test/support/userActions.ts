import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './settle';

type Element = ReturnType<typeof screen.getByRole>;

const CONTROL_ROLE_PATTERN =
  /^(button|checkbox|link|menuitem|radio|switch|tab|togglebutton)$/;

/** Finds the one visible control, of any pressable role, whose label or text is `name`. */
export function findButton(name: string | RegExp): Promise<Element> {
  return screen.findByRole(CONTROL_ROLE_PATTERN, { name });
}

/** Like `findButton`, but null when the control is absent now. */
export function queryButton(name: string | RegExp): Element | null {
  return screen.queryByRole(CONTROL_ROLE_PATTERN, { name });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await findButton(name));
  await settle();
}

/** Both presses arrive before the next render. */
export async function doublePressButton(name: string | RegExp): Promise<void> {
  const button = await findButton(name);
  await settle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function longPressButton(name: string | RegExp): Promise<void> {
  fireEvent(await findButton(name), 'longPress');
  await settle();
}

/** Replaces the content of the text field whose label is `label`. */
export async function typeText(
  label: string | RegExp,
  text: string,
): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export async function pressButtons(
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await pressButton(name);
  }
}
