import { differenceCiede2000 } from 'culori/fn';

import type { Lab } from '../catalog/paint';

export const MAX_CLOSE_DELTA_E = 5;
/** A smaller difference is the rounding error of stored Lab values. */
const MIN_DISTINCT_DELTA_E = 0.015;

// The symbols in this file are those of Sharma, Wu and Dalal (2005).
/** S_L ≤ 1 + 0.015 × |mean L* - 50|. */
const LIGHTNESS_WEIGHT_SLOPE = 0.015;
/** Keeps the bound below ΔE where both are equal apart from rounding. */
const MIN_LIGHTNESS_WEIGHT = 1.001;
/** Upper bound of 1 + G, the factor that scales a*. */
const MAX_A_SCALE = 1.5;
/** S_C = 1 + 0.045 × mean chroma, and S_H never exceeds S_C. */
const CHROMA_WEIGHT_SLOPE = 0.045;
/** Lower bounds of 1 - |R_T| / 2. R_T is negligible unless one color has a negative b*. */
const MIN_ROTATION_FACTOR = { withBlue: 0.13, withoutBlue: 0.99 };

const { abs, sqrt } = Math;
const getCiede2000 = differenceCiede2000();

/** Returns the CIEDE2000 color difference. */
export function getDeltaE(first: Lab, second: Lab): number {
  return getCiede2000(
    { mode: 'lab65', l: first[0], a: first[1], b: first[2] },
    { mode: 'lab65', l: second[0], a: second[1], b: second[2] },
  );
}

export function isCloseDeltaE(deltaE: number): boolean {
  return deltaE <= MAX_CLOSE_DELTA_E;
}

/** Rounds to one decimal. Only identical colors give 0, and only close ones give 5 or less. */
export function roundDeltaE(deltaE: number): number {
  if (deltaE < MIN_DISTINCT_DELTA_E) return 0;
  const minValue = isCloseDeltaE(deltaE) ? 0.1 : MAX_CLOSE_DELTA_E + 0.1;
  return Math.max(minValue, Math.round(deltaE * 10) / 10);
}

/** Returns a lower bound of the ΔE between any two colors with these L* values. */
export function getLightnessDeltaE(first: number, second: number): number {
  return (
    abs(first - second) /
    (MIN_LIGHTNESS_WEIGHT + LIGHTNESS_WEIGHT_SLOPE * abs((first + second) / 2 - 50))
  );
}

/** Returns a function that computes a lower bound of getDeltaE(target, lab) in less time. */
export function createDeltaELowerBound(target: Lab): (lab: Lab) => number {
  const [targetLightness, targetA, targetB] = target;
  const maxTargetChroma = Math.hypot(MAX_A_SCALE * targetA, targetB);
  return lab => {
    const lightnessTerm = getLightnessDeltaE(lab[0], targetLightness);
    const deltaA = lab[1] - targetA;
    const deltaB = lab[2] - targetB;
    const distance = sqrt(deltaA * deltaA + deltaB * deltaB);
    const chromaTerm = distance / (1 + CHROMA_WEIGHT_SLOPE * (maxTargetChroma + distance / 2));
    const rotationFactor =
      targetB < 0 || lab[2] < 0 ? MIN_ROTATION_FACTOR.withBlue : MIN_ROTATION_FACTOR.withoutBlue;
    return sqrt(lightnessTerm * lightnessTerm + rotationFactor * chromaTerm * chromaTerm);
  };
}
