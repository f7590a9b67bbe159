import * as fc from "fast-check";

import { readSearchTerms } from "../../test/support/searchTerms";
import { BUNDLED_CONTENT } from "../content";
import { createSearchIndex, searchItems } from "./search";

const cases = BUNDLED_CONTENT.pages.filter(({ kind }) => kind === "case");
const caseIndex = createSearchIndex(cases);

function findTitles(query, index = caseIndex) {
  return searchItems(index, query).map(({ item }) => item.title);
}

function createTitleIndex(...titles) {
  return createSearchIndex(titles.map((title) => ({ title, synonyms: [] })));
}

describe("the bundled cases", () => {
  it.each(readSearchTerms("test/fixtures/search-examples.tsv"))(
    "ranks $expectedTitles first for $query",
    ({ query, expectedTitles }) => {
      expect(expectedTitles).toContain(findTitles(query)[0]);
    },
  );

  it("ranks each case first for its own title", () => {
    const titles = cases.map(({ title }) => title);
    expect(titles.map((title) => findTitles(title)[0])).toEqual(titles);
  });

  it("does not find Abdominal pain for MI", () => {
    expect(findTitles("MI")).not.toContain("Abdominal pain");
  });

  it.each(["zzqx", "%", "'; DROP TABLE prompts; --", ".*", "🚑", "x".repeat(1_000_000)])(
    "finds nothing for input %#",
    (query) => {
      expect(findTitles(query)).toEqual([]);
    },
  );

  it("ignores case, accents, curly apostrophes, extra spaces and emoji", () => {
    const distortions = [
      (text) => text.toUpperCase(),
      (text) => text.replaceAll("e", "é"),
      (text) => text.replaceAll("a", "a\u0308"),
      (text) => text.replaceAll("’", "'"),
      (text) => ` ${text.replaceAll(" ", "\u00a0  ")} `,
      (text) => text.replaceAll(" ", "-"),
      (text) => `${text} 🚑`,
    ];
    const synonyms = cases.flatMap((page) => page.synonyms);
    fc.assert(
      fc.property(fc.constantFrom(...synonyms), fc.subarray(distortions), (synonym, selected) => {
        const query = selected.reduce((text, distort) => distort(text), synonym);
        expect(findTitles(query)).toEqual(findTitles(synonym));
      }),
    );
  });
});

describe("ranking", () => {
  it("puts an exact match before a prefix, and a prefix before a substring", () => {
    const index = createTitleIndex("Sunburn", "Burning", "Burn");
    expect(findTitles("burn", index)).toEqual(["Burn", "Burning", "Sunburn"]);
  });

  it("ignores word order", () => {
    expect(findTitles("pain chest", createTitleIndex("Chest pain"))).toEqual(["Chest pain"]);
  });

  it("puts the same word before the same letters", () => {
    expect(findTitles("DV", createTitleIndex("D&V", "DV"))).toEqual(["DV", "D&V"]);
  });

  it("matches no substring of two letters", () => {
    expect(findTitles("rn", createTitleIndex("Burn"))).toEqual([]);
  });
});

describe("when nothing matches", () => {
  it.each(["saizure", "sezure", "seizzure", "siezure"])("allows the typo %s", (query) => {
    expect(findTitles(query, createTitleIndex("Seizure"))).toEqual(["Seizure"]);
  });

  it("allows no second typo", () => {
    expect(findTitles("siezrue", createTitleIndex("Seizure"))).toEqual([]);
  });

  it("allows no typo in a word of four letters", () => {
    expect(findTitles("bunr", createTitleIndex("Burn"))).toEqual([]);
  });

  it("finds the longest term inside a longer query first", () => {
    const index = createTitleIndex("Pain", "Chest pain");
    expect(findTitles("bad chest pain today", index)).toEqual(["Chest pain", "Pain"]);
  });

  it("does not find a term by a generic word alone", () => {
    expect(findTitles("Homans sign", createTitleIndex("Battle’s sign"))).toEqual([]);
  });

  it("finds a term that has half of the query's words", () => {
    const index = createTitleIndex("Abdominal pain");
    expect(findTitles("abdominal cramps", index)).toEqual(["Abdominal pain"]);
  });
});

it("allows no typo while something matches", () => {
  expect(findTitles("stroke", createTitleIndex("Strike", "Stroke"))).toEqual(["Stroke"]);
});
