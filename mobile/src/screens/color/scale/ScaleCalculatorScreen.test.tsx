import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/renderApp';

beforeEach(() => renderScreen('ScaleCalculator'));

it('swaps the scales', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Swap scales' }));

  expect(screen.getByText('137.1%')).toBeVisible();
});

it('converts a real size in meters, typed with a decimal comma', async () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Real size' }));
  fireEvent.press(screen.getByRole('button', { name: 'Unit: Millimeters' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Meters' }));

  fireEvent.changeText(screen.getByLabelText('Size'), '9,12');

  expect(screen.getByText('190.0 mm')).toBeVisible();
});

it('fills the last focused field from a chip', () => {
  fireEvent(screen.getByLabelText('From scale'), 'focus');

  fireEvent.press(screen.getByRole('radio', { name: '1/72' }));

  expect(screen.getByLabelText('From scale')).toHaveDisplayValue('72');
});

it('shows an error for a scale above 10,000', () => {
  fireEvent.changeText(screen.getByLabelText('To scale'), '10001');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 10,000.');
});
