import { foldText } from '../rules/text';

const MAX_QUERY_WORDS = 8;
const FILLERS = new Set('al con de del el en la las los mi para por tu un una and for in my of the to your'.split(' '));

/** The words of a text without accents, case or plural, so that "Motores" and "motor" are one. */
export function wordsIn(text: string): string[] {
  return foldedWords(text).map(singular);
}

/** The words that a match must have. Fillers and lone letters count only when there is nothing else. */
export function queryWords(text: string): string[] {
  const words = foldedWords(text);
  const telling = words.filter((word) => !FILLERS.has(word) && !/^\D$/.test(word));
  return [...new Set((telling.length ? telling : words).map(singular))].slice(0, MAX_QUERY_WORDS);
}

export function foldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** In a short word or a number, one changed character is another word rather than a typo. */
export function typosAllowedIn(word: string): number {
  if (word.length < 4 || /\d/.test(word)) return 0;
  return word.length < 7 ? 1 : 2;
}

// A final "e" goes too, or "muelles" and "muelle" would differ.
const singular = (word: string): string => (word.length > 4 ? word.replace(/(es|e|s)$/, '') : word);
