import type { ContentBundle, Page, PageKind } from "../types/content";

/** The reference content, which does not change after start-up. */
export interface ContentCatalog extends Omit<ContentBundle, "pages"> {
  /** Returns undefined for an id that a content update removed. */
  findPage(pageId: string): Page | undefined;
  /** Throws for an unknown id. */
  getPage(pageId: string): Page;
  getPages(kind: PageKind): Page[];
}

export function createContentCatalog({ pages, ...content }: ContentBundle): ContentCatalog {
  const resolvedPages = pages.map((page): Page => {
    const category = content.categories.find(({ id }) => id === page.category);
    if (!category) throw new Error(`Page "${page.id}" has unknown category "${page.category}"`);
    return { icon: category.icon, hue: category.hue, categoryTitle: category.title, ...page };
  });
  const pagesById = new Map(resolvedPages.map((page) => [page.id, page]));

  return {
    ...content,
    findPage: (pageId) => pagesById.get(pageId),
    getPage(pageId) {
      const page = pagesById.get(pageId);
      if (!page) throw new Error(`No page has pageId "${pageId}"`);
      return page;
    },
    getPages: (kind) => resolvedPages.filter((page) => page.kind === kind),
  };
}
