import type { TinletApp } from './TinletApp';

/** Adds a custom paint to the stash and leaves its screen open. */
export async function createCustomPaint(app: TinletApp, name: string) {
  await app.getTab('Home').click();
  await app.getButton('Add').click();
  await app.getButton('A paint of your own').click();
  await app.getField('Brand').fill('Own mix');
  await app.getField('Name').fill(name);
  await app.getButton('Save').click();
}

/** Starts on the paint's screen, and closes it. */
export async function deleteCustomPaint(app: TinletApp) {
  await app.getButton('Edit custom paint').click();
  await app.getButton('Delete custom paint').click();
}
