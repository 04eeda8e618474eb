import {
  clampChroma,
  convertLabToLch,
  convertLchToLab,
  modeLch65,
  modeRgb,
  useMode as registerMode,
} from 'culori/fn';

import type { Point } from './geometry';
import type { Lab } from '../catalog/paint';

/** CIELAB (D65) in polar form; hue is in degrees. */
export interface Lch {
  lightness: number;
  chroma: number;
  hue: number;
}

// clampChroma converts through culori's registry of color spaces.
registerMode(modeRgb);
registerMode(modeLch65);

export function normalizeHue(hue: number): number {
  'worklet';
  return ((hue % 360) + 360) % 360;
}

export function getLch([l, a, b]: Lab): Lch {
  const { c, h = 0 } = convertLabToLch({ l, a, b });
  return { lightness: l, chroma: c, hue: h };
}

/** Reduces chroma until the color is inside the sRGB gamut; hue and lightness are kept. */
export function getDisplayableLab({ lightness, chroma, hue }: Lch): Lab {
  const { l, c, h } = clampChroma({ mode: 'lch65', l: lightness, c: chroma, h: hue }, 'lch65');
  const { a, b } = convertLchToLab({ l, c, h });
  return [l, a, b];
}

/** Hue runs counterclockwise from the right. */
export function getHuePoint(hue: number, radius: number): Point {
  const radians = (hue * Math.PI) / 180;
  return { x: radius * Math.cos(radians), y: -radius * Math.sin(radians) };
}

export function getHueAt({ x, y }: Point): number {
  'worklet';
  return normalizeHue((Math.atan2(-y, x) * 180) / Math.PI);
}
