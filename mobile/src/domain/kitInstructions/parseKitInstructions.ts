import { type InstructionComponent, parseInstructionComponent } from './parseInstructionComponent';
import { createInstructionTokenizer, type Token } from './tokenizeInstruction';

export interface InstructionLine {
  /** The line as the user pasted it. */
  text: string;
  /** The brand of the line or of the heading above it; a code's own brand takes precedence. */
  brandName: string | null;
  /** More than one component is a mix. */
  components: InstructionComponent[];
}

const PUNCTUATED_LABEL =
  /^(?:[([]?(?:[A-Z]|\d{1,2})[)\]]|[A-Z] ?[:=]|(?:[A-Z]|\d{1,2})\. |[A-Z] [–-] )/;
const BARE_LABEL = /^[A-Z]\s/;
/** No paint code has these prefixes, so the sheet uses labels and "C 91" is not Mr. Color C91. */
const UNAMBIGUOUS_BARE_LABEL = /^[ABD-G]\s/;
const COLUMN_SEPARATOR = / *[\t|] *| {2,}/;

function hasKind(tokens: readonly Token[], ...kinds: Token['kind'][]): boolean {
  return tokens.some(token => kinds.includes(token.kind));
}

function splitTokens(
  tokens: readonly Token[],
  isDelimiter: (token: Token) => boolean,
  isComplete: (group: Token[]) => boolean,
): Token[][] {
  const groups: Token[][] = [[]];
  for (const token of tokens) {
    if (isDelimiter(token)) {
      groups.push([]);
    }
    groups.at(-1)?.push(token);
  }

  // A delimiter in usage text, as in "wings + tail", starts no group.
  const completeGroups: Token[][] = [];
  for (const group of groups) {
    const previousGroup = completeGroups.at(-1);
    if (previousGroup && !(isComplete(previousGroup) && isComplete(group))) {
      previousGroup.push(...group);
    } else {
      completeGroups.push(group);
    }
  }
  return completeGroups;
}

/** "XF-1, XF-2" and "XF-1 XF-2" list two paints, whereas "H12 C33" lists one in two ranges. */
function splitEnumeration(tokens: readonly Token[]): Token[][] {
  if (!hasKind(tokens, 'code', 'number', 'plus', 'ratio')) {
    return splitTokens(
      tokens,
      ({ kind }) => kind === 'standard',
      group => hasKind(group, 'standard'),
    );
  }
  const codeTokens = tokens.filter(({ kind }) => kind === 'code');
  const hasOneRange = new Set(codeTokens.map(({ text }) => text[0]?.toUpperCase())).size === 1;
  const isEachCodeOnePaint = hasOneRange && !hasKind(tokens, 'alternative', 'plus', 'ratio');
  const hasWords = hasKind(tokens, 'word');
  return splitTokens(
    tokens,
    ({ kind, text }) => text === ',' || text === ';' || (isEachCodeOnePaint && kind === 'code'),
    group =>
      hasKind(group, 'code') ||
      (hasKind(group, 'number') && (!hasWords || hasKind(group, 'brand'))),
  );
}

/** "RLM 74/75/76" names three colors. */
function expandRlmScheme(row: string): string {
  return row.replace(/RLM ?\d\d(?: ?\/ ?\d\d\b)+/gi, scheme => scheme.replace(/ ?\/ ?/g, ' RLM '));
}

function parseComponents(tokens: readonly Token[]): InstructionComponent[] {
  const ratio = tokens
    .find(({ kind }) => kind === 'ratio')
    ?.text.split(':')
    .map(Number);
  return splitTokens(
    tokens,
    ({ kind, text }) => kind === 'plus' || (ratio !== undefined && text === ':'),
    group => hasKind(group, 'code', 'number', 'standard', 'amount'),
  )
    .map(parseInstructionComponent)
    .map((component, index) => ({ ...component, amount: ratio?.[index] ?? component.amount }));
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
  const rows = input
    .normalize('NFKC')
    .split(/[\r\n]+/)
    .map(row => row.trim());
  const hasBareLabels = rows.some(row => UNAMBIGUOUS_BARE_LABEL.test(row));
  const lines: InstructionLine[] = [];
  let headingBrandName: string | null = null;
  let columnBrandNames: (string | null)[] = [];

  for (const text of rows) {
    const isBareLabel = hasBareLabels && !PUNCTUATED_LABEL.test(text);
    const row = text.replace(isBareLabel ? BARE_LABEL : PUNCTUATED_LABEL, '');
    const tokens = tokenize(applyColumnBrands(expandRlmScheme(row), columnBrandNames));
    const brandCount = tokens.filter(({ kind }) => kind === 'brand').length;
    const hasCode = hasKind(tokens, 'code', 'number', 'standard');
    const isHeading = !hasCode && (!hasKind(tokens, 'word') || text.endsWith(':'));

    if (!hasCode && brandCount > 1) {
      columnBrandNames = row.split(COLUMN_SEPARATOR).map(cell => findBrandName(tokenize(cell)));
    } else if (isHeading) {
      headingBrandName = findBrandName(tokens) ?? headingBrandName;
    } else {
      const brandName = (brandCount === 1 ? findBrandName(tokens) : null) ?? headingBrandName;
      for (const group of splitEnumeration(tokens)) {
        lines.push({ text, brandName, components: parseComponents(group) });
      }
    }
  }
  return lines;
}
