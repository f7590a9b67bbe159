import * as fc from "fast-check";

import { BUNDLED_CONTENT } from "../content";
import { getChecklistPrompts } from "./checklistProgress";
import { formatUntickedText } from "./copyText";

const tickedCaseArbitrary = fc
  .constantFrom(...BUNDLED_CONTENT.pages.filter(({ kind }) => kind === "case"))
  .chain((page) => fc.tuple(fc.constant(page), fc.subarray(getChecklistPrompts(page.sections))));

it("lists exactly the unticked prompts, in screen order", () => {
  fc.assert(
    fc.property(tickedCaseArbitrary, ([page, tickedPrompts]) => {
      const tickedIds = tickedPrompts.map(({ id }) => id);
      const lines = formatUntickedText(page.title, page.sections, tickedIds).split("\n");
      const expectedLines = getChecklistPrompts(page.sections)
        .filter((prompt) => !tickedPrompts.includes(prompt))
        .map(({ text }) => `[ ] ${text}`);
      expect(lines.filter((line) => line.startsWith("[ ]"))).toEqual(expectedLines);
    }),
  );
});
