import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import {
  getButton,
  getControl,
  getTickedNames,
  launchApp,
  MINUTE_MS,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
  selectSegment,
  setAppState,
  suspendApp,
  tickRows,
  typeText,
} from "./support/app";
import {
  bookmarkCases,
  createNote,
  dropBookmark,
  openNotes,
  swipeRowLeft,
} from "./support/savedItems";
import { createTestDriver } from "./support/testDriver";

const ERROR_TEXT = /aren’t saved yet|^Couldn’t|^Nothing was deleted/;
const SWEATING = "Sweating or pallor";

let driver;

/**
 * Fails the first statement of `runAction`, then each later statement on a retry. Every failure must
 * leave the old state and show an error, and the first attempt without a failure must be stored.
 */
async function expectAtomicAction(runAction, retryLabel = "Try again") {
  const oldTables = driver.dumpTables();
  driver.failStatement(0);
  await runAction();

  let failureCount = 0;
  while (screen.queryByText(ERROR_TEXT)) {
    expect(driver.dumpTables()).toEqual(oldTables);
    failureCount += 1;
    driver.failStatement(failureCount);
    await pressButton(retryLabel);
  }

  // BEGIN, at least one write, and COMMIT.
  expect(failureCount).toBeGreaterThanOrEqual(3);
  expect(driver.dumpTables()).not.toEqual(oldTables);
}

it("accepts the notice atomically", async () => {
  driver = await createTestDriver();
  await renderApp(driver);
  await expectAtomicAction(() => pressButton("I understand"));
});

describe("with user data", () => {
  beforeEach(async () => {
    driver = await launchApp();
    await openNotes();
    await createNote("Existing");
    await bookmarkCases("Fall", "Chest pain");
    await tickRows(SWEATING);
  });

  it("ticks atomically", () => expectAtomicAction(() => tickRows("Shortness of breath")));

  it("resets atomically", () => expectAtomicAction(() => pressButton("Reset", "Reset ticks")));

  it("keeps ticks atomically", async () => {
    await suspendApp(20 * MINUTE_MS);
    await expectAtomicAction(() => pressButton("Keep ticks"));
  });

  it("finishes a handover atomically", async () => {
    await navigateTo("More", "Handover");
    await tickRows("Identify");
    await expectAtomicAction(() => pressButton("Finish"));
  });

  it("starts a new job atomically", async () => {
    await navigateTo("More", "Handover");
    await tickRows("Identify");
    await expectAtomicAction(() => navigateTo("Cases", "New job", "Clear ticks"));
  });

  it("adds a bookmark atomically", () => expectAtomicAction(() => bookmarkCases("Burns")));

  it("removes a bookmark atomically", () =>
    expectAtomicAction(() => pressButton("Remove bookmark")));

  it("restores a bookmark atomically", async () => {
    await pressButton("Remove bookmark");
    await expectAtomicAction(() => pressButton("Undo"));
  });

  it("reorders bookmarks atomically", async () => {
    await navigateTo("More", "Saved");
    await expectAtomicAction(() => dropBookmark(1, 0));
  });

  it("saves a note atomically", async () => {
    await pressButton("Add note");
    await typeText("Note", "New");
    await expectAtomicAction(() => pressButton("Save"), "Save");
  });

  it("stores a draft atomically", async () => {
    await pressButton("Add note");
    await typeText("Note", "New");
    await expectAtomicAction(() => setAppState("background"));
  });

  it("deletes a swiped note atomically", async () => {
    await openNotes();
    await expectAtomicAction(() => swipeRowLeft("Existing"));
  });

  it("deletes a note from its editor atomically", async () => {
    await openNotes();
    await pressButton("Existing");
    await expectAtomicAction(() => pressButton("Delete note"), "Delete note");
  });

  it("restores a note atomically", async () => {
    await openNotes();
    await swipeRowLeft("Existing");
    await expectAtomicAction(() => pressButton("Undo"));
  });

  it("changes a setting atomically", async () => {
    await navigateTo("More", "Settings");
    await expectAtomicAction(() => selectSegment("Light"));
  });

  it("deletes all data atomically", async () => {
    await navigateTo("More", "Settings", "Delete all my data");
    await expectAtomicAction(() => pressButton("Delete everything"), "Delete everything");
  });

  it("opens a note on a retry after a failed read", async () => {
    await openNotes();
    driver.failStatement(0);
    await pressButton("Existing", "Try again");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Existing");
  });
});

describe("after a failed tick", () => {
  beforeEach(async () => {
    driver = await launchApp();
    await pressButton("Chest pain");
    driver.failStatement(1);
    await tickRows(SWEATING);
  });

  it("keeps the tick on screen", () => {
    expect(getTickedNames()).toEqual([SWEATING]);
  });

  it("announces the error", () => {
    const announce =
      Platform.OS === "ios"
        ? AccessibilityInfo.announceForAccessibilityWithOptions
        : AccessibilityInfo.announceForAccessibility;
    expect(announce.mock.lastCall[0]).toBe("Your ticks aren’t saved yet.");
  });

  it("keeps the error on other screens", async () => {
    await navigateTo("Signs");
    expect(getButton("Try again")).toBeVisible();
  });

  it("stores the tick with the next write", async () => {
    await pressButton("Add bookmark");
    expect(driver.select("SELECT * FROM ticks")).toHaveLength(1);
  });

  it("does not store the tick after Delete all my data", async () => {
    await navigateTo("More", "Settings", "Delete all my data", "Delete everything");
    await pressControl(getControl("switch", "Keep screen awake"));
    expect(driver.select("SELECT * FROM ticks")).toEqual([]);
  });
});

describe("on a full database", () => {
  const body = "🚑".repeat(5000);

  beforeEach(async () => {
    driver = await launchApp();
    // SQLite raises a limit below the current size to that size.
    driver.execute("VACUUM; PRAGMA max_page_count = 1");
    await openNotes();
    await createNote(body);
  });

  it("keeps the text under an error", () => {
    expect(screen.getByText("Couldn’t save. Your text is still here.")).toBeVisible();
    expect(screen.getByLabelText("Note").props.value).toBe(body);
  });

  it("saves once there is space", async () => {
    driver.execute("PRAGMA max_page_count = 100000");
    await pressButton("Save");
    expect(driver.select("SELECT body FROM notes")).toEqual([{ body }]);
  });
});
