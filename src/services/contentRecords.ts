import type {
  Category,
  ContentBundle,
  PageDefinition,
  Prompt,
  Section,
  StemiThreshold,
} from "../types/content";
import type { SqlConnection } from "../types/database";
import { selectRow } from "./database";

interface ChildRow {
  parentId: string;
}

interface AttributeRow {
  /** JSON object of the fields that have no column. */
  attributes: string;
}

type PromptRow = ChildRow & AttributeRow & Pick<Prompt, "id" | "text"> & { points: number | null };
type SectionRow = ChildRow & AttributeRow & Pick<Section, "id" | "heading" | "style">;
type SignIndexRow = ChildRow & { implication: string };
type PageRow = AttributeRow &
  Pick<PageDefinition, "id" | "kind" | "title" | "category"> & { synonyms: string };

function groupByParentId<Row extends ChildRow, Value>(
  rows: readonly Row[],
  mapRow: (row: Row) => Value,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const row of rows) {
    groups.set(row.parentId, [...(groups.get(row.parentId) ?? []), mapRow(row)]);
  }
  return groups;
}

async function selectPrompts(connection: SqlConnection): Promise<Map<string, Prompt[]>> {
  const rows = await connection.getAllAsync<PromptRow>(
    "SELECT section_id AS parentId, id, text, points, attributes FROM prompts ORDER BY sort_order",
    [],
  );
  return groupByParentId(rows, ({ id, text, points, attributes }) => ({
    ...JSON.parse(attributes),
    id,
    text,
    points: points ?? undefined,
  }));
}

async function selectSections(connection: SqlConnection): Promise<Map<string, Section[]>> {
  const promptsBySectionId = await selectPrompts(connection);
  const rows = await connection.getAllAsync<SectionRow>(
    "SELECT item_id AS parentId, id, heading, style, attributes FROM sections ORDER BY sort_order",
    [],
  );
  return groupByParentId(rows, ({ id, heading, style, attributes }) => ({
    ...JSON.parse(attributes),
    id,
    heading,
    style,
    prompts: promptsBySectionId.get(id) ?? [],
  }));
}

async function selectImplications(connection: SqlConnection): Promise<Map<string, string[]>> {
  const rows = await connection.getAllAsync<SignIndexRow>(
    "SELECT sign_item_id AS parentId, implication FROM sign_index ORDER BY rowid",
    [],
  );
  return groupByParentId(rows, (row) => row.implication);
}

async function selectPages(connection: SqlConnection): Promise<PageDefinition[]> {
  const sectionsByPageId = await selectSections(connection);
  const implicationsByPageId = await selectImplications(connection);
  const rows = await connection.getAllAsync<PageRow>(
    "SELECT id, kind, title, category, synonyms, attributes FROM content_items ORDER BY sort_order",
    [],
  );
  return rows.map(({ attributes, synonyms, ...columns }) => ({
    ...JSON.parse(attributes),
    ...columns,
    synonyms: JSON.parse(synonyms),
    implications: implicationsByPageId.get(columns.id),
    sections: sectionsByPageId.get(columns.id) ?? [],
  }));
}

export async function selectContent(connection: SqlConnection): Promise<ContentBundle> {
  const release = await selectRow<Pick<ContentBundle, "version" | "date">>(
    connection,
    "SELECT version, date FROM content_release",
  );
  const categories = await connection.getAllAsync<Category>(
    "SELECT id, title, icon, hue FROM categories ORDER BY sort_order",
    [],
  );
  const stemiThresholds = await connection.getAllAsync<StemiThreshold>(
    "SELECT sex, age_band AS ageBand, leads, mm FROM stemi_thresholds ORDER BY rowid",
    [],
  );
  return { ...release, categories, stemiThresholds, pages: await selectPages(connection) };
}
