import { foldText } from '@/lib/text/fold-text';

/** Punctuation that separates the items of a list. A phrase never spans it. */
const SEGMENT_SEPARATOR = /[,;:.!?/|+\n、。]|\s[-–—]\s/;

/** Any other character belongs to a word, so an emoji or a Korean word is never dropped. */
const WORD_SEPARATOR = /[\s"“”()[\]*_‐–—-]+/;

const SYNONYMS = new Map([
  ['uncooked', 'raw'],
  ['undercooked', 'raw'],
  ['unbaked', 'raw'],
  ['leaves', 'leaf'],
]);

/** Splits `text` into list items, and each item into lowercase words without accents. */
export function splitSegments(text: string): string[][] {
  return foldText(text)
    .replace(/&/g, ' and ')
    .split(SEGMENT_SEPARATOR)
    .map((segment) =>
      segment
        .split(WORD_SEPARATOR)
        .filter((word) => word !== '')
        .map((word) => SYNONYMS.get(word) ?? word),
    );
}

export function splitWords(text: string): string[] {
  return splitSegments(text).flat();
}

/** Returns one key for the singular and the plural: "cherry" and "cherries" give "cherri". */
export function stemWord(word: string): string {
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/(ch|sh|o)e$/, '$1')
    .replace(/(ie|y)$/, 'i');
}
