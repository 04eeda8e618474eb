import fc from 'fast-check';

import { EDIT_GENERATORS } from '../../../test/editGenerators';
import { PROPERTY_TEST_OPTIONS } from '../../../test/propertyTestOptions';
import { runSchedule, schedules } from '../../../test/runSchedule';
import { inventoryEditSchema } from '../../domain/inventory/applyEdit';
import { getReferencedPaintIds } from '../../domain/inventory/paintReferences';
import { isRollbackCopy } from '../inventory/recoveryCopies';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const TIMEOUT_PER_SCHEDULE_MS = 1500;

// A frozen clock keeps time slices from ending at random points, so a schedule can be replayed.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

function getEditTypes(schema): string[] {
  return schema.options ? schema.options.flatMap(getEditTypes) : [schema.shape.type.value];
}

function findDeletedPaintReferences(inventory): string[] {
  const paintIds = [
    ...getReferencedPaintIds(inventory),
    ...inventory.stashPaintIds,
    ...inventory.toBuyPaintIds,
  ];
  return paintIds.filter(paintId => inventory.customPaints[paintId]?.deletedAt);
}

describe('three devices under a random schedule of edits and faults', () => {
  it('have a generator for every edit type', () => {
    expect(Object.keys(EDIT_GENERATORS).sort()).toEqual(getEditTypes(inventoryEditSchema).sort());
  });

  it(
    'converge on one inventory with every text and file that no one knowingly deleted or replaced',
    async () => {
      const property = fc.asyncProperty(schedules, async steps => {
        const { devices, serverInventory, lostMarkers, lostFiles } = await runSchedule(steps);

        expect(lostMarkers).toEqual([]);
        expect(lostFiles).toEqual([]);
        expect(findDeletedPaintReferences(serverInventory)).toEqual([]);
        for (const device of devices) {
          expect(device.getSyncedInventory()).toEqual(serverInventory);
          expect(device.inventory.store.getState().unsyncedEditCount).toBe(0);
          expect((await device.recoveryCopies.loadCopies()).filter(isRollbackCopy)).toEqual([]);
        }
      });

      await fc.assert(property, { ...PROPERTY_TEST_OPTIONS, numRuns: SCHEDULE_COUNT });
    },
    SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
  );
});
