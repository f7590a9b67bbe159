import type { ContentBundle, PageDefinition } from "../types/content";
import type { SqlConnection } from "../types/database";
import { insertRows } from "./database";
import { clearAcceptedContentVersion } from "./preferenceRecords";
import { deleteOrphanedTicks } from "./sessionRecords";

// Fields without a column of their own are stored as a JSON object in `attributes`.

async function insertPages(connection: SqlConnection, content: ContentBundle): Promise<void> {
  const rows = content.pages.map((page, index) => {
    const { id, kind, title, category, synonyms, sections, implications, ...attributes } = page;
    return {
      id,
      kind,
      title,
      category,
      synonyms: JSON.stringify(synonyms),
      sort_order: index,
      content_version: content.version,
      attributes: JSON.stringify(attributes),
    };
  });
  await insertRows(connection, "content_items", rows);
}

async function insertSections(connection: SqlConnection, pages: PageDefinition[]): Promise<void> {
  const rows = pages.flatMap((page) =>
    page.sections.map(({ id, heading, style, prompts, ...attributes }, index) => ({
      id,
      item_id: page.id,
      heading,
      sort_order: index,
      style,
      attributes: JSON.stringify(attributes),
    })),
  );
  await insertRows(connection, "sections", rows);
}

async function insertPrompts(connection: SqlConnection, pages: PageDefinition[]): Promise<void> {
  const sections = pages.flatMap((page) => page.sections);
  const rows = sections.flatMap((section) =>
    section.prompts.map(({ id, text, points, ...attributes }, index) => ({
      id,
      section_id: section.id,
      text,
      sort_order: index,
      points: points ?? null,
      attributes: JSON.stringify(attributes),
    })),
  );
  await insertRows(connection, "prompts", rows);
}

async function insertLookupRows(connection: SqlConnection, content: ContentBundle): Promise<void> {
  const categoryRows = content.categories.map((category, index) => ({
    ...category,
    sort_order: index,
  }));
  const signRows = content.pages.flatMap(({ id, category, implications = [] }) =>
    implications.map((implication) => ({ sign_item_id: id, region: category, implication })),
  );
  const thresholdRows = content.stemiThresholds.map(({ ageBand, ...threshold }) => ({
    ...threshold,
    age_band: ageBand,
  }));
  await insertRows(connection, "categories", categoryRows);
  await insertRows(connection, "sign_index", signRows);
  await insertRows(connection, "stemi_thresholds", thresholdRows);
}

export async function selectSeededVersion(connection: SqlConnection): Promise<string | undefined> {
  const [release] = await connection.getAllAsync<{ version: string }>(
    "SELECT version FROM content_release",
    [],
  );
  return release?.version;
}

/** Replaces the content tables with `content`. Notes and bookmarks are not touched. */
export async function seedContent(
  connection: SqlConnection,
  content: ContentBundle,
): Promise<void> {
  await connection.execAsync(`
    DELETE FROM prompts;
    DELETE FROM sections;
    DELETE FROM sign_index;
    DELETE FROM content_items;
    DELETE FROM categories;
    DELETE FROM stemi_thresholds;
    DELETE FROM content_release;
  `);
  await insertPages(connection, content);
  await insertSections(connection, content.pages);
  await insertPrompts(connection, content.pages);
  await insertLookupRows(connection, content);
  await insertRows(connection, "content_release", [
    { version: content.version, date: content.date },
  ]);
  await deleteOrphanedTicks(connection);
  await clearAcceptedContentVersion(connection);
}
