import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openPreview, waitForAnimations } from './support/preview';
import { STATES } from './support/states';

for (const [name, query, reachState] of STATES) {
  test(`axe finds nothing serious or critical in ${name}`, async ({ page }) => {
    await openPreview(page, query);
    await reachState?.(page);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitForAnimations(page);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html.slice(0, 160)}`);
      expect(findings).toEqual([]);
    }
  });
}
