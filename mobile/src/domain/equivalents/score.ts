import type { Evidence } from './evidence';

/** docs/equivalents.md says which of these were fitted, and on what. */
const WEIGHTS = {
  sameMakerColor: 8,
  chartPair: 1.6,
  pairedPeerShare: 2.2,
  sharedColor: 1.3,
  peerColorShare: 1.6,
  nameSimilarity: 1.6,
  peerNameSimilarity: 2.3,
  finishDistance: -2.1,
  colorDistance: -2.7,
  otherContainer: -2.3,
};
const UNKNOWN_FINISH_DISTANCE = 0.3;
const UNKNOWN_DELTA_E = 12;
const DELTA_E_SCALE = 5;

export function computeScore(evidence: Evidence): number {
  return (
    WEIGHTS.sameMakerColor * Number(evidence.isSameMakerColor) +
    WEIGHTS.chartPair * Number(evidence.isPairedWithFamily) +
    WEIGHTS.pairedPeerShare * Math.sqrt(evidence.pairedPeerShare) +
    WEIGHTS.sharedColor * Number(evidence.sharedColorName !== undefined) +
    WEIGHTS.peerColorShare * evidence.peerColorShare +
    WEIGHTS.nameSimilarity * evidence.nameSimilarity +
    WEIGHTS.peerNameSimilarity * evidence.peerNameSimilarity +
    WEIGHTS.finishDistance * (evidence.finishDistance ?? UNKNOWN_FINISH_DISTANCE) +
    WEIGHTS.colorDistance * Math.log1p((evidence.deltaE ?? UNKNOWN_DELTA_E) / DELTA_E_SCALE) +
    WEIGHTS.otherContainer * Number(evidence.hasOtherContainer)
  );
}
