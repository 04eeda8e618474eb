import { range } from 'es-toolkit';

import { isWash, type PaintUse } from './comparableUse';
import type { Lab } from '../catalog/paint';
import { createDeltaELowerBound, getDeltaE, getLightnessDeltaE } from '../color/deltaE';

/** Makers draw black with any L* up to this. */
const BLACK_LIGHTNESS = 12;
const MAX_LIGHTNESS = 100;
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

/** Returns getSwatchDeltaE from target as a function that may return Infinity above maxDeltaE. */
export function createBoundedSwatchDeltaE(
  target: Lab,
  use: PaintUse,
  maxDeltaE: number,
): (lab: Lab) => number {
  if (isWash(use)) return lab => getSwatchDeltaE(target, lab, use);

  const factor = getFactor(use);
  const maxUnscaledDeltaE = maxDeltaE / factor;
  const targetLab = normalizeLightness(target, false);
  const getLowerBound = createDeltaELowerBound(targetLab);
  const nearLightnesses = range(BLACK_LIGHTNESS, MAX_LIGHTNESS + 1).filter(
    lightness => getLightnessDeltaE(targetLab[0], lightness) <= maxUnscaledDeltaE,
  );
  const minLightness = nearLightnesses[0] === BLACK_LIGHTNESS ? 0 : nearLightnesses[0]! - 1;
  const maxLightness = nearLightnesses.at(-1)! + 1;
  return lab => {
    if (lab[0] < minLightness || lab[0] > maxLightness) return Infinity;
    const normalizedLab = normalizeLightness(lab, false);
    if (getLowerBound(normalizedLab) > maxUnscaledDeltaE) return Infinity;
    return factor * getDeltaE(targetLab, normalizedLab);
  };
}
