import { range } from 'es-toolkit';

import { formatCacheFile } from './catalogFiles';
import { formatSearchIndexFile, parseSearchIndexFile } from './searchIndexFile';
import { buildPaint } from '../../../test/buildPaint';
import { runToCompletion } from '../../domain/scheduling/runToCompletion';
import { buildSearchIndex } from '../../domain/search/searchIndex';

function buildCachedIndex(paints) {
  return { updatedAt: '2027-01-01T00:00:00Z', index: runToCompletion(buildSearchIndex(paints)) };
}

function parseText(text) {
  return runToCompletion(parseSearchIndexFile(text));
}

const CACHED_INDEX = buildCachedIndex([buildPaint()]);

it.each([
  ['no paints', []],
  ['a Japanese name', [buildPaint({ name: '濃緑色' })]],
  ['more terms than one line holds', range(10_500).map(index => buildPaint({ code: `${index}` }))],
])('restores an index of %s', (_description, paints) => {
  const cachedIndex = buildCachedIndex(paints);

  expect(parseText(formatSearchIndexFile(cachedIndex))).toEqual(cachedIndex);
});

it('returns null when a line is corrupt', () => {
  expect(parseText(formatSearchIndexFile(CACHED_INDEX).slice(1))).toBeNull();
});

it('returns null when a line is missing', () => {
  const text = formatSearchIndexFile(CACHED_INDEX);

  expect(parseText(text.slice(text.indexOf('\n') + 1))).toBeNull();
});

it('returns null for an index that is stored as one JSON value', () => {
  expect(parseText(formatCacheFile(CACHED_INDEX))).toBeNull();
});
