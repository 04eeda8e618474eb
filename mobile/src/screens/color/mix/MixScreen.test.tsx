import { screen } from '@testing-library/react-native';

import { buildOwnEdit } from '../../../../test/buildInventory';
import { buildPaint } from '../../../../test/buildPaint';
import { buildRequirement } from '../../../../test/buildRequirement';
import { mockApi } from '../../../../test/mockApi';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderApp';

// grey is the color that mixPigments predicts for 3 parts white and 1 part black.
const paints = Object.entries({
  white: '#F5F5F5',
  black: '#1A1A1A',
  grey: '#737373',
  red: '#C62828',
}).map(([id, hex]) => buildPaint({ id, code: null, name: id, hex }));
const target = { kind: 'paint', paintId: 'grey' };

function renderMix(params, ownedIds = ['white', 'black']) {
  const edits = [
    buildOwnEdit(...ownedIds),
    { type: 'setPaintsToBuy', paintIds: ['grey'], toBuy: true },
    {
      type: 'createModels',
      models: [
        { id: 'tiger', name: 'Tiger' },
        { id: 'yamato', name: 'Yamato', requirements: [buildRequirement({ paintIds: ['grey'] })] },
      ],
    },
  ];
  return renderScreen('Mix', { params, edits, api: mockApi({ paints }) });
}

it('lets the user choose a target from To-buy', async () => {
  await renderMix({});

  await pressControl(/grey/);

  expect(await screen.findByText('3 : 1')).toBeVisible();
});

it('keeps the target when the user goes back from the chooser', async () => {
  await renderScreen('Home', { edits: [buildOwnEdit('white', 'black')], api: mockApi({ paints }) });
  await pressControl('Mix');
  await pressControl(/^Any color/);
  await pressControl('Find mixes');
  await pressControl('Change');

  await pressControl('Back');

  expect(await screen.findByText('Picked color')).toBeVisible();
});

it('saves a recipe to the model as one requirement with parts', async () => {
  const { getInventory } = await renderMix({ target, modelId: 'tiger' });

  await pressControl('Save to Tiger');

  await screen.findByRole('button', { name: 'Undo' });
  expect(getInventory().models.tiger.requirements).toMatchObject([
    {
      usage: 'grey',
      components: [
        { paintIds: ['white'], parts: 3 },
        { paintIds: ['black'], parts: 1 },
      ],
    },
  ]);
});

it('saves a recipe as the substitute in a model that requires the target paint', async () => {
  const { getInventory } = await renderMix({ target, modelId: 'yamato' });

  await pressControl('Save to Yamato');

  await screen.findByRole('button', { name: 'Undo' });
  expect(getInventory().models.yamato.requirements).toMatchObject([
    {
      components: [
        {
          paintIds: ['grey'],
          substituteMix: { components: [{ paintIds: ['white'] }, { paintIds: ['black'] }] },
        },
      ],
    },
  ]);
});

it('does not use the target paint as an ingredient', async () => {
  await renderMix({ target }, ['white', 'red', 'grey']);

  expect(await screen.findByText('Your paints can’t make this')).toBeVisible();
});

it('names the paint to buy for an unreachable color', async () => {
  await renderMix({ target: { kind: 'color', hex: '#C42A2A' } });

  expect(await screen.findByRole('button', { name: /^red/ })).toBeVisible();
});
