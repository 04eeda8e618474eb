import type { Paint } from '../domain/catalog/paint';

/** One row for each hue family, from sea blues to hull reds. */
const HEX_ROWS = [
  ['#2F5D62', '#1F4E46', '#05604A', '#7CC4B8', '#72B5CF', '#16709A', '#5A6F88', '#284A78'],
  ['#6C7A3A', '#8F9A73', '#526238', '#7A9467', '#4F6845', '#1E9A47', '#739E92', '#35553A'],
  ['#B89B5E', '#A58236', '#9E7F28', '#6E5F38', '#937F41', '#8F8A3A', '#B7B088', '#C7B040'],
  ['#8A5A2B', '#F8A837', '#734A0C', '#AD8657', '#D99D42', '#877458', '#AB9E85', '#E0C068'],
  ['#C9532A', '#E8600F', '#A5430F', '#B06E4A', '#77462A', '#FF8A17', '#E09A5B', '#5C3320'],
  ['#6B2222', '#9C6560', '#7A504A', '#8C635B', '#D7312A', '#B5483C', '#7E1F24', '#C46A5E'],
];

const EFFECT_INTERVAL = 7;

/** The decorative paint at a position of an unbounded grid. */
export function getShowcasePaint(
  rowIndex: number,
  columnIndex: number,
): Pick<Paint, 'hex' | 'appearanceCategory'> {
  const row = HEX_ROWS[rowIndex % HEX_ROWS.length] ?? [];
  const hex = row[columnIndex % row.length] ?? null;
  const effectIndex = (rowIndex * 3 + columnIndex) % EFFECT_INTERVAL;
  if (effectIndex === 5) return { hex, appearanceCategory: 'metallic' };
  return {
    hex,
    appearanceCategory: effectIndex === 3 && rowIndex % 2 === 0 ? 'transparent' : 'opaque',
  };
}
