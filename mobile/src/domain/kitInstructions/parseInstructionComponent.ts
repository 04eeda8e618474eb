import { hasKind, type Token, UNAMBIGUOUS_CODE } from './tokenizeInstruction';

interface PaintCode {
  /** The brand that is printed directly before the code. */
  brandName: string | null;
  code: string;
}

/** One ingredient of a line. Any of its codes, or any paint with its standard, satisfies it. */
export interface InstructionComponent {
  codes: PaintCode[];
  standard: string | null;
  /** The component's share of a mix. */
  parts: number;
  /** The text around the codes: color names and usage. */
  textSegments: string[];
  /** Equals textSegments, unless a label copied the component from another line. */
  usageSegments: string[];
  /** True for "Armour: Macragge Blue", and false for "Nuln Oil - recesses". */
  isUsageFirst: boolean;
}

const SEGMENT_SEPARATOR = /\t| {2,}| - |[–—|:;=()[\]●■•*→>]/;
const USAGE_TERMINATOR = /^[:=→>]$/;
const FILLER_SEGMENT = /^(and|&|with|then|or|oder|ou|n[or]|hu)?$/i;
const AQUEOUS_CODE = /^H\d/;

export function isNameOnly({ codes, standard }: InstructionComponent): boolean {
  return codes.length === 0 && standard === null;
}

function formatStandard(text: string): string {
  const system = /^[a-z]+/i.exec(text.replaceAll('.', ''))?.[0] ?? '';
  const number = /\d+$/.exec(text)?.[0] ?? '';
  return `${system.toUpperCase()} ${number}`;
}

function formatCode(text: string): string {
  return text
    .replace(/[ [\]]/g, '')
    .replace(',', '.')
    .toUpperCase();
}

/**
 * Selects the tokens that are paint codes. The codes of a line are adjacent; once text follows
 * them, "B12" is a kit part unless a brand or an alternative marker introduces it.
 */
function selectCodeTokens(tokens: readonly Token[]): Map<Token, PaintCode> {
  const codesByToken = new Map<Token, PaintCode>();
  let previousToken: Token | undefined;
  let isInTrailingText = false;

  for (const token of tokens.filter(({ kind }) => kind !== 'separator')) {
    const brandName = previousToken?.kind === 'brand' ? previousToken.text : null;
    const isAlternative = token.kind === 'code' && previousToken?.kind === 'alternative';
    const isCodeLike = token.kind === 'code' || token.kind === 'number';
    if (isCodeLike && (!isInTrailingText || brandName !== null || isAlternative)) {
      codesByToken.set(token, { brandName, code: formatCode(token.text) });
      isInTrailingText = false;
    } else if (token.kind === 'word' && codesByToken.size > 0) {
      isInTrailingText = true;
    }
    previousToken = token;
  }
  return codesByToken;
}

/** Hasegawa and Trumpeter print the Mr. Color code beside the Aqueous code, without its "C". */
function restoreMrColorPrefix(codes: PaintCode[]): PaintCode[] {
  const aqueousIndex = codes.findIndex(({ code }) => AQUEOUS_CODE.test(code));
  const mrColorCode = [codes[aqueousIndex - 1], codes[aqueousIndex + 1]].find(
    neighbor => neighbor?.brandName === null && /^\d{1,3}$/.test(neighbor.code),
  );
  if (aqueousIndex === -1 || !mrColorCode) {
    return codes;
  }
  return codes.map(entry => (entry === mrColorCode ? { ...entry, code: `C${entry.code}` } : entry));
}

function extractTextSegments(tokens: readonly Token[], codes: Map<Token, PaintCode>): string[] {
  const isText = (token: Token): boolean =>
    !codes.has(token) && !['standard', 'amount', 'ratio', 'brand'].includes(token.kind);
  return tokens
    .map(token => (isText(token) ? token.text : '\t'))
    .join('')
    .split(SEGMENT_SEPARATOR)
    .map(segment => segment.replace(/^[\s,./#+-]+|[\s,./#+-]+$/g, ''))
    .filter(segment => !FILLER_SEGMENT.test(segment));
}

/** In "MG 34 barrel X-10", the number belongs to the usage that precedes the code. */
function demoteLeadingNumbers(tokens: readonly Token[]): Token[] {
  const codeIndex = tokens.findIndex(({ text }) => UNAMBIGUOUS_CODE.test(text));
  const leadingTokens = tokens.slice(0, Math.max(codeIndex, 0));
  const isLeadingUsage = !hasKind(leadingTokens, 'brand', 'code');
  return tokens.map((token, index) =>
    token.kind === 'number' && isLeadingUsage && hasKind(leadingTokens.slice(index), 'word')
      ? { ...token, kind: 'word' }
      : token,
  );
}

export function parseInstructionComponent(
  group: readonly Token[],
  parts = 1,
): InstructionComponent {
  const tokens = demoteLeadingNumbers(group);
  const codesByToken = selectCodeTokens(tokens);
  const standardText = tokens.find(({ kind }) => kind === 'standard')?.text;
  const textSegments = extractTextSegments(tokens, codesByToken);
  return {
    codes: restoreMrColorPrefix(Array.from(codesByToken.values())),
    standard: standardText === undefined ? null : formatStandard(standardText),
    parts,
    textSegments,
    usageSegments: textSegments,
    isUsageFirst: tokens.some(({ text }) => USAGE_TERMINATOR.test(text)),
  };
}
