export function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** 75 and 25 become 3 and 1. */
export function reduceParts(amounts: readonly number[]): number[] {
  const divisor = amounts.reduce(getGreatestCommonDivisor);
  return amounts.map(amount => amount / divisor);
}
