import type { Brand } from './paint';

const MAIN_BRAND_COUNT = 20;

export function isMainBrand({ popularityRank }: Brand): boolean {
  return popularityRank < MAIN_BRAND_COUNT;
}
