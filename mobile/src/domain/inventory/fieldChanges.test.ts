import { findFieldChanges } from './fieldChanges';
import { editInventory } from '../../../test/buildInventory';
import { SYNCED_INVENTORY } from '../../../test/syncedInventory';

const { customPaints, diaryEntries, todoItems } = SYNCED_INVENTORY;

/** Applies the edits that two editors create when each opened record and saved all its fields. */
function saveOnTwoDevices(target, record, firstInput, secondInput) {
  const edits = [firstInput, secondInput].map(input => ({
    ...target,
    ...findFieldChanges(record, { ...record, ...input }),
  }));
  return editInventory(SYNCED_INVENTORY, ...edits);
}

describe('findFieldChanges', () => {
  it('returns null for an unchanged form', () => {
    expect(findFieldChanges({ statuses: ['planned'] }, { statuses: ['planned'] })).toBeNull();
  });
});

describe('two devices that change one record', () => {
  it('keep the name and the code of a custom paint', () => {
    const target = { type: 'updateCustomPaint', paintId: 'rust' };

    const inventory = saveOnTwoDevices(
      target,
      customPaints.rust,
      { name: 'Old rust' },
      { code: 'R1' },
    );

    expect(inventory.customPaints.rust).toMatchObject({ name: 'Old rust', code: 'R1' });
  });

  it('keep the date and the text of a diary entry', () => {
    const target = { type: 'updateDiaryEntry', entryId: 'primer' };

    const inventory = saveOnTwoDevices(
      target,
      diaryEntries.primer,
      { date: '2027-01-05' },
      { text: 'Sanded' },
    );

    expect(inventory.diaryEntries.primer).toMatchObject({ date: '2027-01-05', text: 'Sanded' });
  });

  it('keep both texts of a to-do', () => {
    const target = { type: 'updateTodoItem', itemId: 'mask' };

    const inventory = saveOnTwoDevices(
      target,
      todoItems.mask,
      { text: 'Mask canopy' },
      { text: 'Mask wheels' },
    );

    expect(inventory.todoItems.mask.text).toBe('Mask canopy ——— Mask wheels');
  });
});
