import { convertOklabToRgb, convertRgbToOklab, parseHex, serializeHex } from 'culori/fn';

/** Adds offset to the OKLCH lightness (0 to 1) of hex, keeping its hue and chroma. */
export function shiftLightness(hex: string, offset: number): string {
  const color = convertRgbToOklab(parseHex(hex)!);
  return serializeHex(convertOklabToRgb({ ...color, l: color.l + offset }));
}
