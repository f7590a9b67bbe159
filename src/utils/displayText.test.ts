import { formatClockTime, formatList, formatTimeAgo } from "./displayText";

it("shows a time of day in the local zone", () => {
  expect(formatClockTime(Date.parse("2027-01-09T15:44:00Z"))).toBe("02:14");
});

it("counts real minutes across Adelaide's daylight-saving change", () => {
  const [start, now] = ["2027-10-03T01:50", "2027-10-03T03:05"].map(Date.parse);
  expect(formatTimeAgo(start, now)).toBe("15 min ago");
});

it.each([
  [["A"], "A"],
  [["A", "B"], "A and B"],
  [["A", "B", "C"], "A, B and C"],
])("lists %j as %s", (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});
