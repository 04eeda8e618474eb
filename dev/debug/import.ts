import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createPaintMatcher } from '@tinlet/mobile/src/domain/import/matching/createPaintMatcher';
import { decodeImportFile } from '@tinlet/mobile/src/domain/import/parsing/decodeImportFile';
import { IMPORT_LIMITS, ImportError } from '@tinlet/mobile/src/domain/import/parsing/ImportError';
import { readImport } from '@tinlet/mobile/src/domain/import/readImport';
import { runToCompletion } from '@tinlet/mobile/src/domain/scheduling/runToCompletion';
import { buildCatalogIndex } from '@tinlet/mobile/src/domain/search/searchIndex';
import { i18n } from '@tinlet/mobile/src/i18n/i18n';

import { describeImport } from './describeImport';
import { fetchDevCatalog } from './fetchDevCatalog';

async function printImport(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run debug:import -- FILE');
  // npm runs a script in the package's directory and passes the caller's as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const text = decodeImportFile(filePath, readFileSync(filePath));
  const catalog = await fetchDevCatalog();
  const matcher = createPaintMatcher({
    catalog,
    index: runToCompletion(buildCatalogIndex(catalog)),
  });
  console.log(JSON.stringify(describeImport(runToCompletion(readImport(text, matcher)), matcher)));
}

function formatError(error: Error): string {
  if (!(error instanceof ImportError)) return error.message;
  return i18n.t(`importing.error.${error.reason}`, {
    ...IMPORT_LIMITS,
    lineNumber: error.lineNumber,
  });
}

printImport(process.argv[2]).catch((error: Error) => {
  console.error(formatError(error));
  process.exitCode = 1;
});
