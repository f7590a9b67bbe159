import type { Page, PageDefinition, Prompt, Section } from "../types/content";

export interface Progress {
  tickedCount: number;
  totalCount: number;
}

/** A page as it shows for one pathway. */
export interface Checklist {
  page: Page;
  /** Every section on screen, of any style. */
  pageSections: Section[];
  /** The sections that can be ticked. */
  sections: Section[];
  layout: "rows" | "steps" | "criteria";
}

function getPathwaySections(page: PageDefinition, pathwayId: string | undefined): Section[] {
  return page.sections.filter(({ pathway }) => pathway === undefined || pathway === pathwayId);
}

function getChecklistSections(sections: readonly Section[]): Section[] {
  return sections.filter((section) => section.style === "checklist");
}

export function createChecklist(page: Page, pathwayId: string | undefined): Checklist {
  const pageSections = getPathwaySections(page, pathwayId);
  const sections = getChecklistSections(pageSections);
  const layout = sections[0]?.layout;
  const isRows = layout !== "steps" && layout !== "criteria";
  return { page, pageSections, sections, layout: isRows ? "rows" : layout };
}

export function getChecklistPrompts(sections: readonly Section[]): Prompt[] {
  return getChecklistSections(sections).flatMap((section) => section.prompts);
}

export function getUntickedPrompts(
  sections: readonly Section[],
  tickedIds: readonly string[],
): Prompt[] {
  return getChecklistPrompts(sections).filter((prompt) => !tickedIds.includes(prompt.id));
}

export function countProgress(
  sections: readonly Section[],
  tickedIds: readonly string[],
): Progress {
  const totalCount = getChecklistPrompts(sections).length;
  return { tickedCount: totalCount - getUntickedPrompts(sections, tickedIds).length, totalCount };
}

/** Returns the ids of the pathways that hold a tick, in page order. */
function getStartedPathwayIds(page: PageDefinition, tickedIds: readonly string[]): string[] {
  return (page.pathways ?? [])
    .map((pathway) => pathway.id)
    .filter((id) => countProgress(getPathwaySections(page, id), tickedIds).tickedCount > 0);
}

/** Returns the pathway of the latest tick, or else the first. */
export function getInitialPathwayId(
  page: PageDefinition,
  tickedIds: readonly string[],
): string | undefined {
  return getStartedPathwayIds(page, tickedIds.slice(-1))[0] ?? page.pathways?.[0]?.id;
}

/** Counts a whole page, leaving out the pathways that hold no tick. */
export function countPageProgress(page: PageDefinition, tickedIds: readonly string[]): Progress {
  const pathwayIds = getStartedPathwayIds(page, tickedIds);
  const sections = page.sections.filter(
    ({ pathway }) => pathway === undefined || pathwayIds.includes(pathway),
  );
  return countProgress(sections, tickedIds);
}

export function sumTickedPoints(
  sections: readonly Section[],
  tickedIds: readonly string[],
): number {
  return getChecklistPrompts(sections)
    .filter((prompt) => tickedIds.includes(prompt.id))
    .reduce((total, prompt) => total + (prompt.points ?? 0), 0);
}

export function formatProgress({ tickedCount, totalCount }: Progress): string {
  return `${tickedCount} of ${totalCount}`;
}
