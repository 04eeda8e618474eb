import type { Paint } from '../catalog/paint';

const APPLICATION_PATTERN = /\b(Air|Spray)\b/;

/** For example "XF-1 Flat black". */
export function formatPaintTitle({ code, name }: Paint): string {
  return code === null ? name : `${code} ${name}`;
}

/** The code, or the name of a paint that has none. */
export function formatShortPaintTitle({ code, name }: Paint): string {
  return code ?? name;
}

/** Without a code, only the suffix tells an airbrush or spray paint from the pot of that name. */
function formatProductName({ code, name, type }: Paint): string {
  if (code !== null) return name;
  const application = type?.name.match(APPLICATION_PATTERN)?.[0];
  return application && !name.includes(application) ? `${name} (${application})` : name;
}

/** One "brand – code – name" line for each paint, without the parts that are absent. */
export function formatShareText(paints: readonly Paint[]): string {
  return paints
    .map(paint =>
      [paint.brand.name, paint.code, formatProductName(paint)].filter(Boolean).join(' – '),
    )
    .join('\n');
}
