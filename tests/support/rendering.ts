import type { CDPSession, Page } from '@playwright/test';

const SAMPLE_DURATION_MS = 150;
const MAX_IDLE_SCRIPT_MS = 15;

async function getScriptDurationMs(session: CDPSession) {
  const { metrics } = await session.send('Performance.getMetrics');
  return metrics.find(({ name }) => name === 'ScriptDuration')!.value * 1000;
}

/** Waits until scripts stop running. A list renders its rows in several batches. */
export async function waitUntilRendered(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');
  let scriptMs = Infinity;
  while (scriptMs > MAX_IDLE_SCRIPT_MS) {
    const startMs = await getScriptDurationMs(session);
    await page.evaluate(
      delayMs => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, delayMs))),
      SAMPLE_DURATION_MS,
    );
    scriptMs = (await getScriptDurationMs(session)) - startMs;
  }
  await session.detach();
}
