/** Keeps the first `maxCharacterCount` code points, and marks a cut with an ellipsis. */
export function truncateText(text: string, maxCharacterCount: number): string {
  const characters = [...text];
  if (characters.length <= maxCharacterCount) return text;
  return `${characters.slice(0, maxCharacterCount).join('').trimEnd()}…`;
}
