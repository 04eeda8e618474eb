import type { TinletApp } from './TinletApp';

export function getSamplePath(fileName: string) {
  return `mobile/test/importSamples/${fileName}`;
}

export function buildTextFile(name: string, text: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

export async function scanBarcode(app: TinletApp, digits: string) {
  await app.getField('Simulated barcode').fill(digits);
  await app.page.keyboard.press('Enter');
}
