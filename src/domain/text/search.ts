/** Lower case and without accents, so that "arzte" finds "Ärzte". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

// Chinese and Japanese are written without spaces, so each of their characters counts as a word.
const WORD = /[\u3040-\u30ff\u3400-\u9fff]|\d+|(?:(?![\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{M}])+/gu;

/** Runs of letters and runs of digits, folded: "abc-12345" and "ABC12345" have the same words. */
export function wordsOf(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

export function containsWords(foldedText: string, words: readonly string[]): boolean {
  return words.every((word) => foldedText.includes(word));
}
