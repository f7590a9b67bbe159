import { readFileSync } from "node:fs";

/** Reads rows of a query and its acceptable first results, separated by "|". */
export function readSearchTerms(path) {
  const [, ...lines] = readFileSync(path, "utf8").trim().split(/\r?\n/);
  return lines.map((line) => {
    const [query, titles] = line.split("\t");
    return { query, expectedTitles: titles.split("|") };
  });
}
