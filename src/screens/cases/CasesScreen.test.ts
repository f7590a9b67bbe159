import { screen } from "@testing-library/react-native";

import {
  getButton,
  getButtonNames,
  getHeadings,
  HOUR_MS,
  launchApp,
  MINUTE_MS,
  navigateTo,
  pressButton,
  pressControl,
  queryButton,
  shiftClock,
  suspendApp,
  tickRows,
  typeText,
} from "../../../test/support/app";

let driver;

beforeEach(async () => {
  driver = await launchApp();
});

it("has no New job button without ticks", () => {
  expect(queryButton("New job")).toBeNull();
});

it("opens one page on a double tap", async () => {
  const row = getButton("Fall");
  await pressControl(row);
  await pressControl(row);
  await pressButton("Back");
  expect(getHeadings()[0]).toBe("Cases");
});

describe("with ticks on two pages", () => {
  beforeEach(async () => {
    await pressButton("Chest pain");
    await tickRows("Sweating or pallor");
    shiftClock(30 * MINUTE_MS);
    await navigateTo("More", "Handover");
    await tickRows("Identify", "Situation");
    await navigateTo("Cases");
  });

  it("lists them under In progress, newest first", () => {
    expect(getButtonNames().filter((name) => name.includes("started"))).toEqual([
      "Handover, 2 of 5 ticked · started 02:44",
      expect.stringMatching(/^Chest pain, 1 of \d+ ticked · started 02:14$/),
    ]);
  });

  it("names them in the New job confirmation", async () => {
    await pressButton("New job");
    expect(screen.getByText(/the ticks on Handover and Chest pain\./)).toBeVisible();
  });

  it("clears every tick for a new job", async () => {
    await pressButton("New job", "Clear ticks");
    expect(driver.select("SELECT * FROM ticks")).toEqual([]);
    expect(getHeadings()).not.toContain("In progress");
  });

  it("clears the search for a new job", async () => {
    await typeText("Search complaints", "fall");
    await pressButton("New job", "Clear ticks");
    expect(screen.getByLabelText("Search complaints")).toHaveDisplayValue("");
  });

  it("drops them from the list once they expire", async () => {
    await suspendApp(13 * HOUR_MS);
    expect(getHeadings()).not.toContain("In progress");
  });
});

describe("search", () => {
  it("shows the synonym that matched", async () => {
    await typeText("Search complaints", "sob");
    expect(getButtonNames()).toContain("Shortness of breath, Matches “SOB”");
  });

  it("opens a result", async () => {
    await typeText("Search complaints", "MI");
    await pressButton("Chest pain");
    expect(getHeadings()[0]).toBe("Chest pain");
  });

  it("shows the message for no match", async () => {
    await typeText("Search complaints", "zzqx");
    expect(screen.getByText("No matches. Try another term.")).toBeVisible();
  });

  it("shows the categories again once cleared", async () => {
    await typeText("Search complaints", "zzqx");
    await pressButton("Clear search");
    expect(getHeadings()).toContain("Trauma");
  });

  it("has autocorrect off", () => {
    expect(screen.getByLabelText("Search complaints")).toHaveProp("autoCorrect", false);
  });
});
