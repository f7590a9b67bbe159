// The product's twelve acceptance checks, by number.
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { BUNDLED_CONTENT } from "../src/content";
import { PALETTES } from "../src/theme/palettes";
import {
  advanceTimers,
  getButton,
  getButtonNames,
  getHeadings,
  getPage,
  getTickedNames,
  getThresholdValue,
  getVisibleTexts,
  HOUR_MS,
  launchApp,
  MINUTE_MS,
  navigateTo,
  pressButton,
  queryButton,
  queryControls,
  renderApp,
  restartApp,
  selectSegment,
  shiftClock,
  tickAllRows,
  tickRows,
  typeText,
} from "./support/app";
import {
  bookmarkCases,
  createNote,
  dropBookmark,
  getBookmarkTitles,
  openNotes,
  swipeRowLeft,
} from "./support/savedItems";
import { createTestDriver } from "./support/testDriver";

it("check 1: a fresh install shows the disclaimer, then 28 complaints in six categories", async () => {
  await renderApp(await createTestDriver());
  expect(screen.getByText("Not a clinical guideline")).toBeVisible();

  await pressButton("I understand");
  expect(getButtonNames()).toHaveLength(28);
  expect(getHeadings()).toEqual([
    "Cases",
    "Cardiac and respiratory",
    "Neurological",
    "Trauma",
    "Abdominal and GI",
    "Mental health and toxicology",
    "General",
  ]);
});

it("check 2: Exam lists 8 systems, and Copy puts the template on the clipboard", async () => {
  await launchApp();
  await navigateTo("Exam");
  expect(getButtonNames()).toHaveLength(8);

  await pressButton("Respiratory", "Copy normal findings");
  const templateLines = getPage("exam-respiratory").sections[0].prompts.map(({ text }) => text);
  expect(setStringAsync).toHaveBeenCalledWith(templateLines.join("\n"));
});

it("check 3: two ticks are still shown after a restart within an hour", async () => {
  const driver = await launchApp();
  await pressButton("Chest pain");
  await tickRows("Shortness of breath", "Sweating or pallor");

  shiftClock(59 * MINUTE_MS);
  await restartApp(driver);
  await pressButton("Chest pain");
  expect(getTickedNames()).toEqual(["Shortness of breath", "Sweating or pallor"]);
});

it("check 4: a session last touched 13 hours ago is cleared at launch", async () => {
  const driver = await launchApp();
  await pressButton("Chest pain");
  await tickRows("Sweating or pallor");

  shiftClock(13 * HOUR_MS);
  await restartApp(driver);
  expect(driver.select("SELECT * FROM ticks")).toEqual([]);
  await pressButton("Chest pain");
  expect(getTickedNames()).toEqual([]);
});

it("check 5: the STEMI helper shows the threshold for the selected sex and age", async () => {
  await launchApp();
  await navigateTo("ECG", "STEMI criteria");
  expect(getThresholdValue()).toHaveTextContent("Select sex and age");

  await selectSegment("Female");
  await selectSegment("Under 40");
  expect(getThresholdValue()).toHaveTextContent("≥ 1.5 mm");

  await selectSegment("Male");
  expect(getThresholdValue()).toHaveTextContent("≥ 2.5 mm");
});

it("check 6: all Sgarbossa criteria score 10, with no diagnosis", async () => {
  await launchApp();
  await navigateTo("ECG", "Sgarbossa");
  await tickAllRows();

  expect(screen.getByLabelText("criteria score 10")).toBeVisible();
  expect(getVisibleTexts().join(" ")).not.toMatch(/infarct|\bMI\b|occlusion|diagnos|positive/i);
});

it("check 7: the 22 signs regroup by implication, and nonsense matches nothing", async () => {
  await launchApp();
  await navigateTo("Signs");
  await selectSegment("By implication");
  const implications = new Set(BUNDLED_CONTENT.pages.flatMap((page) => page.implications ?? []));
  expect(getHeadings()).toEqual(["Signs", ...[...implications].sort()]);
  expect(new Set(getButtonNames()).size).toBe(22);

  await typeText("Search signs", "zzqx");
  expect(screen.getByText("No matches. Try another term.")).toBeVisible();
});

it("check 8: Under 16 loads the paediatric C-spine pathway", async () => {
  await launchApp();
  await navigateTo("More", "Field Protocols", "C-spine clearance");
  await selectSegment("Under 16");

  expect(queryControls("checkbox", "Torticollis")).toHaveLength(1);
  expect(getHeadings()).not.toContain("Canadian C-spine rule");
});

it("check 9: Saved starts empty, and a new bookmark order survives a restart", async () => {
  const driver = await launchApp();
  await navigateTo("More", "Saved");
  expect(screen.getByText("Nothing saved yet. Tap the bookmark icon on any page.")).toBeVisible();

  await bookmarkCases("Chest pain", "Fall", "Burns");
  await navigateTo("More", "Saved");
  await dropBookmark(2, 0);
  await restartApp(driver);
  await navigateTo("More", "Saved");
  expect(getBookmarkTitles()).toEqual(["Burns", "Chest pain", "Fall"]);
});

it("check 10: a note needs a body, appears in Saved, and returns on Undo", async () => {
  await launchApp();
  await openNotes();
  await pressButton("New note");
  expect(getButton("Save")).toBeDisabled();

  await typeText("Note", "Check both arms");
  await pressButton("Save");
  await swipeRowLeft("Check both arms");
  expect(queryButton("Check both arms")).toBeNull();

  await advanceTimers(4900);
  await pressButton("Undo");
  expect(getButton("Check both arms")).toBeVisible();
});

it("check 11: the theme starts dark, and Light applies at once", async () => {
  await launchApp();
  await navigateTo("More", "Settings");
  expect(screen.getByText("Appearance")).toHaveStyle({ color: PALETTES.dark.text });

  await selectSegment("Light");
  expect(screen.getByText("Appearance")).toHaveStyle({ color: PALETTES.light.text });
});

it("check 12: Delete all my data removes the user's records and keeps the content", async () => {
  const driver = await launchApp();
  await pressButton("Chest pain", "Add bookmark");
  await tickRows("Sweating or pallor");
  await openNotes();
  await createNote("Check both arms");

  await navigateTo("More", "Settings", "Delete all my data", "Delete everything", "Back");
  expect(getButton("Saved")).toHaveAccessibleName("Saved, 0 bookmarks · 0 notes");
  expect(driver.dumpTables()).toMatchObject({
    bookmarks: [],
    notes: [],
    checklist_sessions: [],
    ticks: [],
  });
  await navigateTo("Cases");
  expect(getButtonNames()).toHaveLength(28);
});
