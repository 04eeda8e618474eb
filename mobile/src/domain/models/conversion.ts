import { maxBy, uniqBy } from 'es-toolkit';

import { getCallOut } from './callOut';
import { getMissingComponents, resolveComponent, type ResolvedComponent } from './readiness';
import type { StashIndex } from './stashIndex';
import { setSubstitute } from './substituteChoice';
import {
  findPreviousChoices,
  isReliable,
  rankSubstitutes,
  rateChoice,
  type Substitute,
} from './substitutes';
import type { Paint, PaintType } from '../catalog/paint';
import type { Model } from '../inventory/model';
import { getComponentKey, type PaintRequirement } from '../inventory/paintRequirement';
import { getOpenSteps } from '../plan/planParts';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export const CONVERSION_OUTCOMES = ['stash', 'toBuy', 'noMatch'] as const;
type ConversionOutcome = (typeof CONVERSION_OUTCOMES)[number];
/** A settled call-out already has an owned paint. */
export const CONVERSION_SECTIONS = [...CONVERSION_OUTCOMES, 'settled'] as const;

export interface ConversionChoice {
  substitute: Substitute | undefined;
  isAccepted: boolean;
}

/** One call-out, however many requirements have it. */
export interface ConversionRow extends ConversionChoice {
  componentKey: string;
  /** The state before the conversion. */
  current: ResolvedComponent;
  /** Follows the proposal and not the user's choice, so that a row never moves. */
  section: (typeof CONVERSION_SECTIONS)[number];
}

export interface ConversionSources {
  stash: StashIndex;
  /** The paints of the range to buy from. */
  rangePaints: readonly Paint[];
  /** The models that hold the user's previous choices. */
  models: readonly Model[];
}

function proposeSubstitute(
  { component, paint, status, isSubstitute }: ResolvedComponent,
  ownedPaints: readonly Paint[],
  { stash, rangePaints, models }: ConversionSources,
): Substitute | undefined {
  const isInRange = ({ variantGroupId }: Paint): boolean =>
    rangePaints.some(rangePaint => rangePaint.variantGroupId === variantGroupId);
  if (paint && (status === 'owned' || (isSubstitute && isInRange(paint)))) {
    return rateChoice(component, paint, isSubstitute ? 'currentChoice' : 'callOut', stash);
  }
  const callOuts = getCallOut(component, stash).paints.map((callOutPaint): Substitute => ({
    paint: callOutPaint,
    source: 'callOut',
    equivalent: undefined,
  }));
  const options = [
    // Without this filter, a converted model could not be converted to another range.
    ...findPreviousChoices(component, models, stash).filter(choice => choice.paint !== paint),
    ...callOuts.filter(option => stash.isOwned(option.paint)),
    ...rankSubstitutes(component, ownedPaints, stash),
    ...callOuts.filter(option => isInRange(option.paint)),
    ...rankSubstitutes(component, rangePaints, stash),
  ];
  return options.find(isReliable) ?? options[0];
}

function getChoiceOutcome(
  { substitute, isAccepted }: ConversionChoice,
  stash: StashIndex,
): ConversionOutcome {
  if (!substitute || !isAccepted) return 'noMatch';
  return stash.isOwned(substitute.paint) ? 'stash' : 'toBuy';
}

/**
 * Proposes a paint for each call-out of an open step that has no substitute mix: the user's previous
 * choice, else an owned equivalent, else one of the range. A similar color is proposed but not accepted.
 */
export function* planConversion(
  requirements: readonly PaintRequirement[],
  sources: ConversionSources,
): SlicedTask<ConversionRow[]> {
  const { stash, rangePaints } = sources;
  const openSteps = getOpenSteps(requirements);
  const components = uniqBy(
    openSteps
      .flatMap(requirement => requirement.components)
      .filter(({ substituteMix }) => !substituteMix),
    getComponentKey,
  );
  const ingredientKeys = openSteps
    .filter(requirement => requirement.components.length > 1)
    .flatMap(mix => mix.components.map(getComponentKey));
  // The ingredients of a kit's mix come from one range, so that they are compatible.
  const ownedIngredients = rangePaints.filter(stash.isOwned);

  const rows: ConversionRow[] = [];
  for (const component of components) {
    yield rows.length / components.length;
    const componentKey = getComponentKey(component);
    const current = resolveComponent(component, stash);
    const ownedPaints = ingredientKeys.includes(componentKey)
      ? ownedIngredients
      : stash.stashPaints;
    const substitute = proposeSubstitute(current, ownedPaints, sources);
    const choice = { substitute, isAccepted: substitute !== undefined && isReliable(substitute) };
    const section = current.status === 'owned' ? 'settled' : getChoiceOutcome(choice, stash);
    rows.push({ ...choice, componentKey, current, section });
  }
  return rows;
}

/** A declined equivalent leaves the current paint to buy. */
export function getOutcome(row: ConversionRow, stash: StashIndex): ConversionOutcome {
  if (row.isAccepted || row.section === 'noMatch') return getChoiceOutcome(row, stash);
  return row.current.status === 'owned' ? 'stash' : 'toBuy';
}

/** Returns the paint of row.substitute, unless the model already uses it. */
export function getNewPaint({ substitute, current }: ConversionRow): Paint | undefined {
  const paint = substitute?.paint;
  return paint?.variantGroupId === current.paint?.variantGroupId ? undefined : paint;
}

/** Returns the range of an earlier conversion whose paints are still to be bought. */
export function findConvertedType(
  requirements: readonly PaintRequirement[],
  stash: StashIndex,
): PaintType | undefined {
  const types = getMissingComponents(requirements, stash)
    .filter(({ isSubstitute }) => isSubstitute)
    .flatMap(({ paint }) => paint?.type ?? []);
  return maxBy(types, type => types.filter(({ id }) => id === type.id).length);
}

export function applyConversion(
  requirements: readonly PaintRequirement[],
  rows: readonly ConversionRow[],
  stash: StashIndex,
): { requirements: PaintRequirement[]; changeCount: number } {
  let converted = [...requirements];
  let changeCount = 0;
  for (const row of rows) {
    const paint = getNewPaint(row);
    if (!paint || !row.isAccepted) continue;
    converted = setSubstitute(converted, row.componentKey, paint, stash.getPaint);
    changeCount += 1;
  }
  return { requirements: converted, changeCount };
}
