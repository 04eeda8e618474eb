import { fireEvent, screen } from '@testing-library/react-native';

import { blockEditWrites } from '../../../../test/blockEditWrites';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderApp';

it('undoes a paint list that was added with a double tap', async () => {
  const { adapters, getInventory } = await renderScreen('KitInstructions', {
    params: { modelId: 'spitfire' },
    edits: [{ type: 'createModels', models: [{ id: 'spitfire', name: 'Spitfire' }] }],
  });
  fireEvent.changeText(screen.getByLabelText('Paint list'), 'XF-1');
  await screen.findByRole('button', { name: 'Check my stash', busy: false });
  await pressControl('Check my stash');
  const unblockWrites = blockEditWrites(adapters);
  await pressControl('Add 1 paint to the model');
  await pressControl('Add 1 paint to the model');
  await unblockWrites();

  await pressControl('Undo');

  expect(getInventory().models.spitfire.requirements).toEqual([]);
});
