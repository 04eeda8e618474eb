import { escapeRegExp } from 'es-toolkit';

type TokenKind =
  | 'standard'
  | 'amount'
  | 'ratio'
  | 'brand'
  /** A code that identifies its range without a brand, such as XF-1 or 70.950. */
  | 'code'
  /** A code that needs a brand, such as 33 or Citadel's 21-03. */
  | 'number'
  | 'plus'
  | 'alternative'
  | 'separator'
  | 'word';

export interface Token {
  kind: TokenKind;
  text: string;
}

export type InstructionTokenizer = (text: string) => Token[];

/** No kit part or aircraft type has one of these formats. */
export const UNAMBIGUOUS_CODE = /^(?:(?:XF?|TS|AS|LP)-\d|\d\d\.\d{3})/i;
/** Only these prefixes may be followed by a space; "matt 9" is a word and a number. */
const SPACED_CODE_PREFIXES = 'XF|TS|AS|PS|LP|MC|SM|GX|AK|RC|MMP|MMM|MRP|[HCNX]';
const WORD_CHARACTER = String.raw`[^\s+/|,;:=()[\]●■•*→>–—-]`;
const JAPANESE_CHARACTER = String.raw`[\u3040-\u9fff]`;
const WORD_END = String.raw`(?![a-z\d])`;
const NUMBERED_WORDS =
  'steps?|stages?|parts?|decals?|scheme|option|version|page|schritt|teile?|étape|paso';
const KIT_PART = String.raw`[a-z]?\d+${WORD_END}`;
/** Such as "Step 3" and "parts A12, B3". */
export const KIT_REFERENCE = new RegExp(`^(?:${NUMBERED_WORDS}) ${KIT_PART}`, 'i');

export function hasKind(tokens: readonly Token[], ...kinds: TokenKind[]): boolean {
  return tokens.some(token => kinds.includes(token.kind));
}

/** The first pattern that matches at an offset wins. No pattern has a capturing group. */
function buildTokenPatterns(brandPattern: string): [TokenKind, string][] {
  return [
    ['standard', String.raw`(?:RLM|RAL|F\.?S|ANA|BS(?:[ .-]?381C?)?)[ .:/-]{0,2}\d{2,5}\b`],
    ['amount', String.raw`\d{1,3}(?:[.,]\d)? ?%|\d{1,2} ?(?:parts?\b|teile?\b|×|x(?= [a-z]))`],
    ['word', String.raw`1[/:](?:24|32|35|48|72|144|350|700)\b`],
    ['ratio', String.raw`\d{1,3}(?: ?: ?\d{1,3})+\b`],
    ['amount', String.raw`(?<=\d|\b[a-z]):\d{1,2}\b|×\d{1,2}\b|\(\d\)`],
    ['word', String.raw`(?:${NUMBERED_WORDS}) ${KIT_PART}(?:(?:, ?| and |[-/])${KIT_PART})*`],
    ['word', String.raw`\d{1,4} ?(?:ml|mm|psi|pcs|stück|coats?|hours?)\b`],
    ['separator', String.raw`n[or]\.? ?(?=\d)|#`],
    // Before the brands, because the prefixes AK and MMP are also brand names.
    ['code', String.raw`(?:${SPACED_CODE_PREFIXES}) ?[-[]? ?\d{1,5}\]?${WORD_END}(?! ?%)`],
    ['brand', `(?:${brandPattern})(?![a-z])`],
    [
      'code',
      String.raw`(?:[a-z]{1,4}[.-]?){1,2}\d{1,5}[a-z]?${WORD_END}|\d\d[.,]\d{3}\b|\d{4}AP\b`,
    ],
    ['number', String.raw`(?:\d\d-\d{2,3}|\d{1,5})${WORD_END}`],
    ['plus', String.raw`\+`],
    ['alternative', String.raw`[/(=]|(?:or|oder|ou)(?= )`],
    ['word', `${JAPANESE_CHARACTER}+|${WORD_CHARACTER}+`],
    ['separator', '.'],
  ];
}

/** "Mr. Color" also matches "Mr Color" and "Mr.COLOR". Longer names take precedence. */
function buildBrandPattern(brandNames: readonly string[]): string {
  return [...brandNames]
    .sort((left, right) => right.length - left.length)
    .map(name =>
      name
        .split(/[ .-]+/)
        .map(escapeRegExp)
        .join('[ .-]*'),
    )
    .concat('(?!)')
    .join('|');
}

/** In "XF-62 ammo boxes", the brand AMMO is a word of the usage. */
function demoteBrandInUsage(token: Token, index: number, tokens: Token[]): Token {
  if (token.kind !== 'brand') return token;
  const followsCode = hasKind(tokens.slice(0, index), 'code', 'number', 'standard');
  const nextToken = tokens.slice(index + 1).find(({ kind }) => kind !== 'separator');
  return followsCode && nextToken?.kind === 'word' ? { ...token, kind: 'word' } : token;
}

/** The texts of the returned tokens concatenate to the input. */
export function createInstructionTokenizer(brandNames: readonly string[]): InstructionTokenizer {
  const tokenPatterns = buildTokenPatterns(buildBrandPattern(brandNames));
  const pattern = new RegExp(tokenPatterns.map(([, source]) => `(${source})`).join('|'), 'gi');

  return text =>
    Array.from(text.matchAll(pattern), (match): Token => {
      const matchedPattern = tokenPatterns.find((_, index) => match[index + 1] !== undefined);
      return { kind: matchedPattern?.[0] ?? 'separator', text: match[0] };
    }).map(demoteBrandInUsage);
}
