import { expect } from '@playwright/test';

const NOW = '2027-01-15T16:45:00+01:00';
const ANIMATION_DURATION_MS = 600;

/** Opens the preview at a fixed date. `query` selects a scenario and the stand-ins' outcomes. */
export async function openPreview(page, query = '') {
  await page.clock.setFixedTime(NOW);
  await page.goto(`/?${query}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).last();
}

/** Presses the named buttons in order. */
export async function press(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export async function choose(page, name) {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function fill(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

export async function setOutcome(page, name, value) {
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), [name, value]);
}

export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await press(page, buttonName);
  return (await download).path();
}

/** Draws a capsule box on a table, as a stand-in for a camera photo. */
export async function createPhoto(page, color = '#B5403A') {
  const dataUrl = await page.evaluate((boxColor) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const context = canvas.getContext('2d');
    const shapes = [
      ['#E7D8C2', 0, 0, 1600, 1200],
      ['#9C7550', 0, 850, 1600, 350],
      [boxColor, 480, 220, 640, 780],
      ['#FFF8EF', 580, 380, 440, 90],
      ['#FFF8EF', 660, 520, 280, 40],
    ];
    for (const [fillStyle, ...rectangle] of shapes) {
      context.fillStyle = fillStyle;
      context.fillRect(...rectangle);
    }
    return canvas.toDataURL('image/png');
  }, color);
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Sheets and the tile's pulse animate in JavaScript, which gives no event to wait for. */
export async function waitForAnimations(page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
