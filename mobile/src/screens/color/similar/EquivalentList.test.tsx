import { screen } from '@testing-library/react-native';

import { buildOwnEdit } from '../../../../test/buildInventory';
import { buildBrand, buildPaint, buildType } from '../../../../test/buildPaint';
import { mockApi } from '../../../../test/mockApi';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderApp';

const paints = [
  buildPaint({ id: 'xf-1', chartPairs: { vallejo: ['71.057'] }, sameColorIds: ['lp-3'] }),
  buildPaint({
    id: 'lp-3',
    code: 'LP-3',
    type: buildType({ id: 'tamiya/lacquers', name: 'Lacquers' }),
    attributeKeys: ['binder.lacquer', 'finish.matte'],
  }),
  buildPaint({
    id: '71.057',
    code: '71.057',
    brand: buildBrand({ id: 'vallejo', name: 'Vallejo' }),
  }),
  buildPaint({ id: 'x-17', code: 'X-17', name: 'Pink', hex: '#FF80AA' }),
];

function renderEquivalents(paintId, edits = []) {
  return renderScreen('SimilarPaints', { params: { paintId }, api: mockApi({ paints }), edits });
}

it.each(['Listed by Vallejo', 'Its lacquer version'])('gives the reason "%s"', async reason => {
  await renderEquivalents('xf-1');

  expect(screen.getByText(reason)).toBeVisible();
});

it('says that the stash has no equivalent', async () => {
  await renderEquivalents('xf-1', [buildOwnEdit('x-17')]);

  expect(screen.getByText('Nothing in your stash can replace it.')).toBeVisible();
});

it('says that nothing is good', async () => {
  await renderEquivalents('x-17');

  expect(screen.getByText('No good equivalent')).toBeVisible();
});

it('leaves a row in its section when it is marked as owned', async () => {
  await renderEquivalents('xf-1');

  await pressControl(/^Owned: 71.057/, 'checkbox');

  expect(screen.queryByText('In your stash')).toBeNull();
});

it('stores a chosen range in the inventory', async () => {
  const { getInventory } = await renderEquivalents('xf-1');
  await pressControl('Choose');

  await pressControl(/Vallejo Acrylics/, 'checkbox');

  expect(getInventory().isPreferredByTypeId).toEqual({ 'vallejo/acrylics': true });
});
