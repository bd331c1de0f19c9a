import { splitHighlights } from './split-highlights';

it.each([
  ['An itch after switching', ['itch'], 'An [itch] after switching'],
  ['🐶 Pâté, pâté!', ['Pâté', 'pâté'], '🐶 [Pâté], [pâté]!'],
  ['The bag’s zipper', ['bag’s'], 'The [bag’s] zipper'],
  ['냄새가 좋아요', ['냄새가'], '[냄새가] 좋아요'],
  ['No filter', [], 'No filter'],
])('highlights whole words in "%s"', (body, words, expectedMarkup) => {
  const markup = splitHighlights(body, words)
    .map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text))
    .join('');

  expect(markup).toBe(expectedMarkup);
});
