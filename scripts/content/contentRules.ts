import { contentSchema, stemiThresholdSchema } from "../../src/schemas/contentSchema";
import type { ContentBundle, PageDefinition } from "../../src/types/content";
import { getPageRules, requireCount, type Rule } from "./pageRules";

const PAGE_COUNTS = { case: 28, exam: 8, sign: 22, handover: 1 };

function getUniqueIdRules(ids: readonly string[]): Rule[] {
  return ids.map((id, index) => [ids.indexOf(id) === index, `id "${id}" is used twice`]);
}

function getReferenceRules(page: PageDefinition, { categories, pages }: ContentBundle): Rule[] {
  const otherPageIds = pages.filter((other) => other !== page).map(({ id }) => id);
  return [
    [categories.some(({ id }) => id === page.category), `unknown category "${page.category}"`],
    ...getUniqueIdRules(page.related ?? []),
    ...(page.related ?? []).map((id): Rule => [
      otherPageIds.includes(id),
      `unknown related page "${id}"`,
    ]),
  ];
}

function getThresholdRules({ stemiThresholds }: ContentBundle): Rule[] {
  const { sex: sexSchema, ageBand: ageBandSchema } = stemiThresholdSchema.shape;
  return sexSchema.options.flatMap((sex) =>
    ageBandSchema.options.map((ageBand) => {
      const rows = stemiThresholds.filter((row) => row.sex === sex && row.ageBand === ageBand);
      return requireCount(`threshold row for ${sex} ${ageBand}`, rows.length, 1);
    }),
  );
}

function getContentRules(content: ContentBundle): Rule[] {
  const { categories, pages } = content;
  const sections = pages.flatMap((page) => page.sections);
  const prompts = sections.flatMap((section) => section.prompts);

  return [
    ...Object.entries(PAGE_COUNTS).map(([kind, count]) =>
      requireCount(`${kind} pages`, pages.filter((page) => page.kind === kind).length, count),
    ),
    ...getUniqueIdRules(categories.map(({ id }) => id)),
    ...getUniqueIdRules([...pages, ...sections, ...prompts].map(({ id }) => id)),
    ...getThresholdRules(content),
    ...pages.flatMap((page) =>
      [...getReferenceRules(page, content), ...getPageRules(page)].map(([holds, error]): Rule => [
        holds,
        `${page.id}: ${error}`,
      ]),
    ),
  ];
}

/** Checks the shape first, since the other rules rely on it. */
export function findContentErrors(content: ContentBundle): string[] {
  const { error } = contentSchema.safeParse(content);
  if (error) {
    return error.issues.map(({ path, message }) => {
      const [field, index, ...pagePath] = path;
      const pageId = field === "pages" && content.pages[Number(index)]?.id;
      return `${(pageId ? [pageId, ...pagePath] : path).join(".")}: ${message}`;
    });
  }
  return getContentRules(content).flatMap(([holds, message]) => (holds ? [] : [message]));
}
