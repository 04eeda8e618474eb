// The commas in "70,950" and in "White Grey, RAL 9002" separate no items.
const ITEM_SEPARATOR = /[;、]|,(?!\d{3}\b| ?(?:RAL|FS|BS|ANA) ?\d)/;
const CONJUNCTION_BETWEEN_CODES =
  /(\d%?)(?: (?:and|und|et|y|&|\+) | ?[/+] ?(?=[a-z]|\d\d\.\d{3}))(?!RLM|RAL|FS|BS|ANA)(?=[a-z.-]*\d)/gi;
// A brand can end in digits too (Scale75), but no code has five letters.
const CODE_RUN =
  /^(\D+ |[a-z]{5,}\d+ )?([a-z]+-?\d+(?: [a-z]+-?\d+)+|[\d.]{2,6}(?: [\d.]{2,6})+)$/i;
const CODE_AND_QUANTITY = /^(?!x\d)\S+ x\d$/;

/** Splits "XF-1, XF-2" and "Black, White", but not "XF-1, Flat Black". */
function splitEnumeration(line: string): string[] {
  const items = line
    .replace(CONJUNCTION_BETWEEN_CODES, '$1;')
    .split(ITEM_SEPARATOR)
    .map(item => item.trim())
    .filter(Boolean);
  const codeCount = items.filter(item => /\d/.test(item)).length;
  return codeCount === 0 || codeCount === items.length || codeCount > 2 ? items : [line];
}

/** Splits "Tamiya XF-1 XF-2", in which every word after the brand is a code. */
function splitCodeRun(item: string): string[] {
  const [, prefix = '', codes] = CODE_RUN.exec(item) ?? [];
  if (!codes || /RLM|RAL|FS/i.test(item) || CODE_AND_QUANTITY.test(codes)) return [item];
  return codes.split(' ').map(code => prefix + code);
}

/** Returns the text of each paint in a line. A line of share text is always one paint. */
export function splitListItems(line: string): string[] {
  return line.includes(' – ') ? [line] : splitEnumeration(line).flatMap(splitCodeRun);
}
