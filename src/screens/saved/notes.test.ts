import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTimers,
  getButton,
  getButtonNames,
  getHeadings,
  launchApp,
  MINUTE_MS,
  navigateTo,
  pressButton,
  queryButton,
  restartApp,
  setAppState,
  shiftClock,
  typeText,
} from "../../../test/support/app";
import {
  createNote,
  openNotes,
  runAccessibilityAction,
  swipeRowLeft,
} from "../../../test/support/savedItems";

const DRAFT_OFFER = "Continue your unsaved note";

let driver;
const selectNotes = () => driver.select("SELECT * FROM notes");
const getBodyField = () => screen.getByLabelText("Note");

beforeEach(async () => {
  driver = await launchApp();
  await openNotes();
});

it("shows the empty state", () => {
  expect(screen.getByText(/^No notes yet/)).toBeVisible();
});

describe("a new note", () => {
  beforeEach(() => pressButton("New note"));

  it("warns against patient details", () => {
    expect(screen.getByText("Do not enter patient-identifying details.")).toBeVisible();
  });

  it("cannot be saved with only white space", async () => {
    await typeText("Note", " \n\t\u00a0");
    expect(getButton("Save")).toBeDisabled();
  });

  it("is saved with 80 and 5,000 emoji", async () => {
    await typeText("Title", "🚑".repeat(80));
    await typeText("Note", "🚑".repeat(5000));
    await pressButton("Save");
    expect(driver.select("SELECT length(title) AS title, length(body) AS body FROM notes")).toEqual(
      [{ title: 80, body: 5000 }],
    );
  });

  it.each([
    ["Title", 81, "Too long by 1. The limit is 80 characters."],
    ["Note", 5001, "Too long by 1. The limit is 5000 characters."],
    ["Note", 1_000_000, "Too long by 995000. The limit is 5000 characters."],
  ])("refuses a %s of %d characters without cutting it", async (label, length, expectedError) => {
    await typeText("Note", "Body");
    await typeText(label, "x".repeat(length));
    expect(screen.getByText(expectedError)).toBeVisible();
    expect(getButton("Save")).toBeDisabled();
    expect(screen.getByLabelText(label).props.value).toHaveLength(length);
  });

  it("is saved once on a double tap", async () => {
    await typeText("Note", "Body");
    const saveButton = getButton("Save");
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();
    expect(selectNotes()).toHaveLength(1);
    expect(getHeadings()[0]).toBe("Saved");
  });

  it("closes without a question while empty", async () => {
    await pressButton("Back");
    expect(getHeadings()[0]).toBe("Saved");
  });

  it("keeps its text when discarding is cancelled", async () => {
    await typeText("Note", "Body");
    await pressButton("Back", "Cancel");
    expect(getBodyField()).toHaveDisplayValue("Body");
  });

  it("closes unsaved when discarding is confirmed", async () => {
    await typeText("Note", "Body");
    await pressButton("Back", "Discard changes");
    expect(selectNotes()).toEqual([]);
    expect(getHeadings()[0]).toBe("Saved");
  });
});

it("returns text exactly as typed after a restart", async () => {
  const body = `  '); DROP TABLE notes; -- “quoted” 100% _\\ 🚑👩🏽‍⚕️ café 救急車 إسعاف\n\nline two\n`;
  await createNote(body, "Sample");
  await restartApp(driver);
  await openNotes();
  await pressButton("Sample");
  expect(getBodyField().props.value).toBe(body);
});

it("drops NUL characters, which iOS would cut the text at", async () => {
  await createNote("before\0after");
  expect(selectNotes()[0].body).toBe("beforeafter");
});

describe("saved notes", () => {
  beforeEach(async () => {
    await createNote("Older");
    shiftClock(MINUTE_MS);
    await createNote("Newer");
    shiftClock(MINUTE_MS);
  });

  const getNoteTitles = () =>
    getButtonNames()
      .filter((name) => name.includes("2027"))
      .map((name) => name.split(",")[0]);

  it("lists the last edited first", async () => {
    await pressButton("Older");
    await typeText("Note", "Edited");
    await pressButton("Save");
    expect(getNoteTitles()).toEqual(["Edited", "Newer"]);
  });

  it("keeps the order when a note is saved unchanged", async () => {
    await pressButton("Older", "Save");
    expect(getNoteTitles()).toEqual(["Newer", "Older"]);
  });

  it("restores the same id, dates and position on Undo", async () => {
    const originalRows = selectNotes();
    await swipeRowLeft("Older");
    await pressButton("Undo");
    expect(selectNotes()).toEqual(expect.arrayContaining(originalRows));
    expect(getNoteTitles()).toEqual(["Newer", "Older"]);
  });

  it("deletes from the editor", async () => {
    await pressButton("Older", "Delete note");
    expect(getNoteTitles()).toEqual(["Newer"]);
  });

  it("brings back unsaved edits when a deletion is undone", async () => {
    await pressButton("Older");
    await typeText("Note", "Edited");
    await pressButton("Delete note", "Undo", "Older");
    expect(getBodyField()).toHaveDisplayValue("Edited");
  });

  it("deletes by the screen reader's action", async () => {
    await runAccessibilityAction("Older", "delete");
    expect(getNoteTitles()).toEqual(["Newer"]);
  });
});

describe("a linked note", () => {
  beforeEach(async () => {
    await navigateTo("Cases", "Fall", "Add note");
    await typeText("Note", "Time on the floor");
    await pressButton("Save");
  });

  it("is listed on its page", () => {
    expect(getButton("Time on the floor")).toBeVisible();
  });

  it("is not listed on another page", async () => {
    await navigateTo("Cases", "Burns");
    expect(queryButton("Time on the floor")).toBeNull();
  });

  it("opens its page from Saved", async () => {
    await navigateTo("More", "Saved", "Time on the floor", "Fall");
    expect(getHeadings()[0]).toBe("Fall");
  });
});

it("lists a page's older notes on request", async () => {
  driver.execute(
    `INSERT INTO notes SELECT key, 'fall', key, key, 'Note ' || key, '', 'Body' FROM json_each('${JSON.stringify(Array(11).fill(0))}')`,
  );
  await restartApp(driver);
  await pressButton("Fall", "Show older notes");
  expect(getButton("Note 0")).toBeVisible();
});

describe("after the system ends the app during editing", () => {
  beforeEach(async () => {
    await navigateTo("Cases", "Fall", "Add note");
    await typeText("Note", "Half written");
    await setAppState("background");
    await restartApp(driver);
  });

  it("offers the text again", async () => {
    await pressButton(DRAFT_OFFER);
    expect(getBodyField()).toHaveDisplayValue("Half written");
  });

  it("replaces the draft with a linked note on Save", async () => {
    await pressButton(DRAFT_OFFER, "Save");
    expect(driver.dumpTables()).toMatchObject({
      notes: [{ item_id: "fall", body: "Half written" }],
      note_drafts: [],
    });
  });

  it("deletes the draft when it is discarded", async () => {
    await pressButton(DRAFT_OFFER, "Back", "Discard changes");
    expect(driver.select("SELECT * FROM note_drafts")).toEqual([]);
  });

  it("keeps the draft when another note is interrupted", async () => {
    await navigateTo("Cases", "Burns", "Add note");
    await typeText("Note", "Second");
    await setAppState("background");
    expect(driver.select("SELECT * FROM note_drafts")).toHaveLength(2);
  });
});
