import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  advanceTimers,
  getHeadings,
  launchApp,
  navigateTo,
  pressButton,
  queryButton,
} from "../../../test/support/app";
import {
  bookmarkCases,
  getBookmarkTitles,
  runAccessibilityAction,
  swipeRowLeft,
} from "../../../test/support/savedItems";

let driver;
const selectBookmarks = () => driver.select("SELECT * FROM bookmarks ORDER BY position");

beforeEach(async () => {
  driver = await launchApp();
  await bookmarkCases("Chest pain", "Fall", "Burns");
  await navigateTo("More", "Saved");
});

it("opens a bookmarked page", async () => {
  await pressButton("Fall");
  expect(getHeadings()[0]).toBe("Fall");
});

it("removes a bookmark from its page", async () => {
  await pressButton("Fall", "Remove bookmark", "Back");
  expect(getBookmarkTitles()).toEqual(["Chest pain", "Burns"]);
});

it("deletes a swiped bookmark from the database at once", async () => {
  await swipeRowLeft("Fall");
  expect(selectBookmarks().map((row) => row.item_id)).toEqual(["chest-pain", "burns"]);
});

it("ignores a short swipe", async () => {
  await swipeRowLeft("Fall", 40);
  expect(getBookmarkTitles()).toContain("Fall");
});

it("restores the same id, date and position on Undo", async () => {
  const originalRows = selectBookmarks();
  await swipeRowLeft("Fall");
  await advanceTimers(1000);
  await pressButton("Undo");
  expect(selectBookmarks()).toEqual(originalRows);
});

it("withdraws Undo after 5 seconds", async () => {
  await swipeRowLeft("Fall");
  await advanceTimers(5000);
  expect(queryButton("Undo")).toBeNull();
});

it("restores only the second of two deletions", async () => {
  await swipeRowLeft("Fall");
  await swipeRowLeft("Burns");
  await pressButton("Undo");
  expect(getBookmarkTitles()).toEqual(["Chest pain", "Burns"]);
});

it("offers Undo only once", async () => {
  await swipeRowLeft("Fall");
  await pressButton("Undo");
  expect(queryButton("Undo")).toBeNull();
});

it("withdraws Undo when the page is bookmarked again", async () => {
  await swipeRowLeft("Fall");
  await bookmarkCases("Fall");
  expect(queryButton("Undo")).toBeNull();
});

it("withdraws Undo on Delete all my data", async () => {
  await swipeRowLeft("Fall");
  await navigateTo("More", "Settings", "Delete all my data", "Delete everything");
  expect(queryButton("Undo")).toBeNull();
});

describe("with a screen reader", () => {
  it.each([
    ["moveUp", ["Fall", "Chest pain", "Burns"]],
    ["moveDown", ["Chest pain", "Burns", "Fall"]],
    ["delete", ["Chest pain", "Burns"]],
  ])("runs the %s action", async (actionName, expectedTitles) => {
    await runAccessibilityAction("Fall", actionName);
    expect(getBookmarkTitles()).toEqual(expectedTitles);
  });

  it("offers Undo for longer", async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    await runAccessibilityAction("Fall", "delete");
    await advanceTimers(15_000);
    expect(screen.getByText("Undo")).toBeVisible();
  });
});
