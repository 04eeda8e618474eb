import { blockEditWrites } from '../../../../test/blockEditWrites';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderApp';
import { getDiaryEntries } from '../../../domain/inventory/selectors';

const ENTRY = { id: 'primer', modelId: 'spitfire', date: '2026-03-01', text: 'Primed the wings' };

it('undoes the deletion of an entry that was deleted with a double tap', async () => {
  const { adapters, getInventory } = await renderScreen('DiaryEntryEditor', {
    params: { modelId: 'spitfire', entryId: ENTRY.id },
    edits: [
      { type: 'createModels', models: [{ id: 'spitfire', name: 'Spitfire' }] },
      { type: 'saveDiaryEntry', entry: ENTRY, previousText: '' },
    ],
  });
  const unblockWrites = blockEditWrites(adapters);
  await pressControl('Delete entry');
  await pressControl('Delete entry');
  await unblockWrites();

  await pressControl('Undo');

  expect(getDiaryEntries(getInventory(), 'spitfire')).toMatchObject([ENTRY]);
});
