import * as fc from "fast-check";

import { createPreview, getLengthError } from "./noteRules";

it("limits a title to 80 code points of any script", () => {
  const codePointArbitrary = fc.string({ unit: "binary", minLength: 1, maxLength: 1 });
  fc.assert(
    fc.property(fc.array(codePointArbitrary, { minLength: 75, maxLength: 85 }), (codePoints) => {
      const isAccepted = getLengthError("title", codePoints.join("")) === undefined;
      expect(isAccepted).toBe(codePoints.length <= 80);
    }),
  );
});

it("previews a body on one line", () => {
  expect(createPreview("\n\n first\n\tsecond ")).toBe("first second");
});

it("shortens a preview without splitting a surrogate pair", () => {
  expect(createPreview(`a${"🚑".repeat(200)}`)).toBe(`a${"🚑".repeat(99)}…`);
});
