import type { BrowserContext, Locator } from '@playwright/test';

/** From a quick double tap to a slow one. */
const GAPS_MS = [120, 300, 500];

/**
 * After each tap of a test, looks at what a second tap on the same spot would hit, and reports
 * anything but the shield. So every sheet and button that any test presses is checked.
 */
export async function repeatEveryTap(context: BrowserContext, report: (trouble: string) => void) {
  await context.exposeFunction('reportSecondTap', report);
  await context.addInitScript((gaps) => {
    const controls = '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
    const nameOf = (element: Element) => element.ariaLabel ?? element.textContent?.slice(0, 60);
    let pending: ReturnType<typeof setTimeout>[] = [];

    function watch({ target, detail, clientX, clientY }: MouseEvent) {
      const control = (target as Element).closest(controls);
      const isByKeyboard = detail === 0;
      if (!control || control.ariaDisabled === 'true' || isByKeyboard) return;
      const pressed = nameOf(control);
      pending.forEach(clearTimeout);
      pending = gaps.map((gap) =>
        setTimeout(() => {
          const hit = document.elementFromPoint(clientX, clientY);
          if (!hit || hit.matches('[data-testid=tap-shield]')) return;
          const trouble = `${gap} ms after "${pressed}", a second tap hits "${nameOf(hit)}"`;
          void Reflect.get(window, 'reportSecondTap')(trouble);
        }, gap),
      );
    }
    // Not on the window, where Playwright stops the clicks that it only tries.
    document.addEventListener('click', watch, { capture: true });
  }, GAPS_MS);
}

/** Two real taps on one spot. The second comes as soon as `replacement` shows, or after 400 ms. */
export async function doubleTap(target: Locator, replacement: Locator) {
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const { mouse } = target.page();
  await mouse.click(x, y);
  await replacement.waitFor({ timeout: 400 }).catch(() => undefined);
  await mouse.click(x, y);
}
