export interface CodeAndName {
  code: string;
  name: string;
  /** The words of `name` that stood before the code. */
  leadingText: string;
}

const MAX_SPLIT_COUNT = 4;
const CODE_PREFIX = /^[a-z][a-z.]{0,4}-?$/i;
const NUMBER_LABEL = /(^| )(n[or]\.? ?|#)(?=\d)/i;
const STANDARD_PREFIX = /\b(RLM|RAL|FS|BS|ANA)$/i;
const OUTER_SEPARATORS = /^[\s,:;–—-]+|[\s,:;–—-]+$/g;

function joinTokens(tokens: string[]): string {
  return tokens.join(' ').replace(OUTER_SEPARATORS, '');
}

/** Lists the ways in which free text can hold a code, likeliest first: "xf 60", then "60". */
export function splitCodeAndName(text: string): CodeAndName[] {
  const tokens = text.replace(NUMBER_LABEL, '$1').split(' ');
  const splitAt = (start: number, end: number): CodeAndName => ({
    code: joinTokens(tokens.slice(start, end)),
    name: joinTokens(tokens.slice(0, start).concat(tokens.slice(end))),
    leadingText: joinTokens(tokens.slice(0, start)),
  });

  const startsWithCode = /^[a-z]\S*\d/i.test(text);
  const splits = tokens.flatMap((token, index) => {
    const previousToken = tokens[index - 1] ?? '';
    if (!/\d/.test(token) || STANDARD_PREFIX.test(previousToken)) return [];
    if (startsWithCode && !/[a-z]/i.test(token)) return [];
    const mayHavePrefix = /^\d/.test(token) && CODE_PREFIX.test(previousToken);
    return (mayHavePrefix ? [index - 1, index] : [index]).map(start => splitAt(start, index + 1));
  });
  return splits.slice(0, MAX_SPLIT_COUNT);
}
