import { screen } from "@testing-library/react-native";

import { BUNDLED_CONTENT } from "../src/content";
import {
  getButton,
  getButtonNames,
  getTickedNames,
  launchApp,
  navigateTo,
  pressButton,
  restartApp,
  tickRows,
  typeText,
} from "./support/app";
import { bookmarkCases, getBookmarkTitles, openNotes } from "./support/savedItems";

const MISSING_PAGE_TEXT = /linked page no longer available/;

/** The next version, without the Handover page or the "Sweating or pallor" prompts. */
const UPDATED_CONTENT = {
  ...BUNDLED_CONTENT,
  version: "next",
  pages: BUNDLED_CONTENT.pages
    .filter(({ id }) => id !== "handover")
    .map((page) => ({
      ...page,
      related: page.related?.filter((id) => id !== "handover"),
      sections: page.sections.map((section) => ({
        ...section,
        prompts: section.prompts.filter(({ text }) => text !== "Sweating or pallor"),
      })),
    })),
};

let driver;

beforeEach(async () => {
  driver = await launchApp();
  await bookmarkCases("Chest pain");
  await tickRows("Shortness of breath", "Sweating or pallor");
  await navigateTo("More", "Handover", "Add bookmark");
  await tickRows("Identify");
  await pressButton("Add note");
  await typeText("Note", "Speak slowly");
  await pressButton("Save");
  await restartApp(driver, UPDATED_CONTENT);
});

it("shows the notice again", () => {
  expect(getButton("I understand")).toBeVisible();
});

describe("once the notice is accepted", () => {
  beforeEach(() => pressButton("I understand"));

  it("keeps the ticks whose prompt remains", async () => {
    await pressButton("Chest pain");
    expect(getTickedNames()).toEqual(["Shortness of breath"]);
  });

  it("drops the ticks of the removed page and prompt", () => {
    expect(getButtonNames().filter((name) => name.includes("started"))).toEqual([
      expect.stringMatching(/^Chest pain, 1 of/),
    ]);
  });

  it("keeps the text of a note whose page was removed", async () => {
    await openNotes();
    await pressButton("Speak slowly");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Speak slowly");
    expect(screen.getByText(MISSING_PAGE_TEXT)).toBeVisible();
  });

  it("keeps a bookmark whose page was removed", async () => {
    await navigateTo("More", "Saved");
    expect(getBookmarkTitles()).toEqual(["Chest pain", "Removed page"]);
    expect(screen.getByText(MISSING_PAGE_TEXT)).toBeVisible();
  });

  it("deletes that bookmark on request", async () => {
    await navigateTo("More", "Saved", "Delete bookmark");
    expect(getBookmarkTitles()).toEqual(["Chest pain"]);
  });
});
