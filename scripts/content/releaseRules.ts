import { createHash } from "node:crypto";

import type { ContentBundle } from "../../src/types/content";

export interface ContentRelease {
  version: string;
  date: string;
  sha256: string;
}

/** Hashes the parsed content, so that reformatting a file is not a change. */
export function hashContent({ categories, pages, stemiThresholds }: ContentBundle): string {
  return createHash("sha256")
    .update(JSON.stringify([categories, pages, stemiThresholds]))
    .digest("hex");
}

export function findReleaseErrors(
  content: ContentBundle,
  releases: readonly ContentRelease[],
): string[] {
  if (new Set(releases.map(({ version }) => version)).size !== releases.length) {
    return ["releases.json repeats a version"];
  }
  if (releases.at(-1)?.sha256 !== hashContent(content)) {
    return [`content differs from version ${content.version}; run "npm run content:release"`];
  }
  return [];
}
