/** The fixed seed makes a failure reproducible. */
export const PROPERTY_TEST_OPTIONS = { seed: 20270108, numRuns: 200 };
