import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Matches "3 tasks", "1 h 30 min" and the end of "9:00 a.m.". */
const QUANTITY_PATTERN = /\d [a-z]+(?: \d+ min)?/g;

/** Lengths count grapheme clusters, so an emoji is one character. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countGraphemes(text) <= maxLength;
}

/** Keeps the first `maxLength` grapheme clusters of `text`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return [...splitGraphemes(text)].slice(0, maxLength).join('');
}

/** "1 task" or "3 tasks". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "9 tasks · 2 h". Omits `undefined` elements. */
export function joinDetails(details: readonly (string | undefined)[]): string {
  return details.filter((detail) => detail !== undefined).join(' · ');
}

/** Replaces the spaces inside each quantity of `text` with no-break spaces. */
export function preventQuantityBreaks(text: string): string {
  return text.replace(QUANTITY_PATTERN, (quantity) => quantity.replaceAll(' ', '\u00A0'));
}

/** Trims `text` and replaces each line break or tab in it with a space. */
export function normalizeLine(text: string): string {
  return text.trim().replace(/\s*[\r\n\t]\s*/g, ' ');
}

/** Returns the form error for `text`, or `undefined` if it is within `maxLength`. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  if (isWithinLength(text, maxLength)) return undefined;
  return `Use ${maxLength} characters or fewer (now ${countGraphemes(text)})`;
}
