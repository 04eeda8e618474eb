import type { TinletApp } from './TinletApp';

/** The sample's Vallejo 71.162, "RAF day fighters", which holds four paints. */
export const RAF_SET_BARCODE = '2000000711621';

/** Starts on Home. */
export async function searchPaintSet(app: TinletApp, query: string) {
  await app.getButton('Do I have…?').click();
  await app.getField('Do I have…?').fill(query);
}
