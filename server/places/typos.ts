const MIN_FUZZY_WORD_LENGTH = 3;

/** Whether it is searched for with typos and as a prefix. Numbers are not: 46th is no misspelling of 45th. */
export function allowsFuzzyMatch(spelling: string): boolean {
  return spelling.length >= MIN_FUZZY_WORD_LENGTH && !/^\d/.test(spelling);
}

/** `word` without each one of its letters. Two words one edit apart always share such a string, or one is the other's. */
export function listDeletions(word: string): string[] {
  return Array.from(word, (_letter, index) => word.slice(0, index) + word.slice(index + 1));
}

/** Whether at most one insertion, deletion, substitution or adjacent transposition turns `a` into `b`. */
export function isWithinOneEdit(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let index = 0;
  while (index < a.length && a[index] === b[index]) index += 1;
  if (a.length > b.length) return a.endsWith(b.slice(index));
  if (a.length < b.length) return b.endsWith(a.slice(index));
  const isTransposed = a[index] === b[index + 1] && a[index + 1] === b[index];
  return a.endsWith(b.slice(index + (isTransposed ? 2 : 1)));
}
