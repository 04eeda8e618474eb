import { lookUpComponent } from './componentPaints';
import { selectCallOutPaint } from './readiness';
import type { StashIndex } from './stashIndex';
import type { Paint } from '../catalog/paint';
import type { RequirementComponent } from '../inventory/paintRequirement';

/** What the kit asks for, whatever the user chose instead. */
export interface CallOut {
  /** The named alternatives, the owned or preferred one first. Empty for a bare standard. */
  paints: Paint[];
  standard: string | null;
  color: Pick<Paint, 'hex' | 'appearanceCategory'>;
}

export function getCallOut(component: RequirementComponent, stash: StashIndex): CallOut {
  const { paintIds, standard } = component;
  const entry = lookUpComponent(component, stash.getPaint);
  const paint = selectCallOutPaint(entry, stash);
  if (paint && paintIds.length > 0) {
    const otherPaints = entry.paints.filter(other => other !== paint);
    return { paints: [paint, ...otherPaints], standard, color: paint };
  }
  // A standard has its own reference color; a paint that carries it only approximates that.
  const hex = (standard && stash.getStandardHex(standard)) ?? paint?.hex ?? null;
  return { paints: [], standard, color: { hex, appearanceCategory: 'opaque' } };
}
