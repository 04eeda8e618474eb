import { parseParts } from './mixParts';
import { type InstructionComponent, parseInstructionComponent } from './parseInstructionComponent';
import { type ComponentsByLabel, resolveLabels } from './resolveLabels';
import { splitInstructionRows } from './splitInstructionRows';
import { splitEnumeration, splitTokens } from './splitTokens';
import { createInstructionTokenizer, hasKind, type Token } from './tokenizeInstruction';

export interface InstructionLine {
  /** The line as the user pasted it. */
  text: string;
  /** The brand of the line or of the heading above it; a code's own brand takes precedence. */
  brandName: string | null;
  /** More than one component is a mix. */
  components: InstructionComponent[];
}

const COLUMN_SEPARATOR = / *[\t|] *| {2,}/;
/** "RLM 74/75/76" names three colors. */
const RLM_SCHEME = /RLM ?\d\d(?: ?\/ ?\d\d\b)+/gi;
/** After an upper-case code, "x2" is a quantity and not Tamiya X-2. */
const QUANTITY_SUFFIX = /([A-Z]-?\d+\D*) x ?(\d)(?= *(?:\+|$))/g;

function expandShorthand(row: string): string {
  return row
    .replace(RLM_SCHEME, scheme => scheme.replace(/ ?\/ ?/g, ' RLM '))
    .replace(QUANTITY_SUFFIX, '$1 ×$2');
}

function parseComponents(
  tokens: readonly Token[],
  componentsByLabel: ComponentsByLabel,
): InstructionComponent[] {
  const hasRatio = hasKind(tokens, 'ratio');
  const groups = splitTokens(
    tokens,
    ({ kind, text }) => kind === 'plus' || (hasRatio && text === ':'),
    group =>
      hasKind(group, 'code', 'number', 'standard', 'amount') ||
      group.some(({ text }) => componentsByLabel.size > 0 && /^[A-Z]$/.test(text)),
  );
  const parts = parseParts(groups);
  const components = groups.map((group, index) => parseInstructionComponent(group, parts[index]));
  return resolveLabels(components, componentsByLabel);
}

function findBrandName(tokens: readonly Token[]): string | null {
  return tokens.find(({ kind }) => kind === 'brand')?.text ?? null;
}

/** Prefixes each bare code of a table row with the brand of its column. */
function applyColumnBrands(row: string, columnBrandNames: readonly (string | null)[]): string {
  const cells = row.split(COLUMN_SEPARATOR);
  // Columns align from the right, because the color name column often has no header.
  const getBrandName = (index: number): string | null | undefined =>
    columnBrandNames[columnBrandNames.length - cells.length + index];
  return cells
    .map((cell, index) => (/^\d+$/.test(cell) ? `${getBrandName(index) ?? ''} ${cell}` : cell))
    .join('\t');
}

/** Splits the paint list of an instruction sheet into lines, without looking up any paint. */
export function parseKitInstructions(
  input: string,
  brandNames: readonly string[],
): InstructionLine[] {
  const tokenize = createInstructionTokenizer(brandNames);
  const lines: InstructionLine[] = [];
  const componentsByLabel: ComponentsByLabel = new Map();
  let headingBrandName: string | null = null;
  let columnBrandNames: (string | null)[] = [];

  for (const { text, label, content } of splitInstructionRows(input, tokenize)) {
    const tokens = tokenize(applyColumnBrands(expandShorthand(content), columnBrandNames));
    const brandCount = tokens.filter(({ kind }) => kind === 'brand').length;
    const hasCode = hasKind(tokens, 'code', 'number', 'standard');
    const isHeading = !hasCode && (!hasKind(tokens, 'word') || text.endsWith(':'));

    if (!hasCode && brandCount > 1 && COLUMN_SEPARATOR.test(content)) {
      columnBrandNames = content.split(COLUMN_SEPARATOR).map(cell => findBrandName(tokenize(cell)));
    } else if (isHeading) {
      headingBrandName = findBrandName(tokens) ?? headingBrandName;
    } else {
      for (const group of splitEnumeration(tokens)) {
        const brandName = findBrandName(brandCount === 1 ? tokens : group) ?? headingBrandName;
        const components = parseComponents(group, componentsByLabel);
        lines.push({ text, brandName, components });
        if (label !== null) componentsByLabel.set(label, components);
      }
    }
  }
  return lines;
}
