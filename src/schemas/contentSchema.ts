// Shape of the bundled content. zod runs only in the content check; the app imports the types alone.
import { z } from "zod";

const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "expected a lowercase slug");
const childIdSchema = z
  .string()
  .regex(/^[a-z0-9-]+\.[a-z0-9]+(-[a-z0-9]+)*$/, "expected <page id>.<slug>");
const textSchema = z.string().regex(/^\S(.*\S)?$/, "expected one line without outer spaces");

export const hueSchema = z.enum(["rose", "violet", "amber", "green", "teal", "blue"]);

export const iconSchema = z.enum([
  "accessibility",
  "add-circle",
  "bandage",
  "body",
  "bulb",
  "calculator",
  "car",
  "chatbubble-ellipses",
  "chatbubbles",
  "cloud",
  "document-text",
  "flash",
  "flask",
  "grid",
  "hand-left",
  "heart",
  "layers",
  "nutrition",
  "person",
  "pulse",
  "trending-up",
  "walk",
  "warning",
]);

export const diagramSchema = z.strictObject({
  image: z.enum([
    "normal",
    "de-winter",
    "wellens-a",
    "wellens-b",
    "hyperacute-t",
    "posterior",
    "concordant-elevation",
    "concordant-depression",
    "discordant-elevation",
    "hyperkalaemia",
    "hypokalaemia",
    "hypercalcaemia",
    "hypocalcaemia",
  ]),
  /** Text alternative, read by screen readers. */
  description: textSchema,
});

export const promptSchema = z.strictObject({
  id: childIdSchema,
  text: textSchema,
  /** Steps only: the mnemonic letter or the step number. */
  marker: z.string().min(1).max(2).optional(),
  /** Steps and criteria: lines under the text. */
  details: z.array(textSchema).min(1).optional(),
  points: z.int().optional(),
  /** Criteria only. */
  diagram: diagramSchema.optional(),
  /** Tables only: one value per entry of the section's `columns`. */
  cells: z.array(textSchema).min(1).optional(),
  /** Tables only: the colour of the row's territory. */
  hue: hueSchema.optional(),
});

export const sectionSchema = z.strictObject({
  id: childIdSchema,
  heading: textSchema,
  style: z.enum(["checklist", "text", "table", "template"]),
  /** A presentation of `style` other than its default. */
  layout: z.enum(["steps", "criteria", "lead-grid", "threshold-helper"]).optional(),
  /** Label of the pinned button that jumps to this checklist. */
  shortHeading: textSchema.max(10).optional(),
  /** Id of the only pathway that shows this section. */
  pathway: slugSchema.optional(),
  /** Caption above the prompts of a checklist, and below those of any other style. */
  note: textSchema.optional(),
  /** Text only: a safety caveat, shown as a warning inside the card. */
  caution: textSchema.optional(),
  /** Text only. */
  diagram: diagramSchema.optional(),
  /** Text only: `icon` and `hue` draw a badge beside the heading. */
  icon: iconSchema.optional(),
  hue: hueSchema.optional(),
  /** Tables only: labels of the cells that follow each prompt's text. */
  columns: z.array(textSchema).min(1).optional(),
  prompts: z.array(promptSchema),
});

export const pageSchema = z.strictObject({
  id: slugSchema,
  kind: z.enum(["case", "exam", "ecg", "sign", "handover", "protocol"]),
  title: textSchema,
  /** Id of a category. For a sign, the category is its body region. */
  category: slugSchema,
  /** Second line of the page's row in a list. */
  summary: textSchema.optional(),
  /** `icon` and `hue` default to those of the category. */
  icon: iconSchema.optional(),
  hue: hueSchema.optional(),
  synonyms: z.array(textSchema),
  /** Signs only: the "By implication" headings that list this sign. */
  implications: z.array(textSchema).min(1).optional(),
  /** Alternative sets of sections, of which the page shows one at a time. */
  pathways: z
    .array(z.strictObject({ id: slugSchema, label: textSchema }))
    .min(2)
    .optional(),
  /** What a tick means on this page, where it differs from the default. */
  tickHint: textSchema.optional(),
  /** Ids of other pages. */
  related: z.array(slugSchema).optional(),
  /** The published source, in one line. */
  source: textSchema.optional(),
  sections: z.array(sectionSchema).min(1),
});

export const categorySchema = z.strictObject({
  id: slugSchema,
  title: textSchema,
  icon: iconSchema,
  hue: hueSchema,
});

export const stemiThresholdSchema = z.strictObject({
  sex: z.enum(["male", "female"]),
  ageBand: z.enum(["under40", "40plus"]),
  leads: z.literal("V2-V3"),
  mm: z.number().positive(),
});

export const contentSchema = z.strictObject({
  version: textSchema,
  date: z.iso.date(),
  categories: z.array(categorySchema),
  pages: z.array(pageSchema),
  stemiThresholds: z.array(stemiThresholdSchema),
});
