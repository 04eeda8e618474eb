import { logUncaughtErrors } from './logUncaughtErrors';
import { createFakeFileStore } from '../../../test/createFakeStorage';
import { createFileLogger } from '../logging/createFileLogger';

function installHandlers(defaultHandler = jest.fn()) {
  global.ErrorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn() };
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  const fileStore = createFakeFileStore();
  const logger = createFileLogger(fileStore);
  logUncaughtErrors(logger);
  return { fileStore, logger };
}

it('writes a fatal error before the default handler ends the process', async () => {
  let logAtExit;
  const { fileStore } = installHandlers(() => {
    logAtExit = fileStore.files.get('diagnostics.log');
  });
  const [handleError] = global.ErrorUtils.setGlobalHandler.mock.lastCall;

  handleError(new TypeError('paint is undefined'), true);
  await new Promise(setImmediate);

  expect(logAtExit).toContain('TypeError: paint is undefined');
});

it('logs an unhandled rejection', async () => {
  const { logger } = installHandlers();
  const [{ onUnhandled }] = global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new Error('disk is full'));

  expect(await logger.readLog()).toContain('unhandledRejection\nError: disk is full');
});
