import { createFileLogger } from './createFileLogger';
import { createFakeFileStore } from '../../../test/createFakeStorage';

it('keeps the entries of an earlier launch, in order', async () => {
  const fileStore = createFakeFileStore();
  const earlierLogger = createFileLogger(fileStore);
  earlierLogger.logError('loadInventory', 'first');
  await earlierLogger.readLog();
  const logger = createFileLogger(fileStore);

  logger.logError('writeEdit', 'second');

  expect(await logger.readLog()).toMatch(/Z loadInventory\nfirst\n\n.*Z writeEdit\nsecond\n\n$/);
});

it('drops the oldest text beyond 100,000 characters', async () => {
  const fileStore = createFakeFileStore();
  await fileStore.writeText('diagnostics.log', 'oldest'.padEnd(100_000, '.'));
  const logger = createFileLogger(fileStore);

  logger.logError('writeEdit', 'newest');

  expect(await logger.readLog()).toMatch(/^\.[^]{99991}newest\n\n$/);
});

it('continues after a failed write', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const fileStore = createFakeFileStore();
  jest.spyOn(fileStore, 'writeText').mockRejectedValueOnce(new Error('disk full'));
  const logger = createFileLogger(fileStore);
  logger.logError('writeEdit', 'first');

  logger.logError('writeEdit', 'second');

  expect(await logger.readLog()).toContain('second');
});
