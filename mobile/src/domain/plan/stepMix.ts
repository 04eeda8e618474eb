import { sumBy } from 'es-toolkit';

import { convertLabToHex } from '../color/convertColor';
import type { PaintRequirement, RequirementComponent } from '../inventory/paintRequirement';
import { createPigment, mixPigments } from '../mix/pigment';
import { resolveComponent, type ResolvedComponent } from '../models/readiness';
import type { StashIndex } from '../models/stashIndex';

export type StepMix = Pick<PaintRequirement, 'mixUnit' | 'components'>;

export interface Portion extends ResolvedComponent {
  /** The fraction of the volume; 0 for a trace. */
  share: number;
}

/** The metric drop of 0.05 ml. */
export const DROPS_PER_ML = 20;

function getOnlySubstituteMix({ components }: StepMix): StepMix | undefined {
  return components.length === 1 ? components[0]?.substituteMix : undefined;
}

/** What goes on the model: the mix that replaces the step's only paint, or else its components. */
export function getStepMix(step: StepMix): StepMix {
  return getOnlySubstituteMix(step) ?? step;
}

/** The inverse of getStepMix. */
export function setStepMix(step: PaintRequirement, mix: StepMix): PaintRequirement {
  if (!getOnlySubstituteMix(step)) return { ...step, ...mix };
  return {
    ...step,
    components: step.components.map(callOut => ({ ...callOut, substituteMix: mix })),
  };
}

export function sumAmounts({ components }: StepMix): number {
  return sumBy(components, ({ parts, isTrace }) => (isTrace ? 0 : parts));
}

export function getShare(component: RequirementComponent, mix: StepMix): number {
  return component.isTrace ? 0 : component.parts / sumAmounts(mix);
}

/** The ingredients of a substitute mix divide the share of the component that it replaces. */
export function getPortions(mix: StepMix, stash: StashIndex): Portion[] {
  return mix.components.flatMap(component => {
    const share = getShare(component, mix);
    if (!component.substituteMix) return { ...resolveComponent(component, stash), share };
    return getPortions(component.substituteMix, stash).map(portion => ({
      ...portion,
      share: portion.share * share,
    }));
  });
}

/** Ignores traces. Returns null unless every other paint is opaque and has a known color. */
export function predictMixHex(portions: readonly Portion[]): string | null {
  const measuredPortions = portions.filter(({ share }) => share > 0);
  const pigments = measuredPortions.flatMap(({ paint, share }) =>
    paint?.hex && paint.appearanceCategory === 'opaque'
      ? { pigment: createPigment(paint.hex), parts: share }
      : [],
  );
  const isPredictable = pigments.length > 0 && pigments.length === measuredPortions.length;
  return isPredictable ? convertLabToHex(mixPigments(pigments)) : null;
}
