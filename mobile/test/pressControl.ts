import { screen, userEvent } from '@testing-library/react-native';

/** Presses the topmost control with that name, which is the dialog's when one is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1));
}
