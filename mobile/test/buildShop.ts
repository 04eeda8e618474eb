import type { Shop } from '../src/domain/shops/shop';

export function buildShop(overrides: Partial<Shop> = {}): Shop {
  return {
    id: 'sprue-corner',
    name: 'Sprue Corner',
    country: 'US',
    address: '12 Example Street, Dayton',
    websites: ['https://sprue-corner.example/'],
    phone: '+1 555 0100',
    hasWebshop: false,
    lat: 39.76,
    lon: -84.19,
    ...overrides,
  };
}
