import {
  createComponent,
  type PaintRequirement,
  type RequirementComponent,
} from '@tinlet/mobile/src/domain/inventory/paintRequirement';

export function getTamiyaId(code: string): string {
  return `tamiya-acrylics-mini-${code.startsWith('xf') ? 'flat' : 'gloss'}/${code}`;
}

export function createRequirement(
  usage: string,
  ...components: Partial<RequirementComponent>[]
): PaintRequirement {
  return { id: usage, usage, components: components.map(createComponent) };
}

export function createTamiyaRequirements(usageByCode: Record<string, string>): PaintRequirement[] {
  return Object.entries(usageByCode).map(([code, usage]) =>
    createRequirement(usage, { paintIds: [getTamiyaId(code)] }),
  );
}
