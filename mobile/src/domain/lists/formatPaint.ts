import type { Paint } from '../catalog/paint';

/** For example "XF-1 Flat black". */
export function formatPaintTitle({ code, name }: Paint): string {
  return code === null ? name : `${code} ${name}`;
}

/** The code, or the name of a paint that has none. */
export function formatShortPaintTitle({ code, name }: Paint): string {
  return code ?? name;
}

/** One "brand – code – name" line for each paint, without the parts that are absent. */
export function formatShareText(paints: readonly Paint[]): string {
  return paints
    .map(({ brand, code, name }) => [brand.name, code, name].filter(Boolean).join(' – '))
    .join('\n');
}
