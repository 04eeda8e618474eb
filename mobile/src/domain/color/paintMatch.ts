import type { ColoredPaint } from './coloredPaint';
import type { AppearanceCategory, Paint } from '../catalog/paint';

export interface PaintMatch {
  paint: ColoredPaint;
  deltaE: number;
}

/** Orders paints of equal ΔE: preferredCategory, model paints, popular brands, current releases. */
export function compareTiedPaints(
  first: Paint,
  second: Paint,
  preferredCategory: AppearanceCategory,
): number {
  return (
    Number(second.appearanceCategory === preferredCategory) -
      Number(first.appearanceCategory === preferredCategory) ||
    Number(second.section === 'model') - Number(first.section === 'model') ||
    first.brand.popularityRank - second.brand.popularityRank ||
    Number(first.isDiscontinued) - Number(second.isDiscontinued) ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}
