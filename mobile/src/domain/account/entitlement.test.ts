import { getEntitlementStatus, getTrialDaysLeft } from './entitlement';

const TRIAL = {
  status: 'trial',
  trialEndsAt: '2027-03-15T12:00:00Z',
  productId: null,
  expiresAt: null,
};
const SUBSCRIPTION = { ...TRIAL, status: 'active', expiresAt: '2027-06-01T12:00:00Z' };

describe('getEntitlementStatus', () => {
  it.each([
    ['keeps a trial until trialEndsAt', TRIAL, '2027-03-15T11:59:00Z', 'trial'],
    ['expires a trial after trialEndsAt', TRIAL, '2027-03-15T12:01:00Z', 'expired'],
    [
      'keeps a subscription for 3 days past expiresAt',
      SUBSCRIPTION,
      '2027-06-04T11:59:00Z',
      'active',
    ],
    ['expires a subscription after those 3 days', SUBSCRIPTION, '2027-06-04T12:01:00Z', 'expired'],
    [
      'stays expired when the clock is set back',
      { ...TRIAL, status: 'expired' },
      '2027-03-02T00:00:00Z',
      'expired',
    ],
  ])('%s', (_, entitlement, time, expectedStatus) => {
    expect(getEntitlementStatus(entitlement, Date.parse(time))).toBe(expectedStatus);
  });
});

describe('getTrialDaysLeft', () => {
  it.each([
    ['counts a started day as a whole day', '2027-03-15T11:00:00Z', 1],
    ['is 0 after the trial', '2027-03-20T00:00:00Z', 0],
    ['is at most 14 when the device clock lags', '2027-03-01T11:00:00Z', 14],
  ])('%s', (_, time, expectedDayCount) => {
    expect(getTrialDaysLeft(TRIAL, Date.parse(time))).toBe(expectedDayCount);
  });
});
