import { z } from 'zod';

export const shopSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** ISO 3166-1 alpha-2 code in upper case. */
  country: z.string(),
  address: z.string(),
  websites: z.array(z.string()),
  phone: z.string().nullable(),
  hasWebshop: z.boolean(),
  lat: z.number(),
  lon: z.number(),
});

export type Shop = z.infer<typeof shopSchema>;

/** True for a shop in another country with no webshop; always false when region is unknown. */
export function isShopFlagged(shop: Shop, region: string | null): boolean {
  return region !== null && shop.country !== region && !shop.hasWebshop;
}
