import { getCopyState } from './copyState';
import { migrateUploadRecord } from './migrateUploadRecord';
import deviceFixture from '../../../test/formatFixtures/format1/device.json';

const PENDING_RECORD = deviceFixture.entries['accounts/account/uploads/Decal guide-00000005.pdf'];

it.each([
  ['pending', 'pending'],
  ['copying', 'pending'],
  ['failed', 'failed'],
  ['discarded', 'discarded'],
])('migrates copyState %s to %s', (copyState, expectedState) => {
  const record = migrateUploadRecord({ ...JSON.parse(PENDING_RECORD), copyState }, 0);

  expect(getCopyState(record)).toBe(expectedState);
});
