import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';

import { buildOwnEdit } from '../../../test/buildInventory';
import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createSimulatedDevice, type Outcome } from '../../../test/createSimulatedDevice';
import { CREATE_MODEL, createTestDevice } from '../../../test/createTestDevice';
import { PROPERTY_TEST_OPTIONS } from '../../../test/propertyTestOptions';
import type { InventoryEdit } from '../../domain/inventory/applyEdit';
import type { Inventory } from '../../domain/inventory/inventory';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const TIMEOUT_PER_SCHEDULE_MS = 300;

/** Each edit adds a unique marker, which must occur in the final inventory. */
const MARKED_EDITS: Record<string, (marker: string, inventory: Inventory) => InventoryEdit> = {
  paint: marker => buildOwnEdit(marker),
  listEntry: marker => ({ type: 'addPaintsToList', listId: 'raf', paintIds: [marker] }),
  todoItem: marker => ({
    type: 'addTodoItem',
    item: { id: marker, modelId: 'spitfire', text: 'Sand' },
  }),
  notes(marker, { models }) {
    const previousNotes = models.spitfire?.notes ?? '';
    return {
      type: 'setModelNotes',
      modelId: 'spitfire',
      notes: `${previousNotes} ${marker}`,
      previousNotes,
    };
  },
};

/** Edits that conflict between devices, and whose result depends on their order. */
const CONFLICTING_EDITS: InventoryEdit[] = [
  buildOwnEdit('red'),
  { type: 'setPaintsOwned', paintIds: ['red'], owned: false },
  { type: 'setPaintsToBuy', paintIds: ['red'], toBuy: true },
  { type: 'movePaintInList', listId: 'stash', paintId: 'red', toIndex: 0 },
  { type: 'updateModel', modelId: 'spitfire', changes: { status: 'building' } },
  { type: 'deleteModel', modelId: 'spitfire' },
];

const deviceIndex = fc.nat(2);
const outcome = fc.oneof(
  { weight: 6, arbitrary: fc.constant<Outcome>('succeed') },
  fc.constantFrom<Outcome>('failBefore', 'failAfter'),
);

function defineStep(weight: number, type: string, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }) };
}

const schedules = fc.array(
  fc.oneof(
    defineStep(6, 'edit', {
      kind: fc.constantFrom(...Object.keys(MARKED_EDITS)),
      conflictingEdit: fc.constantFrom(...CONFLICTING_EDITS),
    }),
    defineStep(5, 'startSync'),
    defineStep(18, 'completeOperations', {
      outcomes: fc.array(outcome, { minLength: 1, maxLength: 3 }),
      isNewestFirst: fc.boolean(),
    }),
    defineStep(1, 'terminate'),
    defineStep(1, 'clone', { sourceIndex: deviceIndex }),
    defineStep(1, 'reinstall'),
  ),
  { maxLength: 150, size: 'max' },
);

function getMarkers({ stashPaintIds, lists, todoItems, models }: Inventory): string[] {
  return [
    ...stashPaintIds,
    ...lists.raf.paintIds,
    ...Object.keys(todoItems),
    ...models.spitfire.notes.split(/\s+/),
  ];
}

async function runSchedule(steps) {
  const server = createFakeSyncServer();
  await createTestDevice(server).dispatchAndSync(CREATE_MODEL, {
    type: 'createList',
    listId: 'raf',
    name: 'RAF',
  });
  const devices = [0, 1, 2].map(() => createSimulatedDevice(server));
  const acceptedMarkers: string[] = [];

  for (const [stepIndex, step] of Array.from(steps.entries())) {
    const device = devices[step.deviceIndex];
    // Erasing a device destroys its unsynced edits, so only a device that reports none is erased.
    const { loadStatus, unsyncedEditCount } = device.inventory.store.getState();
    const isErasable = loadStatus === 'loaded' && unsyncedEditCount === 0;

    if (step.type === 'edit') {
      const marker = `marker-${stepIndex}`;
      void device
        .dispatchEdit(MARKED_EDITS[step.kind](marker, device.getInventory()), step.conflictingEdit)
        .then(({ status }) => status === 'stored' && acceptedMarkers.push(marker));
    } else if (step.type === 'startSync') {
      void device.syncInventory();
    } else if (step.type === 'completeOperations') {
      for (const stepOutcome of step.outcomes) {
        device.completeOperation(stepOutcome, step);
        await flushPromises();
      }
    } else if (step.type === 'terminate') {
      devices[step.deviceIndex] = createSimulatedDevice(server, device.copyDisk());
    } else if (isErasable) {
      const disk = step.type === 'clone' ? devices[step.sourceIndex].copyDisk() : undefined;
      devices[step.deviceIndex] = createSimulatedDevice(server, disk);
    }
    await flushPromises();
  }

  devices.forEach(device => device.completeAllOperations());
  await flushPromises();
  // The first round sends each device's edits, and the second distributes them.
  for (const device of [...devices, ...devices]) await device.syncInventory();
  return { acceptedMarkers, devices, serverInventory: JSON.parse(server.content).inventory };
}

describe('three devices under a random schedule of edits and faults', () => {
  it(
    'converge on one inventory that has every accepted edit',
    async () => {
      const property = fc.asyncProperty(schedules, async steps => {
        const { acceptedMarkers, devices, serverInventory } = await runSchedule(steps);

        expect(getMarkers(serverInventory)).toEqual(expect.arrayContaining(acceptedMarkers));
        for (const device of devices) {
          expect(device.getInventory()).toEqual(serverInventory);
          expect(device.inventory.store.getState().unsyncedEditCount).toBe(0);
          expect(await device.recoveryCopies.loadCopies()).toEqual([]);
        }
      });

      await fc.assert(property, { ...PROPERTY_TEST_OPTIONS, numRuns: SCHEDULE_COUNT });
    },
    SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
  );
});
