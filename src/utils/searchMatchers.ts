import { type SearchText, startsWithOneTypo } from "./searchText";

const MIN_SUBSTRING_LENGTH = 3;
const MIN_TYPO_LENGTH = 5;

/** Words that agree in this many letters count as forms of one word, such as -ing and -ion. */
const STEM_LENGTH = 7;

/** On their own these say nothing about the page: "Homans sign" must not find Battle's sign. */
const GENERIC_WORDS = ["pain", "sign", "syndrome", "test", "triad"];

export type Matcher = (query: SearchText, term: SearchText) => boolean;

/** Whether every word of `query` matches some word of `term`, in any order. */
function matchEveryWord(
  query: SearchText,
  term: SearchText,
  isMatch: (queryWord: string, termWord: string) => boolean,
): boolean {
  return query.words.every((queryWord) => term.words.some((word) => isMatch(queryWord, word)));
}

/** The whole term stands inside the query, as "chest pain" in "bad chest pain today". */
export const matchContainedTerm: Matcher = (query, term) =>
  term.words.every((word) => query.words.includes(word));

export const matchSameWords: Matcher = (query, term) =>
  query.words.every((word) => term.words.includes(word)) && matchContainedTerm(query, term);

export const matchSameLetters: Matcher = (query, term) => query.joined === term.joined;

export const matchPrefixes: Matcher = (query, term) =>
  term.joined.startsWith(query.joined) ||
  matchEveryWord(query, term, (queryWord, word) => word.startsWith(queryWord));

export const matchSubstrings: Matcher = (query, term) =>
  matchEveryWord(query, term, (queryWord, word) =>
    queryWord.length >= MIN_SUBSTRING_LENGTH
      ? word.includes(queryWord)
      : word.startsWith(queryWord),
  );

export const matchWithTypos: Matcher = (query, term) =>
  matchEveryWord(query, term, (queryWord, word) =>
    queryWord.length >= MIN_TYPO_LENGTH
      ? startsWithOneTypo(word, queryWord)
      : word.startsWith(queryWord),
  );

/** At least half of the query's words are in the term, as "abdominal cramps" in "abdominal pain". */
export const matchHalfOfWords: Matcher = (query, term) => {
  const termStems = term.words.map((word) => word.slice(0, STEM_LENGTH));
  const sharedWords = query.words.filter(
    (word) =>
      word.length >= MIN_SUBSTRING_LENGTH &&
      !GENERIC_WORDS.includes(word) &&
      termStems.includes(word.slice(0, STEM_LENGTH)),
  );
  return sharedWords.length >= query.words.length / 2;
};
