import { compact, sumBy } from 'es-toolkit';

import { type InstructionComponent, isNameOnly } from './parseInstructionComponent';
import { reduceParts } from '../mix/reduceParts';

export type ComponentsByLabel = Map<string, InstructionComponent[]>;

const REFERENCE = /^[A-Z](?: |$)/;
/** Without a limit, mixes of mixes would grow exponentially. */
const MAX_COMPONENT_COUNT = 8;

/** Returns the components of the label that component refers to, with component's own usage. */
function expandReference(
  component: InstructionComponent,
  componentsByLabel: ComponentsByLabel,
): InstructionComponent[] {
  const reference = component.textSegments.find(segment => REFERENCE.test(segment)) ?? '';
  const definition = componentsByLabel.get(reference.charAt(0));
  if (!definition || !isNameOnly(component)) return [component];
  const usageSegments = compact(
    component.textSegments.map(segment => (segment === reference ? segment.slice(2) : segment)),
  );
  return definition.map((entry, index) => ({
    ...entry,
    usageSegments: index === 0 ? usageSegments : [],
  }));
}

/** Replaces each letter of a line such as "A 50% + B 50%" by the paint or mix with that label. */
export function resolveLabels(
  components: InstructionComponent[],
  componentsByLabel: ComponentsByLabel,
): InstructionComponent[] {
  const expansions = components.map(component => {
    const entries = expandReference(component, componentsByLabel);
    return { entries, parts: component.parts, totalParts: sumBy(entries, entry => entry.parts) };
  });
  if (sumBy(expansions, ({ entries }) => entries.length) > MAX_COMPONENT_COUNT) return components;

  const commonMultiple = expansions.reduce((product, { totalParts }) => product * totalParts, 1);
  const reducedParts = reduceParts(
    expansions.flatMap(({ entries, parts, totalParts }) =>
      entries.map(entry => entry.parts * parts * (commonMultiple / totalParts)),
    ),
  );
  return expansions
    .flatMap(({ entries }) => entries)
    .map((entry, index) => ({ ...entry, parts: reducedParts[index] ?? 1 }));
}
