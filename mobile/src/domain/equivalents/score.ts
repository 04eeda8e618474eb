import type { Evidence } from './evidence';

/** docs/equivalents.md says which of these were fitted, and on what. */
const WEIGHTS = {
  sameMakerColor: 8,
  chartPair: 1.1,
  pairedPeerShare: 1.7,
  sameStandard: 0.6,
  unsharedColor: -0.5,
  peerColorShare: 0.9,
  nameSimilarity: 1.3,
  peerNameSimilarity: 2.3,
  finishDistance: -2,
  colorDistance: -2.3,
  /** Between swatches of one standard or named color, the distance is mostly the makers' error. */
  sharedColorDistance: -0.3,
  otherContainer: -2.2,
};
const UNKNOWN_FINISH_DISTANCE = 0.3;
const UNKNOWN_DELTA_E = 12;
const DELTA_E_SCALE = 5;

export function computeScore(evidence: Evidence): number {
  const colorWeight = evidence.sharedColorName
    ? WEIGHTS.sharedColorDistance
    : WEIGHTS.colorDistance;
  return (
    WEIGHTS.sameMakerColor * Number(evidence.isSameMakerColor) +
    WEIGHTS.chartPair * Number(evidence.isPairedWithFamily) +
    WEIGHTS.pairedPeerShare * Math.sqrt(evidence.pairedPeerShare) +
    WEIGHTS.sameStandard * Number(evidence.hasSameStandard) +
    WEIGHTS.unsharedColor * Number(evidence.hasUnsharedColor) +
    WEIGHTS.peerColorShare * evidence.peerColorShare +
    WEIGHTS.nameSimilarity * evidence.nameSimilarity +
    WEIGHTS.peerNameSimilarity * evidence.peerNameSimilarity +
    WEIGHTS.finishDistance * (evidence.finishDistance ?? UNKNOWN_FINISH_DISTANCE) +
    colorWeight * Math.log1p((evidence.chartDeltaE ?? UNKNOWN_DELTA_E) / DELTA_E_SCALE) +
    WEIGHTS.otherContainer * Number(evidence.hasOtherContainer)
  );
}
