import type { Page } from '@playwright/test';
import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

const SCRIPTS = 'dist/web/_expo/static/js/web';

export interface ScriptKilobytes {
  gzipped: number;
  /** As the browser got them: Chromium takes Brotli. */
  sent: number;
}

/**
 * Opens the app, waits until all its scripts have come, and weighs those that the browser asked for
 * before `text` was shown.
 */
export async function weighFirstScreen(page: Page, text: string): Promise<ScriptKilobytes> {
  await page.addInitScript(`new MutationObserver((_changes, observer) => {
    if (!document.getElementById('root')?.textContent.includes(${JSON.stringify(text)})) return;
    performance.mark('shown');
    observer.disconnect();
  }).observe(document, { childList: true, subtree: true, characterData: true })`);
  await page.goto('/');
  await page.waitForFunction(() => performance.getEntriesByName('shown').length > 0);
  // A request is listed only once it has ended.
  await page.waitForFunction(
    (count) =>
      performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js')).length >=
      count,
    readdirSync(SCRIPTS).filter((name) => name.endsWith('.js')).length,
  );
  const scripts = await page.evaluate(() => {
    const shownAt = performance.getEntriesByName('shown')[0]!.startTime;
    return (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name, startTime }) => name.endsWith('.js') && startTime < shownAt)
      .map(({ name, encodedBodySize }) => ({ name, encodedBodySize }));
  });
  const kilobytes = (sizes: number[]) => Math.round(sizes.reduce((a, b) => a + b) / 1000);
  return {
    gzipped: kilobytes(
      scripts.map(({ name }) => statSync(join(SCRIPTS, `${basename(name)}.gz`)).size),
    ),
    sent: kilobytes(scripts.map(({ encodedBodySize }) => encodedBodySize)),
  };
}
