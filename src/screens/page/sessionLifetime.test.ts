import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { ScrollView } from "react-native";

import {
  advanceTimers,
  getTickedNames,
  HOUR_MS,
  launchApp,
  MINUTE_MS,
  navigateTo,
  pressButton,
  restartApp,
  shiftClock,
  suspendApp,
  tickRows,
} from "../../../test/support/app";
import { PALETTES } from "../../theme/palettes";

const SWEATING = "Sweating or pallor";
const MEDICINES = "Medicines taken before arrival";
const queryPrompt = () => screen.queryByText("Ticks from 02:14. Same patient?");

let driver;

beforeEach(async () => {
  driver = await launchApp();
  await pressButton("Chest pain");
  await tickRows(SWEATING);
});

async function relaunchAfter(offsetMs) {
  shiftClock(offsetMs);
  await restartApp(driver);
  await pressButton("Chest pain");
}

describe("expiry", () => {
  it("keeps a session at launch 1 ms before 12 hours", async () => {
    await relaunchAfter(12 * HOUR_MS - 1);
    expect(getTickedNames()).toEqual([SWEATING]);
  });

  it.each([12 * HOUR_MS, -12 * HOUR_MS])("deletes a session at launch after %d ms", async (ms) => {
    shiftClock(ms);
    await restartApp(driver);
    expect(driver.select("SELECT * FROM checklist_sessions")).toEqual([]);
  });

  it("clears a session on return to the foreground", async () => {
    await suspendApp(12 * HOUR_MS);
    expect(getTickedNames()).toEqual([]);
  });

  it("clears a session on page focus", async () => {
    await pressButton("Cardiovascular");
    shiftClock(12 * HOUR_MS);
    await pressButton("Back");
    expect(getTickedNames()).toEqual([]);
  });

  it("does not revive old ticks with a new one", async () => {
    shiftClock(12 * HOUR_MS);
    await tickRows(MEDICINES);
    expect(getTickedNames()).toEqual([MEDICINES]);
  });

  it("leaves a row unticked when an expired tick is pressed", async () => {
    shiftClock(12 * HOUR_MS);
    await tickRows(SWEATING);
    expect(getTickedNames()).toEqual([]);
  });

  it("copies the rows whose ticks have expired", async () => {
    shiftClock(12 * HOUR_MS);
    await pressButton("Copy unticked");
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(SWEATING));
  });

  it("does not touch a session that is only viewed", async () => {
    const sessionRows = driver.select("SELECT * FROM checklist_sessions");
    shiftClock(HOUR_MS);
    await navigateTo("Cases", "Chest pain");
    expect(driver.select("SELECT * FROM checklist_sessions")).toEqual(sessionRows);
  });

  it("removes cleared sessions at launch", async () => {
    await pressButton("Reset", "Reset ticks");
    await restartApp(driver);
    expect(driver.select("SELECT * FROM checklist_sessions")).toEqual([]);
  });
});

describe("Same patient?", () => {
  it("does not appear 1 ms before 20 minutes", async () => {
    await suspendApp(20 * MINUTE_MS - 1);
    expect(queryPrompt()).toBeNull();
  });

  it("appears above the ticks on return to the foreground at 20 minutes", async () => {
    await suspendApp(20 * MINUTE_MS);
    expect(queryPrompt()).toBeVisible();
    expect(getTickedNames()).toEqual([SWEATING]);
  });

  it("appears on reopening the page", async () => {
    await pressButton("Back");
    shiftClock(20 * MINUTE_MS);
    await pressButton("Chest pain");
    expect(queryPrompt()).toBeVisible();
  });

  it("does not appear while the page is in use", async () => {
    await advanceTimers(30 * MINUTE_MS);
    await tickRows(MEDICINES);
    expect(queryPrompt()).toBeNull();
  });

  it("leaves a page that stays open with a warning-coloured status", async () => {
    await advanceTimers(20 * MINUTE_MS);
    expect(screen.getByText("Started 02:14 · 20 min ago")).toHaveStyle({
      color: PALETTES.dark.warning,
    });
  });

  it("stays under the finger for the second tap of a double tap on Keep ticks", async () => {
    await suspendApp(20 * MINUTE_MS);
    await pressButton("Keep ticks");
    await advanceTimers(150);
    expect(queryPrompt()).toBeVisible();
  });

  it("stays through a further tick and a restart", async () => {
    await suspendApp(20 * MINUTE_MS);
    await tickRows(MEDICINES);
    await relaunchAfter(MINUTE_MS);
    expect(queryPrompt()).toBeVisible();
  });

  it("stays answered after Keep ticks", async () => {
    await suspendApp(20 * MINUTE_MS);
    await pressButton("Keep ticks");
    await relaunchAfter(MINUTE_MS);
    expect(queryPrompt()).toBeNull();
  });

  it("keeps the ticks on Keep ticks", async () => {
    await suspendApp(20 * MINUTE_MS);
    await pressButton("Keep ticks");
    expect(getTickedNames()).toEqual([SWEATING]);
  });

  it("scrolls into view only when it first appears", async () => {
    await suspendApp(20 * MINUTE_MS);
    await pressButton("Cardiovascular", "Back");
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
  });

  it("does not let Keep ticks revive an expired session", async () => {
    await suspendApp(11 * HOUR_MS);
    shiftClock(HOUR_MS);
    await pressButton("Keep ticks");
    expect(getTickedNames()).toEqual([]);
  });

  it("clears the ticks after Start again is confirmed", async () => {
    await suspendApp(20 * MINUTE_MS);
    await pressButton("Start again", "Reset ticks");
    expect(getTickedNames()).toEqual([]);
  });

  it("stays when Start again is cancelled", async () => {
    await suspendApp(20 * MINUTE_MS);
    await pressButton("Start again", "Cancel");
    expect(queryPrompt()).toBeVisible();
  });
});
