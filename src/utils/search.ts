import { normalizeSearchText, type SearchText, startsWithOneTypo } from "./searchText";

const MIN_SUBSTRING_LENGTH = 3;
const MIN_TYPO_LENGTH = 5;

interface Searchable {
  title: string;
  synonyms: readonly string[];
}

interface Term<Item> extends SearchText {
  item: Item;
  /** Undefined for the title. */
  synonym: string | undefined;
  /** 0 for the title, then the synonyms in order. */
  termIndex: number;
}

export type SearchIndex<Item> = readonly Term<Item>[];

export interface SearchResult<Item> {
  item: Item;
  /** The synonym that matched, or undefined where the title did. */
  synonym: string | undefined;
}

type Matcher = (query: SearchText, term: SearchText) => boolean;

/** Whether every word of `query` matches some word of `term`, in any order. */
function matchEveryWord(
  query: SearchText,
  term: SearchText,
  isMatch: (queryWord: string, termWord: string) => boolean,
): boolean {
  return query.words.every((queryWord) => term.words.some((word) => isMatch(queryWord, word)));
}

const matchWholeWords: Matcher = (query, term) =>
  matchEveryWord(query, term, (queryWord, word) => word === queryWord);

const matchContainedTerm: Matcher = (query, term) => matchWholeWords(term, query);

const matchExactly: Matcher = (query, term) =>
  query.joined === term.joined || (matchWholeWords(query, term) && matchContainedTerm(query, term));

const matchPrefixes: Matcher = (query, term) =>
  term.joined.startsWith(query.joined) ||
  matchEveryWord(query, term, (queryWord, word) => word.startsWith(queryWord));

const matchSubstrings: Matcher = (query, term) =>
  matchEveryWord(query, term, (queryWord, word) =>
    queryWord.length >= MIN_SUBSTRING_LENGTH
      ? word.includes(queryWord)
      : word.startsWith(queryWord),
  );

const matchWithTypos: Matcher = (query, term) =>
  matchEveryWord(query, term, (queryWord, word) =>
    queryWord.length >= MIN_TYPO_LENGTH
      ? startsWithOneTypo(word, queryWord)
      : word.startsWith(queryWord),
  );

export function createSearchIndex<Item extends Searchable>(
  items: readonly Item[],
): SearchIndex<Item> {
  return items
    .flatMap((item) =>
      [undefined, ...item.synonyms].map((synonym, termIndex) => ({
        ...normalizeSearchText(synonym ?? item.title),
        item,
        synonym,
        termIndex,
      })),
    )
    .sort((left, right) => left.termIndex - right.termIndex);
}

/** Keeps the first of each item's `terms`. */
function collectResults<Item>(terms: readonly Term<Item>[]): SearchResult<Item>[] {
  const results = new Map<Item, SearchResult<Item>>();
  for (const { item, synonym } of terms) {
    if (!results.has(item)) results.set(item, { item, synonym });
  }
  return [...results.values()];
}

/**
 * Ranks exact matches, then word prefixes, then substrings. Within a rank a title comes before a
 * synonym, and an earlier synonym before a later one. Only when nothing matches does it allow a
 * typo, and then terms that stand whole inside a longer query.
 */
export function searchItems<Item>(index: SearchIndex<Item>, text: string): SearchResult<Item>[] {
  const query = normalizeSearchText(text);
  if (query.words.length === 0) return [];

  const findTerms = (matcher: Matcher): Term<Item>[] =>
    index.filter((term) => matcher(query, term));
  const sortByClosestLength = (terms: Term<Item>[]): Term<Item>[] => {
    const getDistance = (term: SearchText): number =>
      Math.abs(term.joined.length - query.joined.length);
    return terms.sort((left, right) => getDistance(left) - getDistance(right));
  };

  let terms = [matchExactly, matchPrefixes, matchSubstrings].flatMap(findTerms);
  if (terms.length === 0) terms = sortByClosestLength(findTerms(matchWithTypos));
  if (terms.length === 0) terms = sortByClosestLength(findTerms(matchContainedTerm));
  return collectResults(terms);
}
