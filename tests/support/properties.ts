/** A fixed seed makes each property test reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
