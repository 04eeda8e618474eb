import { z } from 'zod';

import { idSchema } from './fields';

const requirementTargetSchema = z.discriminatedUnion('kind', [
  /** Any one of paintIds satisfies the requirement; the first is preferred. */
  z.object({ kind: z.literal('paint'), paintIds: z.array(idSchema).min(1) }),
  z.object({
    kind: z.literal('mix'),
    components: z.array(z.object({ paintId: idSchema, parts: z.number().positive() })).min(2),
  }),
  z.object({ kind: z.literal('standard'), standard: z.string().min(1) }),
]);

export const paintRequirementSchema = z.object({
  id: idSchema,
  usage: z.string().nullable(),
  target: requirementTargetSchema,
  /** The accepted substitute's paint id, keyed by the paint id or standard that it replaces. */
  substitutes: z.record(z.string(), idSchema),
});
export type PaintRequirement = z.infer<typeof paintRequirementSchema>;
