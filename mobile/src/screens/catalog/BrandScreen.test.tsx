import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildPaint, buildType } from '../../../test/buildPaint';
import { mockApi } from '../../../test/mockApi';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';

function renderBrand() {
  const paints = range(9).map(index => {
    const type = buildType({ id: `type-${index}`, name: `Range ${index}`, isMain: index < 2 });
    return buildPaint({ id: `paint-${index}`, type });
  });
  return renderScreen('Brand', { params: { brandId: 'tamiya' }, api: mockApi({ paints }) });
}

it('shows only the main types of a brand with many', async () => {
  await renderBrand();

  expect(screen.getAllByText(/^Range/)).toHaveLength(2);
});

it('shows all types on request', async () => {
  await renderBrand();

  await pressControl('Show all 9 types');

  expect(screen.getByText('Range 2')).toBeOnTheScreen();
});
