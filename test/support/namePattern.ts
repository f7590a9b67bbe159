/** Matches an accessible name that is `label`, alone or followed by detail. */
export function createNamePattern(label) {
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}($|,| \\()`);
}
