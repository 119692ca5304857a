const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns "A" for `columnIndex` 0 and "AA" for 26, up to "ZZ". */
export function formatColumnLetters(columnIndex: number): string {
  const firstLetter = ALPHABET.charAt(Math.floor(columnIndex / ALPHABET.length) - 1);
  return firstLetter + ALPHABET.charAt(columnIndex % ALPHABET.length);
}

/** Returns the column index of `letters`: 0 for "A" and 26 for "AA". */
export function parseColumnLetters(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters.toUpperCase()) {
    columnNumber = columnNumber * ALPHABET.length + ALPHABET.indexOf(letter) + 1;
  }
  return columnNumber - 1;
}
