import type { TinletApp } from './TinletApp';

export function getSamplePath(fileName: string) {
  return `mobile/test/importSamples/${fileName}`;
}

export function buildTextFile(name: string, text: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

export async function openSettingsPage(app: TinletApp, name: 'Import' | 'Export') {
  await app.getTab('Settings').click();
  await app.getButton(name).click();
}

export async function chooseFile(
  app: TinletApp,
  file: string | ReturnType<typeof buildTextFile>,
  buttonName: string | RegExp = 'Choose a file',
) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.getButton(buttonName).click(),
  ]);
  await chooser.setFiles(file);
}

export async function scanBarcode(app: TinletApp, digits: string) {
  await app.getField('Simulated barcode').fill(digits);
  await app.page.keyboard.press('Enter');
}
