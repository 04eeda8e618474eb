import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}
