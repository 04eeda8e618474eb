import dayjs from 'dayjs';
import { clamp } from 'es-toolkit';
import { z } from 'zod';

export const TRIAL_LENGTH_DAYS = 14;

/** Covers a renewal that the device has not been able to confirm yet. */
const OFFLINE_GRACE_DAYS = 3;

export const entitlementSchema = z.object({
  status: z.enum(['trial', 'active', 'expired']),
  trialEndsAt: z.string(),
  productId: z.string().nullable(),
  expiresAt: z.string().nullable(),
  /** Set by the device once its clock has passed the end, so that setting it back has no effect. */
  hasLapsed: z.boolean().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementStatus = Entitlement['status'];

/** The status at timeMs of an entitlement that the server reported earlier. */
export function getEntitlementStatus(entitlement: Entitlement, timeMs: number): EntitlementStatus {
  const { status, trialEndsAt, expiresAt, hasLapsed } = entitlement;
  const endsAt =
    status === 'active' ? dayjs(expiresAt).add(OFFLINE_GRACE_DAYS, 'day') : dayjs(trialEndsAt);
  return hasLapsed || endsAt.isBefore(timeMs) ? 'expired' : status;
}

/** A started day counts as a whole day. */
export function getTrialDaysLeft(entitlement: Entitlement, timeMs: number): number {
  const dayCount = Math.ceil(dayjs(entitlement.trialEndsAt).diff(timeMs, 'day', true));
  return clamp(dayCount, 0, TRIAL_LENGTH_DAYS);
}
