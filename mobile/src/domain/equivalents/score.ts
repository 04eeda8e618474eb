import type { Evidence } from './evidence';

/** docs/equivalents.md says which of these were fitted, and on what. */
const WEIGHTS = {
  sameMakerColor: 8,
  chartPair: 2,
  pairedPeers: 1.1,
  sharedColor: 1,
  peerColorShare: 1.6,
  nameSimilarity: 1.7,
  peerNameSimilarity: 2.4,
  finishDistance: -2,
  colorDistance: -2.6,
  otherContainer: -2.2,
};
const UNKNOWN_FINISH_DISTANCE = 0.3;
const UNKNOWN_DELTA_E = 12;
const DELTA_E_SCALE = 5;

export function computeScore(evidence: Evidence): number {
  const hasSharedColor = Boolean(evidence.sharedStandard ?? evidence.sharedNamedColor);
  return (
    WEIGHTS.sameMakerColor * Number(evidence.isSameMakerColor) +
    WEIGHTS.chartPair * Number(evidence.pairedMembers.length > 0) +
    WEIGHTS.pairedPeers * Math.log1p(evidence.pairedPeers.length) +
    WEIGHTS.sharedColor * Number(hasSharedColor) +
    WEIGHTS.peerColorShare * evidence.peerColorShare +
    WEIGHTS.nameSimilarity * evidence.nameSimilarity +
    WEIGHTS.peerNameSimilarity * evidence.peerNameSimilarity +
    WEIGHTS.finishDistance * (evidence.finishDistance ?? UNKNOWN_FINISH_DISTANCE) +
    WEIGHTS.colorDistance * Math.log1p((evidence.deltaE ?? UNKNOWN_DELTA_E) / DELTA_E_SCALE) +
    WEIGHTS.otherContainer * Number(evidence.hasOtherContainer)
  );
}
