import {
  type Matcher,
  matchContainedTerm,
  matchHalfOfWords,
  matchPrefixes,
  matchSameLetters,
  matchSameWords,
  matchSubstrings,
  matchWithTypos,
} from "./searchMatchers";
import { normalizeSearchText, type SearchText } from "./searchText";

/** No term comes near this length, so a longer query matches nothing. */
const MAX_QUERY_LENGTH = 200;

const RANKED_MATCHERS = [matchSameWords, matchSameLetters, matchPrefixes, matchSubstrings];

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
 * synonym, and an earlier synonym before a later one. Each looser rule runs only if nothing matched.
 */
export function searchItems<Item>(index: SearchIndex<Item>, text: string): SearchResult<Item>[] {
  if (text.trim().length > MAX_QUERY_LENGTH) return [];
  const query = normalizeSearchText(text);
  const [firstWord] = query.words;
  if (firstWord === undefined) return [];

  const findTerms = (matcher: Matcher): Term<Item>[] =>
    index.filter((term) => matcher(query, term));
  const compareLongestFirst = (left: SearchText, right: SearchText): number =>
    right.joined.length - left.joined.length;

  // Every ranked match contains the first word, so one cheap pass discards most of the index.
  const candidates = index.filter((term) => term.letters.includes(firstWord));
  let terms = RANKED_MATCHERS.flatMap((matcher) =>
    candidates.filter((term) => matcher(query, term)),
  );
  if (terms.length === 0) terms = findTerms(matchWithTypos);
  if (terms.length === 0) terms = findTerms(matchContainedTerm).sort(compareLongestFirst);
  if (terms.length === 0) terms = findTerms(matchHalfOfWords);
  return collectResults(terms);
}
