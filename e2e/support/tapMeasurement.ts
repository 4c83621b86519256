import type { Locator } from '@playwright/test';

/** Lets animations and background renders end before a tap. */
const IDLE_DELAY_MS = 1200;

/**
 * - "response": the control shows its new value, a spinner or a highlight.
 * - "title": a new screen shows its app bar.
 * - "result": the action is applied, or the new content is rendered, with the first rows of a long list.
 */
export const TAP_STAGES = ['response', 'title', 'result'] as const;
type TapStage = (typeof TAP_STAGES)[number];

/** For each stage that a tap has, a CSS selector that matches from then on. */
export type TapSelectors = Partial<Record<TapStage, string>>;
/** In milliseconds. */
export type TapDurations = Partial<Record<TapStage, number>>;

/** Runs in the page. Each duration lasts from the click to the end of the first frame with a match. */
async function clickAndMeasure(element: HTMLElement, selectors: TapSelectors): Promise<TapDurations> {
  const isRendered = (selector: string) =>
    [...document.querySelectorAll(selector)].some(
      (match) => !match.closest('[aria-hidden=true]') && match.checkVisibility(),
    );
  const waitForMutation = () =>
    new Promise((resolve) => {
      const observer = new MutationObserver(() => resolve(observer.disconnect()));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['aria-busy', 'aria-checked', 'aria-hidden', 'aria-label', 'aria-selected'],
      });
    });
  const waitForFrameEnd = async (selector: string): Promise<number> => {
    await new Promise(requestAnimationFrame);
    while (!isRendered(selector)) {
      await waitForMutation();
      await new Promise(requestAnimationFrame);
    }
    // This task follows the frame's layout and paint, and precedes the app's timers.
    return Reflect.get(window, 'scheduler').postTask(() => performance.now(), { priority: 'user-blocking' });
  };
  // Chromium draws the frame after real input before it runs timers. A click within a frame has that order too.
  const clickInNextFrame = async () => {
    await new Promise(requestAnimationFrame);
    const now = performance.now();
    element.click();
    return now;
  };

  const earlyMatch = Object.values(selectors).find(isRendered);
  if (earlyMatch) throw new Error(`${earlyMatch} matches before the tap`);
  const clickedAt = clickInNextFrame();
  const entries = Object.entries(selectors).map(async ([stage, selector]) => [
    stage,
    (await waitForFrameEnd(selector)) - (await clickedAt),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function measureTap(control: Locator, selectors: TapSelectors) {
  await control.scrollIntoViewIfNeeded();
  await control.page().waitForTimeout(IDLE_DELAY_MS);
  return control.evaluate(clickAndMeasure, selectors);
}
