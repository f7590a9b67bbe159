import type { PageDefinition, Section } from "../../src/types/content";
import { getChecklistPrompts } from "../../src/utils/checklistProgress";

/** A condition that must hold, and the error to report when it does not. */
export type Rule = [holds: boolean, error: string];

const CASE_SECTIONS = [
  { heading: "History prompts", min: 4, max: 6 },
  { heading: "Pertinent negatives", min: 8, max: 12 },
  { heading: "Documentation points", min: 4, max: 6 },
];
const MAX_CASE_ROW_LENGTH = 70;
const FINDING_WORDING = /^(no|nil|denies)\b/i;
const SIGN_HEADINGS = "How to perform, Positive finding, Implication";
const LEAD_COUNT = 12;

const LAYOUT_STYLES: Record<NonNullable<Section["layout"]>, Section["style"]> = {
  steps: "checklist",
  criteria: "checklist",
  "lead-grid": "table",
  "threshold-helper": "table",
};

export function requireCount(name: string, count: number, min: number, max = min): Rule {
  const expected = min === max ? min : `${min} to ${max}`;
  return [count >= min && count <= max, `expected ${expected} ${name}, found ${count}`];
}

function getSectionRules(section: Section, page: PageDefinition): Rule[] {
  const { id, style, layout, pathway, columns, prompts } = section;
  const pathwayIds = page.pathways?.map((item) => item.id) ?? [];
  const hasCells = style === "table" && layout !== "threshold-helper";

  return [
    [prompts.length > 0, `section "${id}" has no prompts`],
    [!layout || LAYOUT_STYLES[layout] === style, `section "${id}" cannot use layout "${layout}"`],
    [!pathway || pathwayIds.includes(pathway), `section "${id}" has unknown pathway "${pathway}"`],
    [layout !== "lead-grid" || prompts.length === LEAD_COUNT, `section "${id}" needs 12 leads`],
    [layout !== "criteria" || Boolean(section.note), `section "${id}" needs its cut-off as note`],
    ...prompts.flatMap((prompt): Rule[] => [
      [layout !== "steps" || Boolean(prompt.marker), `step "${prompt.id}" has no marker`],
      [layout !== "criteria" || Boolean(prompt.points), `criterion "${prompt.id}" has no points`],
      [
        !hasCells || (columns !== undefined && prompt.cells?.length === columns.length),
        `row "${prompt.id}" needs one cell per column`,
      ],
    ]),
  ];
}

function getCaseRules({ sections, synonyms, related = [] }: PageDefinition): Rule[] {
  return [
    requireCount("sections", sections.length, CASE_SECTIONS.length),
    requireCount("synonyms", synonyms.length, 20, 50),
    requireCount("related pages", related.length, 2, 4),
    ...CASE_SECTIONS.flatMap(({ heading, min, max }, index): Rule[] => [
      [sections[index]?.heading === heading, `section ${index + 1} must be "${heading}"`],
      requireCount(`rows in "${heading}"`, sections[index]?.prompts.length ?? 0, min, max),
    ]),
    ...getChecklistPrompts(sections).flatMap(({ id, text }): Rule[] => [
      [text.length <= MAX_CASE_ROW_LENGTH, `row "${id}" exceeds ${MAX_CASE_ROW_LENGTH} characters`],
      [!FINDING_WORDING.test(text), `row "${id}" reads as a finding`],
    ]),
  ];
}

function getKindRules(page: PageDefinition): Rule[] {
  const { sections } = page;
  const sourceRule: Rule = [page.source !== undefined, "source is missing"];

  switch (page.kind) {
    case "case":
      return getCaseRules(page);
    case "exam":
      return [
        requireCount("prompts", getChecklistPrompts(sections).length, 10, 20),
        requireCount("templates", sections.filter(({ style }) => style === "template").length, 1),
      ];
    case "sign":
      return [
        sourceRule,
        [page.implications !== undefined, "implications are missing"],
        [
          sections.map(({ heading }) => heading).join(", ") === SIGN_HEADINGS,
          `sections must be ${SIGN_HEADINGS}`,
        ],
      ];
    case "ecg":
    case "handover":
    case "protocol":
      return [sourceRule];
  }
}

export function getPageRules(page: PageDefinition): Rule[] {
  const checklists = page.sections.filter(({ style }) => style === "checklist");
  const children = page.sections.flatMap((section) => [section, ...section.prompts]);

  return [
    [new Set(checklists.map(({ layout }) => layout)).size <= 1, "checklists must share one layout"],
    ...children.map(({ id }): Rule => [id.startsWith(`${page.id}.`), `"${id}" lacks the page id`]),
    ...page.sections.flatMap((section) => getSectionRules(section, page)),
    ...getKindRules(page),
  ];
}
