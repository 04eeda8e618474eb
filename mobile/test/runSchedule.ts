import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';

import { buildOwnEdit } from './buildInventory';
import { createFakeSyncServer } from './createFakeSyncServer';
import { createMarkerLedger, findMarkers, setRestoreId } from './createMarkerLedger';
import { createSimulatedDevice, type Outcome } from './createSimulatedDevice';
import { EDIT_GENERATORS, generateEdit } from './editGenerators';
import { completeFileWork, FILE_STEPS, findLostFiles, hasUncopiedFile } from './fileSteps';
import { getReferencedAttachments } from '../src/domain/attachments/referencedAttachments';

const DEVICE_INDEXES = [0, 1, 2];
const EDIT_TYPES = Object.keys(EDIT_GENERATORS);
const FREQUENT_TYPE_COUNT = 3;

/** One record of each kind, so that the devices' edits meet. */
const INITIAL_EDIT_TYPES = [
  'createModels',
  'createList',
  'saveCustomPaints',
  'setPaintsOwned',
  'addPaintsToList',
  'addRequirements',
  'saveDiaryEntry',
  'addTodoItem',
  'saveAttachments',
  'saveSearch',
  'addSupply',
];

const ATTACHING_EDIT_TYPES = ['saveAttachments', 'replaceAttachment'];
const FILE_EDIT_TYPES = [
  ...ATTACHING_EDIT_TYPES,
  'recordDriveChange',
  'removeAttachments',
  'restoreRecord',
];
/** Few enough that some attachments share their content. */
const FILE_CONTENT_COUNT = 16;

const deviceIndex = fc.constantFrom(...DEVICE_INDEXES);
const outcome = fc.oneof(
  { weight: 12, arbitrary: fc.constant<Outcome>('succeed') },
  fc.constantFrom<Outcome>('failBefore', 'failAfter'),
);

function defineStep(weight: number, type: string, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }) };
}

function defineSchedule(frequentTypes: string[]) {
  const editType = fc.oneof(
    { weight: 6, arbitrary: fc.noBias(fc.constantFrom(...frequentTypes)) },
    { weight: 4, arbitrary: fc.noBias(fc.constantFrom(...EDIT_TYPES)) },
    fc.noBias(fc.constantFrom(...FILE_EDIT_TYPES)),
    fc.constant('revertChanges'),
  );
  return fc.array(
    fc.oneof(
      defineStep(16, 'edit', { editType, choice: fc.nat(999), isWrittenAtOnce: fc.boolean() }),
      defineStep(2, 'openEditor'),
      defineStep(5, 'startSync'),
      defineStep(14, 'completeOperations', {
        outcomes: fc.array(outcome, { minLength: 1, maxLength: 8 }),
        isNewestFirst: fc.boolean(),
      }),
      ...Object.keys(FILE_STEPS).map(type => defineStep(1, type, { choice: fc.nat(999) })),
      defineStep(1, 'terminate'),
      defineStep(1, 'clone', { sourceIndex: deviceIndex }),
      defineStep(1, 'reinstall'),
    ),
    { maxLength: 150, size: 'max' },
  );
}

/** Each schedule favors a few adjacent edit types, which concern one kind of record and so conflict. */
export const schedules = fc
  .noBias(fc.nat(EDIT_TYPES.length - 1))
  .chain(index => defineSchedule(EDIT_TYPES.slice(index, index + FREQUENT_TYPE_COUNT)));

/** Derives each of a generator's decisions from one number, which fast-check can shrink. */
function createItemChooser(choice: number) {
  let remainder = choice;
  return <Item>(items: readonly Item[]) => {
    const item = items[remainder % items.length];
    remainder = Math.floor(remainder / Math.max(items.length, 1));
    return item;
  };
}

/** Runs steps on three devices of one account, then lets them sync without faults. */
export async function runSchedule(steps) {
  const server = createFakeSyncServer();
  const ledger = createMarkerLedger();
  const noticedMarkers = new Set<string>();
  let editCount = 0;

  async function launchDevice(disk?) {
    const device = createSimulatedDevice(server, disk);
    device.sync.conflictNotices.store.subscribe(({ notices }) =>
      findMarkers(notices.map(notice => notice.replaced)).forEach(marker =>
        noticedMarkers.add(marker),
      ),
    );
    await device.inventory.loadInventory();
    return { ...device, editorInventory: null, getInverseEdit: null, unwrittenEditCount: 0 };
  }

  async function pickFile(device, { editType: type, choice = 0 }) {
    if (!ATTACHING_EDIT_TYPES.includes(type)) return undefined;
    const uri = device.adapters.blobStore.createTemporaryFile(
      `content-${choice % FILE_CONTENT_COUNT}`,
    );
    const pickedFile = { uri, fileName: `${editCount}.pdf` };
    return (await device.runWithoutFaults(() => device.attachments.importFile(pickedFile))).file;
  }

  async function makeEdit(device, { editType: type, choice = 0 }, file) {
    editCount += 1;
    const [id, marker] = [`id-${editCount}`, `marker-${editCount}`];
    const isEditorOpen = device.editorInventory !== null && type !== 'revertChanges';
    const inventory = isEditorOpen ? device.editorInventory : device.getInventory();
    const context = {
      id,
      marker,
      file: file && { ...file, fileName: marker },
      inventory: type === 'restoreInventory' ? setRestoreId(inventory, id) : inventory,
      chooseItem: createItemChooser(choice),
      inverseEdit: device.getInverseEdit?.(),
    };
    // A write takes milliseconds, so the user's next edit never builds on one that can still fail.
    const edit =
      (device.unwrittenEditCount === 0 && generateEdit(type, context)) || buildOwnEdit(marker);
    if (edit.type === 'recordDriveChange') {
      // The user changes the file in another app. A device that notices it makes the edit.
      if (server.driveFiles.has(edit.drivePath)) server.driveFiles.set(edit.drivePath, marker);
      return;
    }
    const confirmEdit = ledger.recordEdit(inventory, edit);
    device.editorInventory = null;
    device.unwrittenEditCount += 1;
    const result = await device.dispatchEdit(edit);
    device.unwrittenEditCount -= 1;
    if (result.status === 'invalid') throw new Error(`invalid edit ${JSON.stringify(edit)}`);
    if (result.status === 'stored') confirmEdit();
    const canUndo = edit.type !== 'restoreInventory' && edit.type !== 'revertChanges';
    device.getInverseEdit = canUndo ? result.getInverseEdit : null;
  }

  const firstDevice = await launchDevice();
  firstDevice.completeAllOperations();
  for (const type of INITIAL_EDIT_TYPES) {
    const step = { editType: type };
    await makeEdit(firstDevice, step, await pickFile(firstDevice, step));
  }
  await firstDevice.syncInventory();
  const devices = await Promise.all(DEVICE_INDEXES.map(() => launchDevice(firstDevice.copyDisk())));
  const editPromises: Promise<void>[] = [];

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    if (step.type === 'edit') {
      editPromises.push(makeEdit(device, step, await pickFile(device, step)));
      await flushPromises();
      if (step.isWrittenAtOnce) device.completeOperation('succeed', { isNewestFirst: true });
    } else if (step.type === 'openEditor') {
      if (device.unwrittenEditCount === 0) device.editorInventory = device.getInventory();
    } else if (step.type === 'startSync') {
      void device.syncInventory();
    } else if (step.type === 'completeOperations') {
      for (const stepOutcome of step.outcomes) {
        device.completeOperation(stepOutcome, step);
        await flushPromises();
      }
    } else if (step.type in FILE_STEPS) {
      await FILE_STEPS[step.type](device, { server, chooseItem: createItemChooser(step.choice) });
    } else if (step.type === 'terminate') {
      devices[step.deviceIndex] = await launchDevice(device.copyDisk());
    } else if (
      device.inventory.store.getState().unsyncedEditCount === 0 &&
      !hasUncopiedFile(server, device)
    ) {
      // Erasing a device destroys its unsynced edits and uncopied files, so it must have none.
      const disk = step.type === 'clone' ? devices[step.sourceIndex].copyDisk() : undefined;
      devices[step.deviceIndex] = await launchDevice(disk);
    }
    await flushPromises();
  }

  devices.forEach(device => device.completeAllOperations());
  // An edit of a terminated launch never settles, but an invalid one rejects at once.
  await Promise.race([Promise.all(editPromises), flushPromises()]);
  // The first round sends each device's edits and files, and the second distributes them.
  for (const device of [...devices, ...devices]) await completeFileWork(device);

  const newDevice = await launchDevice();
  newDevice.completeAllOperations();
  await newDevice.syncInventory();
  newDevice.refreshDrive();
  await Promise.all(getReferencedAttachments(newDevice.getInventory()).map(newDevice.readFile));
  await completeFileWork(newDevice);
  // newDevice can have found a changed drive file.
  for (const device of devices) await device.syncInventory();

  const serverInventory = newDevice.getSyncedInventory();
  const lostMarkers = ledger
    .findLostMarkers(serverInventory)
    .filter(marker => !noticedMarkers.has(marker));
  return { devices, serverInventory, lostMarkers, lostFiles: findLostFiles(server, devices) };
}
