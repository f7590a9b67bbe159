export interface SearchText {
  words: string[];
  /** The words without separators or stemming. */
  letters: string;
  /** `letters`, stemmed, so that "head aches" equals "headache". */
  joined: string;
}

/** Drops a final "s", so that plurals and possessives equal their base word. */
function stemWord(word: string): string {
  return word.length > 3 && word.endsWith("s") ? word.slice(0, -1) : word;
}

/** Reduces `text` to lowercase words without accents, apostrophes or punctuation. */
export function normalizeSearchText(text: string): SearchText {
  const words =
    text
      .replace(/['‘’ʼ`´]/g, "")
      .normalize("NFKD")
      .replace(/[\u0300-\u036f]/g, "")
      .toLowerCase()
      .replaceAll("#", " fracture ")
      .match(/[a-z0-9]+/g) ?? [];
  const letters = words.join("");
  return { words: words.map(stemWord), letters, joined: stemWord(letters) };
}

/** Whether `word` starts with `prefix` after one substitution, insertion, deletion or swap. */
export function startsWithOneTypo(word: string, prefix: string): boolean {
  let index = 0;
  while (index < prefix.length && prefix[index] === word[index]) index += 1;

  const wordRest = word.slice(index);
  const prefixRest = prefix.slice(index);
  const swappedRest = prefixRest.charAt(1) + prefixRest.charAt(0) + prefixRest.slice(2);
  return (
    wordRest.startsWith(prefixRest.slice(1), 1) ||
    wordRest.startsWith(prefixRest.slice(1)) ||
    wordRest.startsWith(prefixRest, 1) ||
    wordRest.startsWith(swappedRest)
  );
}
