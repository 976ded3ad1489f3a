import { colord } from 'colord';

export const PRESET_COLORS = [
  { name: 'Cocoa', hex: '#7A4B32' },
  { name: 'Cherry', hex: '#B5403A' },
  { name: 'Amber', hex: '#D9822B' },
  { name: 'Gold', hex: '#C9A227' },
  { name: 'Leaf', hex: '#4F8A5B' },
  { name: 'Ocean', hex: '#2F7590' },
  { name: 'Plum', hex: '#74508F' },
  { name: 'Slate', hex: '#4A4E57' },
] as const;

/** The RGB distance below which two colors read as one. All presets are further apart. */
const MIN_COLOR_DISTANCE = 32;

export function isPresetColor(hex: string): boolean {
  return PRESET_COLORS.some((preset) => preset.hex === hex.toUpperCase());
}

/** Accepts 3 or 6 hex digits with an optional "#". Returns `#RRGGBB`, or null for other text. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.normalize('NFKC').trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}

export function areColorsSimilar(firstHex: string, secondHex: string): boolean {
  const first = colord(firstHex).toRgb();
  const second = colord(secondHex).toRgb();
  return (
    Math.hypot(first.r - second.r, first.g - second.g, first.b - second.b) < MIN_COLOR_DISTANCE
  );
}

/** The first preset that resembles none of `usedColors`; presets repeat once all are in use. */
export function findUnusedPreset(usedColors: string[]): string {
  const unusedPreset = PRESET_COLORS.find(
    (preset) => !usedColors.some((color) => areColorsSimilar(color, preset.hex)),
  );
  const repeatedPreset = PRESET_COLORS[usedColors.length % PRESET_COLORS.length];
  return (unusedPreset ?? repeatedPreset ?? PRESET_COLORS[0]).hex;
}
