import type { PaintRequirement } from '@tinlet/mobile/src/domain/inventory/paintRequirement';

import { createRequirement, getTamiyaId } from './requirements';

function createStep(
  usage: string,
  code: string,
  fields: Partial<PaintRequirement> = {},
): PaintRequirement {
  return { ...createRequirement(usage, { paintIds: [getTamiyaId(code)] }), ...fields };
}

const STEPS_BY_PART: Record<string, PaintRequirement[]> = {
  Cockpit: [
    createStep('Walls and seat', 'xf-71', { completedDate: '2026-10-18' }),
    createStep('Instrument panel', 'xf-1', { technique: 'brush', completedDate: '2026-10-18' }),
  ],
  Camouflage: [
    createStep('Underside', 'xf-83', { completedDate: '2026-11-15' }),
    createRequirement('Wheel wells', {
      paintIds: [getTamiyaId('xf-76')],
      substitutePaintId: getTamiyaId('xf-14'),
    }),
    createStep('Upper base coat', 'xf-82', { note: 'Thinner 1:1, 18 psi' }),
    createStep('Upper camouflage', 'xf-81'),
    {
      ...createRequirement(
        'Faded panels',
        { paintIds: [getTamiyaId('xf-81')], parts: 80 },
        { paintIds: [getTamiyaId('xf-21')], parts: 20 },
      ),
      mixUnit: 'percent',
    },
  ],
  'Markings and wheels': [
    createStep('Spinner and band', 'xf-21'),
    createStep('Leading edges', 'xf-3'),
    createStep('Tires', 'xf-85', { technique: 'brush' }),
  ],
};

export const SPITFIRE_PLAN = Object.entries(STEPS_BY_PART).flatMap(([part, steps]) =>
  steps.map((step): PaintRequirement => ({ part, technique: 'airbrush', ...step })),
);
