import { sumBy } from 'es-toolkit';
import { Gzip } from 'fflate';

import type { SlicedTask } from '../../domain/scheduling/runInTimeSlices';

const BYTE_COUNT_PER_STEP = 16_384;

/** Compresses bytes with gzip. */
export function* compressBytes(bytes: Uint8Array): SlicedTask<ArrayBuffer> {
  const chunks: Uint8Array[] = [];
  const stream = new Gzip({ level: 1 }, chunk => chunks.push(chunk));
  for (let start = 0; start <= bytes.length; start += BYTE_COUNT_PER_STEP) {
    yield start / bytes.length;
    const end = start + BYTE_COUNT_PER_STEP;
    stream.push(bytes.subarray(start, end), end > bytes.length);
  }

  const compressedBytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    compressedBytes.set(chunk, offset);
    offset += chunk.length;
  }
  return compressedBytes.buffer;
}
