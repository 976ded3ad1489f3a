import { getMaxFontScale } from '../../src/theme/tokens';

const UNSCALED_TEXT =
  '[dir]:not(html, [data-scaled]), input:not([data-scaled]), span[class*="css-text"]:not([data-scaled])';

function scaleNewText(fontScale: number): void {
  const elements = [...document.body.querySelectorAll<HTMLElement>(UNSCALED_TEXT)];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Math.min(fontScale, getMaxFontScale(fontSize));
    element.dataset.scaled = '';
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Scales text as a phone's text size setting does, which React Native for Web ignores. */
export function emulateTextSize(fontScale: number): void {
  if (fontScale === 1) return;
  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
