import { compareInventories } from './compareInventories';
import { buildAttachment, buildInventory } from '../../../test/buildInventory';

function buildModelInventory({ notes = 'Primed', text = 'Wings glued', fileId = 'plan' } = {}) {
  return buildInventory(
    { type: 'createModels', models: [{ id: 'spitfire', name: 'Spitfire', notes }] },
    {
      type: 'saveDiaryEntry',
      entry: { id: 'entry', modelId: 'spitfire', date: '2027-01-02', text },
      previousText: '',
    },
    { type: 'saveAttachments', attachments: [buildAttachment({ id: fileId })] },
  );
}

function listDifferences(current, backup) {
  return compareInventories(current, backup)
    .map(row => [row.category, row.addedCount, row.changedCount, row.removedCount])
    .filter(([, ...counts]) => counts.some(count => count > 0));
}

it.each([
  [{}, []],
  [{ notes: 'Painted' }, [['notes', 0, 1, 0]]],
  [{ notes: '' }, [['notes', 0, 0, 1]]],
  [{ text: 'Canopy masked' }, [['diaryEntries', 0, 1, 0]]],
  [{ fileId: 'decals' }, [['attachments', 1, 0, 1]]],
])('finds in a backup with %j the added, changed and removed items %j', (fields, expectedRows) => {
  expect(listDifferences(buildModelInventory(), buildModelInventory(fields))).toEqual(expectedRows);
});
