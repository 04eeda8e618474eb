import { minBy, range } from 'es-toolkit';
import { Color } from 'spectral.js';

import { createPigment, type Pigment } from './pigment';
import type { Ratio } from './ratios';
import type { Lab } from '../catalog/paint';
import { convertHexToLab } from '../color/convertColor';

/** A pigment reduced to the sampled bands. */
export interface PigmentSample extends Pick<Pigment, 'strength' | 'xyzCorrection'> {
  /** Absorption divided by scattering, for each sampled band. */
  ksValues: number[];
}

/** Takes one to three samples. */
type LabEstimator = (samples: readonly PigmentSample[], ratio: Ratio) => Lab;

const BAND_COUNT = 38;
/** The blue, green and red plateaus of the base spectra of spectral.js, and the slopes between. */
const SAMPLED_BAND_INDEXES = [7, 10, 12, 16, 20, 22, 25];
const [WHITE_X, , WHITE_Z] = new Color('#FFFFFF').XYZ;

/** Each sampled band carries the relative XYZ contribution of the bands nearest to it. */
const BAND_WEIGHTS = SAMPLED_BAND_INDEXES.map(sampledIndex => {
  const isNearest = (bandIndex: number): boolean =>
    minBy(SAMPLED_BAND_INDEXES, index => Math.abs(index - bandIndex)) === sampledIndex;
  const [x, y, z] = new Color(range(BAND_COUNT).map(isNearest).map(Number)).XYZ;
  return { x: x / WHITE_X, y, z: z / WHITE_Z };
});

const { cbrt, sqrt } = Math;

export function samplePigment({ color, strength, xyzCorrection }: Pigment): PigmentSample {
  return { strength, xyzCorrection, ksValues: SAMPLED_BAND_INDEXES.map(index => color.KS[index]!) };
}

/** The transfer function of CIELAB. */
function compressResponse(value: number): number {
  return value > 216 / 24389 ? cbrt(value) : (841 / 108) * value + 4 / 29;
}

/** The Kubelka-Munk model of mixPigments on the sampled bands, with offset added to the result. */
function mixSamples(samples: readonly PigmentSample[], ratio: Ratio, offset: Lab): Lab {
  const { strength: firstStrength, ksValues: firstKs, xyzCorrection: firstXyz } = samples[0]!;
  const {
    strength: secondStrength,
    ksValues: secondKs,
    xyzCorrection: secondXyz,
  } = samples[1] ?? samples[0]!;
  const {
    strength: thirdStrength,
    ksValues: thirdKs,
    xyzCorrection: thirdXyz,
  } = samples[2] ?? samples[0]!;
  const total =
    ratio[0] * firstStrength + ratio[1] * secondStrength + (ratio[2] ?? 0) * thirdStrength;
  const first = (ratio[0] * firstStrength) / total;
  const second = (ratio[1] * secondStrength) / total;
  const third = 1 - first - second;

  let x = (first * firstXyz[0] + second * secondXyz[0] + third * thirdXyz[0]) / WHITE_X;
  let y = first * firstXyz[1] + second * secondXyz[1] + third * thirdXyz[1];
  let z = (first * firstXyz[2] + second * secondXyz[2] + third * thirdXyz[2]) / WHITE_Z;
  for (let band = 0; band < BAND_WEIGHTS.length; band++) {
    const ks = first * firstKs[band]! + second * secondKs[band]! + third * thirdKs[band]!;
    const reflectance = 1 / (1 + ks + sqrt(ks * ks + 2 * ks));
    const weights = BAND_WEIGHTS[band]!;
    x += reflectance * weights.x;
    y += reflectance * weights.y;
    z += reflectance * weights.z;
  }
  const yResponse = compressResponse(y);
  return [
    offset[0] + 116 * yResponse - 16,
    offset[1] + 500 * (compressResponse(x) - yResponse),
    offset[2] + 200 * (yResponse - compressResponse(z)),
  ];
}

/**
 * Approximates mixPigments at a fraction of its cost, most accurately near calibrationHex.
 * An estimate only prunes the search; it is never displayed.
 */
export function createLabEstimator(calibrationHex: string): LabEstimator {
  const exact = convertHexToLab(calibrationHex);
  const sampled = mixSamples([samplePigment(createPigment(calibrationHex))], [1, 0], [0, 0, 0]);
  const offset: Lab = [exact[0] - sampled[0], exact[1] - sampled[1], exact[2] - sampled[2]];
  return (samples, ratio) => mixSamples(samples, ratio, offset);
}
