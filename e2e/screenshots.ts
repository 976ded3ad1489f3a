import { test } from '@playwright/test';

import { openPreview, waitForAnimations } from './support/preview';
import { STATES } from './support/states';

const OUTPUT_DIRECTORY = 'screenshots';

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { directory: '390x844', phone: LARGE_PHONE, fontScale: 1 },
  { directory: '320x568', phone: SMALL_PHONE, fontScale: 1 },
  { directory: '390x844-text-200', phone: LARGE_PHONE, fontScale: 2 },
];

for (const { directory, phone, fontScale } of VARIANTS) {
  for (const [name, query, reachState] of STATES) {
    test(`${directory} ${name}`, async ({ page, context }) => {
      await page.setViewportSize({ width: phone.width, height: phone.height });
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
      await openPreview(page, `${query}&fontScale=${fontScale}`);
      await reachState?.(page);

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await waitForAnimations(page);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${directory}/${name}-${colorScheme}.png`,
        });
      }
    });
  }
}
