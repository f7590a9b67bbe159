import type { z } from "zod";

import type {
  categorySchema,
  contentSchema,
  diagramSchema,
  hueSchema,
  iconSchema,
  pageSchema,
  promptSchema,
  sectionSchema,
  stemiThresholdSchema,
} from "../schemas/contentSchema";

export type Hue = z.infer<typeof hueSchema>;
export type ContentIcon = z.infer<typeof iconSchema>;
export type Diagram = z.infer<typeof diagramSchema>;
export type Prompt = z.infer<typeof promptSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Category = z.infer<typeof categorySchema>;
export type StemiThreshold = z.infer<typeof stemiThresholdSchema>;
export type ContentBundle = z.infer<typeof contentSchema>;

/** A page as it is written in the JSON. */
export type PageDefinition = z.infer<typeof pageSchema>;

export type PageKind = PageDefinition["kind"];

/** A page with the defaults of its category applied. */
export interface Page extends PageDefinition {
  icon: ContentIcon;
  hue: Hue;
  categoryTitle: string;
}
