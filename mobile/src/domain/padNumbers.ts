const NUMBER_PATTERN = /\d+/g;
const NUMBER_WIDTH = 8;

/** Pads numbers, so that string comparison puts XF-2 before XF-10. */
export function padNumbers(text: string): string {
  return text.replace(NUMBER_PATTERN, digits => digits.padStart(NUMBER_WIDTH, '0'));
}
