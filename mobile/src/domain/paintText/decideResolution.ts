import { uniqBy } from 'es-toolkit';

import { checkEvidence, isBrandStated } from './checkEvidence';
import { CODE_MATCH, hasName } from './comparePaint';
import type { Candidate } from './comparePaint';
import { hasConflict } from './conflicts';
import type { CandidateSet } from './createCandidateFinder';
import type { PaintQuery } from './parseQuery';
import { UNKNOWN_RESOLUTION } from './resolution';
import type { AmbiguityReason, Resolution } from './resolution';
import { isSameColor, keepBestEvidence, selectCandidates } from './selectCandidates';
import type { Catalog } from '../catalog/catalog';

/** Returns the paints of best's brand that are named by text which does not describe best. */
function findOtherNamedPaints(best: Candidate, candidates: Candidate[]): Candidate[] {
  const isConfirmed = best.codeTerm !== undefined && hasName(best);
  return candidates.filter(
    other =>
      other.nameTerms.some(term => best.otherTerms.includes(term)) &&
      other.paint.brand === best.paint.brand &&
      !isSameColor(best, other) &&
      (!isConfirmed || best.nameTerms.every(term => other.nameTerms.includes(term))),
  );
}

/** Returns the paints that fit all but best's code: Humbrol 21 for "Humbrol 33 Gloss Black". */
function findPaintsWithOtherCode(best: Candidate, candidates: Candidate[]): Candidate[] {
  return candidates.filter(
    other =>
      hasName(other) &&
      other.paint.brand === best.paint.brand &&
      other.otherTerms.length === 1 &&
      other.otherTerms[0] === best.codeTerm,
  );
}

/** "C2 Flat Black" fits Colourcoats C02, but is more likely Mr Color C2 with the wrong name. */
function findPaintsWithTypedCode(
  best: Candidate,
  candidates: Candidate[],
  query: PaintQuery,
): Candidate[] {
  const isWeakMatch =
    best.codeMatch === CODE_MATCH.otherPadding ||
    (best.codeMatch === CODE_MATCH.alias && !hasName(best) && best.otherTerms.length > 0);
  if (!isWeakMatch || isBrandStated(best, query)) return [];
  return candidates.filter(
    other =>
      other.codeTerm?.span.kind === 'code' &&
      other.codeMatch >= CODE_MATCH.otherPunctuation &&
      other.paint.brand.popularityRank < best.paint.brand.popularityRank,
  );
}

function findConflictingPaints(
  best: Candidate,
  candidates: Candidate[],
  query: PaintQuery,
): Candidate[] {
  const namedPaints = findOtherNamedPaints(best, candidates).concat(
    best.otherTerms.length > 0 ? findPaintsWithOtherCode(best, candidates) : [],
  );
  return [
    ...namedPaints.filter(other => !hasFormerName(best, other)),
    ...findPaintsWithTypedCode(best, candidates, query),
  ];
}

/** 70.863 was Gunmetal Grey and is now Gunmetal, while another range still uses the longer name. */
function hasFormerName(best: Candidate, other: Candidate): boolean {
  return (
    best.codeMatch > CODE_MATCH.number &&
    best.paint.binder === other.paint.binder &&
    best.paint.type !== other.paint.type &&
    other.nameTerms.some(term => !best.otherTerms.includes(term))
  );
}

function checkCount(selected: Candidate[]): AmbiguityReason | null {
  if (selected.length === 1) return null;
  const differsOnlyInBinder =
    selected.every(other => other.paint.binder !== null && isSameColor(selected[0]!, other)) &&
    uniqBy(selected, ({ paint }) => paint.binder).length === selected.length;
  return differsOnlyInBinder ? 'binder' : 'severalPaints';
}

/** A code decides before a name, unless a name includes it, as `Ocean gray 2` and `XV-88` do. */
function selectBest(candidates: Candidate[], query: PaintQuery): Candidate[] {
  const completeCandidates = candidates.filter(({ otherTerms }) => otherTerms.length === 0);
  const codeCandidates = candidates.filter(
    candidate =>
      candidate.codeTerm?.isCode &&
      (candidate.codeTerm.span.kind === 'code' || isBrandStated(candidate, query)),
  );
  const groups = [completeCandidates, codeCandidates];
  return selectCandidates(groups.find(group => group.length > 0) ?? candidates, query);
}

/** A query is matched only if one paint fits every part of it that concerns a paint. */
export function decideResolution(
  query: PaintQuery,
  set: CandidateSet,
  catalog: Catalog,
): Resolution {
  const { candidates } = set;
  const selected = selectBest(candidates, query);
  const best = keepBestEvidence(selected, query)[0];
  if (!best) return UNKNOWN_RESOLUTION;

  const conflicting = findConflictingPaints(best, candidates, query);
  const isConflicting =
    conflicting.length > 0 ||
    hasConflict(best, query, catalog.getTypesOfBrand(best.paint.brand.id));
  const reason =
    checkEvidence(best, query, set, catalog) ?? (isConflicting ? 'conflict' : checkCount(selected));
  const paints = selected.concat(selectCandidates(conflicting, query)).map(({ paint }) => paint);
  return {
    status: reason ? 'ambiguous' : 'matched',
    reason,
    paints: reason ? uniqBy(paints, paint => paint.variantGroupId) : paints,
    hasCode: best.codeTerm !== undefined,
    hasName: hasName(best),
    otherSpans: best.otherTerms.map(term => term.span),
  };
}
