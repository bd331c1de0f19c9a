/** Counts code points after trimming and NFC normalization, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim().normalize('NFC')].length;
}
