import { describeError } from './describeError';
import type { FileStore } from '../FileStore';
import type { Logger } from '../Logger';

const LOG_PATH = 'diagnostics.log';
const MAX_LOG_LENGTH = 100_000;

/** Keeps the last MAX_LOG_LENGTH characters of the log in a file. */
export function createFileLogger(fileStore: FileStore): Logger {
  let lastWrite = Promise.resolve();

  async function readFile(): Promise<string> {
    return (await fileStore.readText(LOG_PATH)) ?? '';
  }

  async function appendEntry(entry: string): Promise<void> {
    try {
      await fileStore.writeText(LOG_PATH, `${await readFile()}${entry}`.slice(-MAX_LOG_LENGTH));
    } catch (writeError) {
      console.warn(`${LOG_PATH} could not be written: ${describeError(writeError)}\n${entry}`);
    }
  }

  return {
    logError(operationName, error) {
      const entry = `${new Date().toISOString()} ${operationName}\n${describeError(error)}\n\n`;
      lastWrite = lastWrite.then(() => appendEntry(entry));
    },
    readLog: () => lastWrite.then(readFile),
  };
}
