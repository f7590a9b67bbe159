import { BUNDLED_CONTENT } from "../../src/content";
import releases from "../../src/content/releases.json";
import { findContentErrors } from "./contentRules";
import { findReleaseErrors } from "./releaseRules";

let content;
let chestPain;

beforeEach(() => {
  content = JSON.parse(JSON.stringify(BUNDLED_CONTENT));
  chestPain = content.pages.find(({ id }) => id === "chest-pain");
});

it("accepts the bundled content", () => {
  expect(findContentErrors(content)).toEqual([]);
});

it.each([
  ["case", "expected 28 case pages, found 27"],
  ["exam", "expected 8 exam pages, found 7"],
  ["sign", "expected 22 sign pages, found 21"],
])("rejects a missing %s page", (kind, expectedError) => {
  const removedPage = content.pages.find((page) => page.kind === kind);
  content.pages = content.pages.filter((page) => page !== removedPage);
  expect(findContentErrors(content)).toContain(expectedError);
});

it("rejects a missing threshold row", () => {
  content.stemiThresholds.pop();
  expect(findContentErrors(content)).toEqual([
    "expected 1 threshold row for female 40plus, found 0",
  ]);
});

it("rejects an unknown field, and names its page", () => {
  chestPain.sections[0].color = "red";
  expect(findContentErrors(content)).toEqual([expect.stringMatching(/^chest-pain\..*"color"/)]);
});

it("rejects a repeated id", () => {
  const [first, second] = chestPain.sections[0].prompts;
  second.id = first.id;
  expect(findContentErrors(content)).toEqual([`id "${first.id}" is used twice`]);
});

it("rejects an unknown related page", () => {
  chestPain.related[0] = "missing";
  expect(findContentErrors(content)).toEqual(['chest-pain: unknown related page "missing"']);
});

it("rejects a case row that reads as a finding", () => {
  chestPain.sections[1].prompts[0].text = "Denies shortness of breath";
  expect(findContentErrors(content)).toEqual([expect.stringContaining("reads as a finding")]);
});

it("rejects changed content under the same version", () => {
  chestPain.title = "Chest discomfort";
  expect(findReleaseErrors(content, releases)).toEqual([
    expect.stringContaining("npm run content:release"),
  ]);
});
