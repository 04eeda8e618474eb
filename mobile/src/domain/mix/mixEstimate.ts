import { minBy, range } from 'es-toolkit';
import { Color } from 'spectral.js';

import type { Ratio } from './ratios';
import type { Lab } from '../catalog/paint';

type PigmentSet = readonly Color[];

const BAND_COUNT = 38;
/** The blue, green and red plateaus of the base spectra of spectral.js, and the slopes between. */
const SAMPLED_BAND_INDEXES = [7, 10, 12, 16, 20, 22, 25];
const [WHITE_X, , WHITE_Z] = new Color('#FFFFFF').XYZ;

/** Each sampled band carries the relative XYZ contribution of the bands nearest to it. */
const SAMPLED_BANDS = SAMPLED_BAND_INDEXES.map(index => {
  const reflectance = range(BAND_COUNT).map(bandIndex =>
    Number(
      minBy(SAMPLED_BAND_INDEXES, sampledIndex => Math.abs(sampledIndex - bandIndex)) === index,
    ),
  );
  const [x, y, z] = new Color(reflectance).XYZ;
  return { index, x: x / WHITE_X, y, z: z / WHITE_Z };
});

const { cbrt, sqrt } = Math;

/** The transfer function of CIELAB. */
function compressResponse(value: number): number {
  return value > 216 / 24389 ? cbrt(value) : (841 / 108) * value + 4 / 29;
}

/** Returns mixPigments for up to three pigments, reduced to the sampled bands. */
function createLabEstimator([first, second = first, third = first]: PigmentSet): (
  ratio: Ratio,
) => Lab {
  if (!first || !second || !third) throw new Error('pigments must not be empty');
  const bands = SAMPLED_BANDS.map(({ index, x, y, z }) => ({
    x,
    y,
    z,
    firstKs: first.KS[index]!,
    secondKs: second.KS[index]!,
    thirdKs: third.KS[index]!,
  }));
  const luminance = { first: first.luminance, second: second.luminance, third: third.luminance };

  return ratio => {
    const firstWeight = ratio[0] * luminance.first;
    const secondWeight = ratio[1] * luminance.second;
    const thirdWeight = (ratio[2] ?? 0) * luminance.third;
    const totalWeight = firstWeight + secondWeight + thirdWeight;
    let x = 0;
    let y = 0;
    let z = 0;
    for (const band of bands) {
      const ks =
        (firstWeight * band.firstKs + secondWeight * band.secondKs + thirdWeight * band.thirdKs) /
        totalWeight;
      const reflectance = 1 / (1 + ks + sqrt(ks * ks + 2 * ks));
      x += reflectance * band.x;
      y += reflectance * band.y;
      z += reflectance * band.z;
    }
    const yResponse = compressResponse(y);
    return [
      116 * yResponse - 16,
      500 * (compressResponse(x) - yResponse),
      200 * (yResponse - compressResponse(z)),
    ];
  };
}

/**
 * Approximates the ΔE between target and a mix about 40 times faster than spectral.js and culori.
 * It only ranks candidates; no estimated value reaches the user.
 */
export function createErrorEstimator(
  target: Color,
): (pigments: PigmentSet) => (ratio: Ratio) => number {
  // Sampling the target like the mixes cancels most of the sampling error.
  const [targetLightness, targetA, targetB] = createLabEstimator([target])([1, 0]);
  const chroma = Math.hypot(targetA, targetB);
  const hueCosine = Math.cos(Math.atan2(targetB, targetA));
  const hueSine = Math.sin(Math.atan2(targetB, targetA));

  return pigments => {
    const estimateLab = createLabEstimator(pigments);
    return ratio => {
      const lab = estimateLab(ratio);
      const deltaA = lab[1] - targetA;
      const deltaB = lab[2] - targetB;
      // The weights are those of CIE94.
      const lightnessError = lab[0] - targetLightness;
      const chromaError = (deltaA * hueCosine + deltaB * hueSine) / (1 + 0.045 * chroma);
      const hueError = (deltaB * hueCosine - deltaA * hueSine) / (1 + 0.015 * chroma);
      return sqrt(
        lightnessError * lightnessError + chromaError * chromaError + hueError * hueError,
      );
    };
  };
}
