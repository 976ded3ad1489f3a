import { expect, test } from '@playwright/test';

import {
  choose,
  chooseFile,
  createPhoto,
  downloadFile,
  fill,
  getButton,
  openPreview,
  press,
  waitForAnimations,
} from './support/preview';

const TILE = /^Log Napoli Nero/;

async function getPhotoWidths(page) {
  return page
    .locator('img:visible')
    .evaluateAll((images) => images.map((image) => image.naturalWidth));
}

test('a fresh install keeps a capsule and its cup across a reload', async ({ page }) => {
  await openPreview(page);
  await press(page, 'Add your first capsule');
  await fill(page, 'Name', 'Ristretto Test');
  await press(page, 'Save', 'Log Ristretto Test, 10 in stock');
  await expect(page.getByText('1 cup today')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Log Ristretto Test, 9 in stock')).toBeVisible();
  await expect(page.getByText('1 cup today')).toBeVisible();
});

test('a backup round trip brings back capsules, cups and resized photos', async ({ page }) => {
  await openPreview(page);
  for (const [name, addButton] of [
    ['Roma', 'Add your first capsule'],
    ['Oslo', 'Add a capsule'],
  ]) {
    await press(page, addButton);
    await fill(page, 'Name', name);
    await chooseFile(page, 'Choose photo', await createPhoto(page));
    await getButton(page, 'Remove photo').waitFor();
    await press(page, 'Save', `Log ${name}, 10 in stock`);
  }
  await press(page, 'Settings');
  const backupPath = await downloadFile(page, /^Save a backup/);
  await press(page, 'Back');
  for (const name of ['Roma', 'Oslo'])
    await press(page, `Open ${name}`, 'Edit', 'Delete capsule', 'Delete');

  await chooseFile(page, 'Restore from backup', backupPath);
  await press(page, 'Restore', 'OK');
  await page.reload();

  await expect(page.getByText('2 cups today')).toBeVisible();
  await expect(getButton(page, 'Log Oslo, 9 in stock')).toBeVisible();
  await expect.poll(() => getPhotoWidths(page)).toEqual([800, 800, 800, 800]);
});

test('a double click logs two cups', async ({ page }) => {
  await openPreview(page, 'scenario=week');

  await getButton(page, TILE).dblclick();

  await expect(getButton(page, 'Log Napoli Nero, 22 in stock')).toBeVisible();
});

test('a long press logs one cup, with the chosen method', async ({ page }) => {
  await openPreview(page, 'scenario=week');

  await getButton(page, TILE).click({ delay: 700 });
  await press(page, 'Iced');

  await expect(getButton(page, 'Log Napoli Nero, 23 in stock')).toBeVisible();
  await expect(page.getByText('16:45 · Iced')).toBeVisible();
});

test.describe('with touch', () => {
  test.use({ hasTouch: true });

  async function touchTile(page, holdDurationMs, scrollDistance) {
    const { x, y } = await getButton(page, TILE).boundingBox();
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, offsetY) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchEnd' ? [] : [{ x: x + 50, y: y + 80 + offsetY }],
      });
    await sendTouch('touchStart', 0);
    await page.waitForTimeout(holdDurationMs);
    for (let offsetY = 10; offsetY <= scrollDistance; offsetY += 10)
      await sendTouch('touchMove', -offsetY);
    await sendTouch('touchEnd', 0);
    await waitForAnimations(page);
  }

  test('a tap logs one cup', async ({ page }) => {
    await openPreview(page, 'scenario=week');

    await touchTile(page, 50, 0);

    await expect(getButton(page, 'Log Napoli Nero, 23 in stock')).toBeVisible();
  });

  test('a long press opens the method sheet without logging', async ({ page }) => {
    await openPreview(page, 'scenario=week');

    await touchTile(page, 450, 0);
    await press(page, 'Close');

    await expect(getButton(page, 'Log Napoli Nero, 24 in stock')).toBeVisible();
  });

  test('a swipe that starts on a tile scrolls and logs nothing', async ({ page }) => {
    await openPreview(page, 'scenario=week');

    await touchTile(page, 0, 150);

    await expect(page.getByText('Good afternoon')).not.toBeInViewport();
    await expect(getButton(page, 'Log Napoli Nero, 24 in stock')).toBeAttached();
  });
});

test('the keyboard logs a cup', async ({ page }) => {
  await openPreview(page, 'scenario=week');

  await getButton(page, TILE).press('Enter');

  await expect(getButton(page, 'Log Napoli Nero, 23 in stock')).toBeVisible();
});

test('dragging across a tile logs nothing', async ({ page }) => {
  await openPreview(page, 'scenario=week');

  await getButton(page, TILE).dragTo(page.getByText('Good afternoon'));

  await expect(getButton(page, 'Log Napoli Nero, 24 in stock')).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a sheet opens again right after one has closed, with motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openPreview(page, 'scenario=week');
    await press(page, 'Logging for Today');
    await choose(page, 'Yesterday');

    await press(page, 'Logging for Yesterday');

    await expect(getButton(page, 'Pick a date')).toBeInViewport();
  });
}

test('Escape asks before a sheet’s input is discarded', async ({ page }) => {
  await openPreview(page, 'scenario=week');
  await press(page, 'Open Napoli Nero', 'Add restock');
  await fill(page, 'Packs', '7');

  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Packs' })).toHaveValue('7');
});

test('the hue slider changes the hex color', async ({ page }) => {
  await openPreview(page, 'scenario=extreme');
  await press(page, 'Add a capsule', 'Custom color');
  const hexInput = page.getByRole('textbox', { name: 'Hex color' });
  const initialHex = await hexInput.inputValue();

  await page
    .getByRole('slider')
    .first()
    .click({ position: { x: 200, y: 20 } });

  await expect(hexInput).not.toHaveValue(initialHex);
});

for (const width of [390, 1280]) {
  test(`eight tiles and the Add tile fit above the tab bar in a window ${width} wide`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await openPreview(page, 'scenario=week');

    await waitForAnimations(page);
    const addTile = await getButton(page, 'Add a capsule').boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();

    expect(addTile.y + addTile.height).toBeLessThan(tabBar.y);
  });
}

test('a long history mounts only some of its rows', async ({ page }) => {
  await openPreview(page, 'scenario=decade');

  await press(page, 'Open Velvet Lungo', /^All .* cups/);

  await expect(page.getByRole('heading', { name: 'All cups' })).toBeVisible();
  expect(await page.getByRole('button', { name: /^Edit cup/ }).count()).toBeLessThanOrEqual(100);
});

test('the dev panel appears on a wide window only', async ({ page }) => {
  await openPreview(page, 'scenario=week');
  await expect(getButton(page, 'Fresh install')).toBeHidden();

  await page.setViewportSize({ width: 1280, height: 900 });
  await press(page, 'Fresh install');

  await expect(getButton(page, 'Add your first capsule')).toBeVisible();
});
