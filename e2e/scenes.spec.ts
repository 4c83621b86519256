import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { DRAWER_SCENES } from './scenes/drawerScenes';
import { EDITOR_SCENES } from './scenes/editorScenes';
import { HOME_SCENES } from './scenes/homeScenes';
import { createEmptyState } from './scenes/states';
import { test } from './support/fixtures';
import { findLayoutFaults } from './support/layoutAudit';

/** Longer than any transition or ripple. */
const ANIMATION_MS = 600;

for (const [name, scene] of Object.entries({ ...HOME_SCENES, ...EDITOR_SCENES, ...DRAWER_SCENES })) {
  test(`${name} is accessible`, async ({ page, preview, viewport }, { project }) => {
    const { device } = await (scene.createState?.() ?? createEmptyState());
    if (scene.isLandscape && viewport) {
      await page.setViewportSize({
        width: Math.max(viewport.width, viewport.height),
        height: Math.min(viewport.width, viewport.height),
      });
    }
    await preview.copyState(device);
    await preview.openApp(scene.conditions);
    await scene.openScene?.(preview);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `output/screenshots/${project.name}/${name}.png` });

    const layoutFaults = await page.evaluate(findLayoutFaults);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);

    expect([...layoutFaults, ...seriousViolations]).toEqual([]);
  });
}
