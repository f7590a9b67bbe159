import type { Category, Page } from "../types/content";

export interface PageGroup {
  title: string;
  category?: Category;
  pages: Page[];
}

/** Groups `pages` in the order of `categories`, leaving out empty groups. */
export function groupByCategory(
  pages: readonly Page[],
  categories: readonly Category[],
): PageGroup[] {
  return categories
    .map((category) => ({
      title: category.title,
      category,
      pages: pages.filter((page) => page.category === category.id),
    }))
    .filter((group) => group.pages.length > 0);
}

/** Groups `signs` alphabetically by implication. A sign stands under each of its implications. */
export function groupByImplication(signs: readonly Page[]): PageGroup[] {
  const implications = new Set(signs.flatMap((sign) => sign.implications ?? []));
  return [...implications].sort().map((title) => ({
    title,
    pages: signs.filter((sign) => sign.implications?.includes(title)),
  }));
}
