import { isWash, type PaintUse } from './comparableUse';
import type { Lab } from '../catalog/paint';
import { createDeltaELowerBound, getDeltaE } from '../color/deltaE';

/** Makers draw black with any L* up to this. */
const BLACK_LIGHTNESS = 12;
/** Makers draw a wash either as its pale tint or as its color in the pot, so L* is ignored. */
const WASH_LIGHTNESS = 50;
/** The swatches of one metallic or clear color differ far more than those of an opaque one. */
const NON_OPAQUE_FACTOR = 0.5;

function normalizeLightness(lab: Lab, isWashSwatch: boolean): Lab {
  if (isWashSwatch) return [WASH_LIGHTNESS, lab[1], lab[2]];
  return lab[0] < BLACK_LIGHTNESS ? [BLACK_LIGHTNESS, lab[1], lab[2]] : lab;
}

function getFactor(use: PaintUse): number {
  return use.appearanceCategory === 'opaque' || isWash(use) ? 1 : NON_OPAQUE_FACTOR;
}

/** Returns ΔE2000 without the differences that come from how makers draw a paint of this use. */
export function getSwatchDeltaE(first: Lab, second: Lab, use: PaintUse): number {
  const isWashSwatch = isWash(use);
  return (
    getFactor(use) *
    getDeltaE(normalizeLightness(first, isWashSwatch), normalizeLightness(second, isWashSwatch))
  );
}

/** Returns a function that computes a lower bound of getSwatchDeltaE(target, lab) in less time. */
export function createSwatchLowerBound(target: Lab, use: PaintUse): (lab: Lab) => number {
  const isWashSwatch = isWash(use);
  const factor = getFactor(use);
  const getLowerBound = createDeltaELowerBound(normalizeLightness(target, isWashSwatch));
  return lab => factor * getLowerBound(normalizeLightness(lab, isWashSwatch));
}
