/** Counts code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Composes accents, trims, and replaces each run of whitespace or control characters by a space. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Converts full-width, Arabic and Persian digits and separators to ASCII, and trims. */
export function normalizeNumber(text: string): string {
  // NFKC on the whole text would also turn "4²" into "42".
  return normalizeLine(text)
    .replace(/[\uFF00-\uFFEF]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ' ');
}

function toSearchKey(text: string): string {
  return normalizeLine(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** True when `text` contains each word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const searchKey = toSearchKey(text);
  return toSearchKey(query)
    .split(' ')
    .every((word) => searchKey.includes(word));
}
