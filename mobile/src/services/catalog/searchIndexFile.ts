import { attempt, chunk, cloneDeepWith } from 'es-toolkit';

import { escapeNonAscii, formatCacheFile, parseCacheFile } from './catalogFiles';
import type { SlicedTask } from '../../domain/scheduling/runInTimeSlices';
import type { SearchIndex } from '../../domain/search/searchIndex';

export interface CachedSearchIndex {
  /** The updatedAt of the catalog that was indexed. */
  updatedAt: string;
  index: SearchIndex;
}

interface IndexSummary {
  lineCount: number;
  /** A CachedSearchIndex in which each array holds the indexes of the lines with its elements. */
  outline: CachedSearchIndex;
}

const LINE_ELEMENT_COUNT = 10_000;

function replaceArrays<Value>(value: Value, replaceArray: (array: number[]) => unknown[]): Value {
  return cloneDeepWith(value, child => (Array.isArray(child) ? replaceArray(child) : undefined));
}

/** The arrays as lines of JSON that each parse within one time slice, then the summary. */
export function formatSearchIndexFile(cachedIndex: CachedSearchIndex): string {
  const lines: string[] = [];
  function addLine(elements: unknown[]): number {
    lines.push(escapeNonAscii(JSON.stringify(elements)));
    return lines.length - 1;
  }
  const outline = replaceArrays(cachedIndex, array =>
    chunk(array, LINE_ELEMENT_COUNT).map(addLine),
  );
  const summary: IndexSummary = { lineCount: lines.length, outline };
  return [...lines, formatCacheFile(summary)].join('\n');
}

/** Returns null for text that is corrupt or of another format. */
export function* parseSearchIndexFile(text: string): SlicedTask<CachedSearchIndex | null> {
  const lines = text.split('\n');
  const summary = parseCacheFile<IndexSummary>(lines.pop()!);
  if (summary?.lineCount !== lines.length) return null;

  const elementsByLine: unknown[][] = [];
  for (const line of lines) {
    const [, elements] = attempt((): unknown[] => JSON.parse(line));
    if (elements === null) return null;
    elementsByLine.push(elements);
    yield elementsByLine.length / lines.length;
  }
  // concat is many times faster than flatMap for long arrays.
  return replaceArrays(summary.outline, lineIndexes =>
    Array.of<unknown>().concat(...lineIndexes.map(lineIndex => elementsByLine[lineIndex])),
  );
}
