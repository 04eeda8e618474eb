import type { Catalog } from './catalog';
import type { Paint } from './paint';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

/** Does the work of the first catalog.getAllPaints() call in short steps. */
export function* buildAllPaints(catalog: Catalog): SlicedTask<readonly Paint[]> {
  for (const type of catalog.types) {
    catalog.getPaintsOfType(type.id);
    yield 0;
  }
  return catalog.getAllPaints();
}
