import path from 'node:path';

import {
  createPaintResolver,
  type PaintResolver,
} from '@tinlet/mobile/src/domain/paintText/createPaintResolver';
import { INPUT_LIMITS, InputError } from '@tinlet/mobile/src/domain/paintText/layout/InputError';
import { runToCompletion } from '@tinlet/mobile/src/domain/scheduling/runToCompletion';
import { buildCatalogIndex } from '@tinlet/mobile/src/domain/search/searchIndex';
import { i18n } from '@tinlet/mobile/src/i18n/i18n';

import { fetchDevCatalog } from './fetchDevCatalog';

/** npm runs a script in the package's directory and passes the caller's as INIT_CWD. */
export function resolveFileArgument(fileArgument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
}

export async function fetchResolver(): Promise<PaintResolver> {
  const catalog = await fetchDevCatalog();
  return createPaintResolver({ catalog, index: runToCompletion(buildCatalogIndex(catalog)) });
}

/** Prints the message that the app shows for rejected input. */
export function reportFailure(error: Error): void {
  const isRejection = error instanceof InputError;
  console.error(
    isRejection
      ? i18n.t(`importing.error.${error.reason}`, { ...INPUT_LIMITS, ...error.details })
      : error.message,
  );
  process.exitCode = 1;
}
