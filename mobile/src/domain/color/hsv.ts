import { convertHsvToRgb, convertRgbToHsv, parseHex } from 'culori/fn';

import { formatHex } from './convertColor';

/** hue is in degrees; saturation and value are from 0 to 1. */
export interface Hsv {
  hue: number;
  saturation: number;
  value: number;
}

export function convertHexToHsv(hex: string): Hsv {
  const { h = 0, s, v } = convertRgbToHsv(parseHex(hex)!);
  return { hue: h, saturation: s, value: v };
}

export function convertHsvToHex({ hue, saturation, value }: Hsv): string {
  return formatHex(convertHsvToRgb({ h: hue, s: saturation, v: value }));
}
