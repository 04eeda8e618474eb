import { z } from 'zod';

export const sessionSchema = z.object({
  token: z.string(),
  account: z.object({
    id: z.string(),
    provider: z.enum(['apple', 'google']),
    email: z.string().nullable(),
  }),
});

export type Session = z.infer<typeof sessionSchema>;
export type Account = Session['account'];
