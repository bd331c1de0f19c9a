// A word as the server finds it: letters, with any apostrophes between them.
const WORD_PATTERN = /\p{L}+(?:['’]\p{L}+)*/gu;

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` around each whole word that is in `highlightedWords`. */
export function splitHighlights(text: string, highlightedWords: readonly string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    if (!highlightedWords.includes(word)) continue;
    segments.push(
      { text: text.slice(startIndex, index), isHighlighted: false },
      { text: word, isHighlighted: true },
    );
    startIndex = index + word.length;
  }
  return [...segments, { text: text.slice(startIndex), isHighlighted: false }];
}
