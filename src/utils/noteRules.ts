import type { Note, NoteSummary, NoteText } from "../types/userData";

export const NOTE_MAX_LENGTH: Record<keyof NoteText, number> = { title: 80, body: 5000 };

const PREVIEW_LENGTH = 100;

/** Counts as SQLite's `length` does: an emoji is one code point but two UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** iOS truncates a bound string at its first NUL character. */
function removeNulCharacters(text: string): string {
  return text.replaceAll("\0", "");
}

export function sanitizeNoteText<Value extends NoteText>(value: Value): Value {
  return {
    ...value,
    title: removeNulCharacters(value.title),
    body: removeNulCharacters(value.body),
  };
}

export function isBlank(text: string): boolean {
  return removeNulCharacters(text).trim() === "";
}

/** Returns the message for `text` past the limit of `field`, or undefined within it. */
export function getLengthError(field: keyof NoteText, text: string): string | undefined {
  const maxLength = NOTE_MAX_LENGTH[field];
  const excessLength = countCodePoints(text) - maxLength;
  if (excessLength <= 0) return undefined;
  return `Too long by ${excessLength}. The limit is ${maxLength} characters.`;
}

/** Returns the start of `body` on one line. */
export function createPreview(body: string): string {
  const codePoints = Array.from(body.trim().replace(/\s+/g, " "));
  const preview = codePoints.slice(0, PREVIEW_LENGTH).join("");
  return codePoints.length > PREVIEW_LENGTH ? `${preview}…` : preview;
}

export function summarizeNote({ id, pageId, title, body, updatedAt }: Note): NoteSummary {
  return { id, pageId, title, preview: createPreview(body), updatedAt };
}
