import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readImport } from '@tinlet/mobile/src/domain/import/readImport';
import { readImportFile } from '@tinlet/mobile/src/domain/import/readImportFile';
import { runToCompletion } from '@tinlet/mobile/src/domain/scheduling/runToCompletion';

import { describeImport } from './describeImport';
import { fetchResolver, reportFailure, resolveFileArgument } from './fileCommand';

async function printImport(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run debug:import -- FILE');
  const fileName = path.basename(fileArgument);
  const source = await readImportFile(fileName, readFileSync(resolveFileArgument(fileArgument)));
  const resolver = await fetchResolver();
  const content = runToCompletion(readImport(source, resolver));
  console.log(JSON.stringify(describeImport(content, fileName, resolver)));
}

printImport(process.argv[2]).catch(reportFailure);
