import { chunk, once } from 'es-toolkit';

import { COLUMN, decodePaintRow, encodePaintTable } from './paintTable';
import type { PaintRecord, PaintRow, PaintTable, PaintTraits } from './paintTable';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

/** A PaintTable as JSON text. The ids are separate, so a look-up by id parses no other rows. */
export interface PaintBlock {
  idsJson: string;
  tableJson: string;
}

/** Reads paints by their index in the catalog, and parses each block on first use. */
export interface PaintBlockReader {
  getId(paintIndex: number): string;
  getRow(paintIndex: number): PaintRow;
  getTraits(paintIndex: number): PaintTraits;
  decodeRecord(paintIndex: number): PaintRecord;
}

const BLOCK_ROW_COUNT = 500;

export function* encodePaintBlocks(records: readonly PaintRecord[]): SlicedTask<PaintBlock[]> {
  const blocks: PaintBlock[] = [];
  for (const blockRecords of chunk(records, BLOCK_ROW_COUNT)) {
    yield (blocks.length * BLOCK_ROW_COUNT) / records.length;
    const { ids, ...table } = encodePaintTable(blockRecords);
    blocks.push({ idsJson: JSON.stringify(ids), tableJson: JSON.stringify(table) });
  }
  return blocks;
}

export function parsePaintBlock(
  block: PaintBlock,
  ids: readonly string[] = JSON.parse(block.idsJson),
): PaintTable {
  return { ...JSON.parse(block.tableJson), ids };
}

export function createPaintBlockReader(blocks: readonly PaintBlock[]): PaintBlockReader {
  const parsers = blocks.map(block => {
    const getIds = once((): string[] => JSON.parse(block.idsJson));
    return { getIds, getTable: once(() => parsePaintBlock(block, getIds())) };
  });

  function getParser(paintIndex: number): (typeof parsers)[number] {
    return parsers[Math.floor(paintIndex / BLOCK_ROW_COUNT)]!;
  }

  return {
    getId: paintIndex => getParser(paintIndex).getIds()[paintIndex % BLOCK_ROW_COUNT]!,
    getRow: paintIndex => getParser(paintIndex).getTable().rows[paintIndex % BLOCK_ROW_COUNT]!,
    getTraits(paintIndex) {
      const { rows, traits } = getParser(paintIndex).getTable();
      return traits[rows[paintIndex % BLOCK_ROW_COUNT]![COLUMN.traitsIndex]]!;
    },
    decodeRecord: paintIndex =>
      decodePaintRow(getParser(paintIndex).getTable(), paintIndex % BLOCK_ROW_COUNT),
  };
}
