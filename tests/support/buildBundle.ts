import { APP_URL } from './environment';

/** Requests the bundle once, so that the first test does not spend its timeout on the build. */
export default async function buildBundle() {
  const html = await (await fetch(APP_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1];
  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status}: ${body}`);
}
