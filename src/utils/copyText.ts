import type { Section } from "../types/content";
import { getUntickedPrompts } from "./checklistProgress";

/** Formats the unticked prompts in screen order, so that they cannot be read as findings. */
export function formatUntickedText(
  pageTitle: string,
  sections: readonly Section[],
  tickedIds: readonly string[],
): string {
  const blocks = sections.flatMap((section) => {
    const lines = getUntickedPrompts([section], tickedIds).map((prompt) => `[ ] ${prompt.text}`);
    return lines.length > 0 ? [[section.heading, ...lines].join("\n")] : [];
  });
  return [`${pageTitle} - still to check or record (not findings)`, ...blocks].join("\n\n");
}

export function formatTemplateText(section: Section): string {
  return section.prompts.map((prompt) => prompt.text).join("\n");
}
