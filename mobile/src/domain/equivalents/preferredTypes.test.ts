import { getPreferredTypes } from './preferredTypes';
import { buildCatalog } from '../../../test/buildCatalog';
import { buildPaint, buildType } from '../../../test/buildPaint';

const stashPaints = ['air', 'color', 'color'].map((typeId, index) =>
  buildPaint({ id: `paint-${index}`, type: buildType({ id: typeId }) }),
);
const enamel = buildPaint({ type: buildType({ id: 'enamels', formerIds: ['enamels-flat'] }) });
const catalog = buildCatalog([...stashPaints, enamel]);

it.each([
  ['starts from the stash, largest type first', undefined, ['color', 'air']],
  ['appends a chosen type', { enamels: true }, ['color', 'air', 'enamels']],
  ['leaves out a removed type', { color: false }, ['air']],
  ['follows a merged type', { 'enamels-flat': true }, ['color', 'air', 'enamels']],
])('%s', (_description, isPreferredByTypeId, expectedIds) => {
  const types = getPreferredTypes(stashPaints, catalog, isPreferredByTypeId);

  expect(types.map(type => type.id)).toEqual(expectedIds);
});
