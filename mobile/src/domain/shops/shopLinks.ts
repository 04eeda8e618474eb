import type { Shop } from './shop';

/** encodeURIComponent keeps parentheses, which delimit the label of a geo URI. */
function encodeMapLabel(name: string): string {
  return encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
}

export function buildMapsUrl({ name, lat, lon }: Shop, platform: 'ios' | 'android'): string {
  const label = encodeMapLabel(name);
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`
    : `geo:0,0?q=${lat},${lon}(${label})`;
}

/** The trunk prefix in "+49 (0)30 …" must not be dialed after a country code. */
export function buildPhoneUrl(phone: string): string {
  const dialedNumber = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return `tel:${dialedNumber.replace(/[^\d+]/g, '')}`;
}

export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/$/, '');
}

/** A model's copy of a shop can come from a backup file, which may hold any URL scheme. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
