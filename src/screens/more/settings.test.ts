import { act, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { Appearance, Dimensions, useColorScheme } from "react-native";

import {
  getButton,
  getControl,
  getHeadings,
  getVisibleTexts,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  restartApp,
  selectSegment,
  setAppState,
  tickRows,
  typeText,
} from "../../../test/support/app";
import { createNote, openNotes } from "../../../test/support/savedItems";
import { BUNDLED_CONTENT } from "../../content";
import { PALETTES } from "../../theme/palettes";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

let driver;

beforeEach(async () => {
  driver = await launchApp();
  await navigateTo("More", "Settings");
});

describe("theme", () => {
  it.each(["light", "dark"])("follows a %s device in System mode", async (deviceScheme) => {
    useColorScheme.mockReturnValue(deviceScheme);
    await selectSegment("System");
    expect(screen.getByText("Appearance")).toHaveStyle({ color: PALETTES[deviceScheme].text });
  });

  it.each([
    ["Light", "light"],
    ["System", "unspecified"],
  ])("passes %s to the keyboard and system bars as %s", async (label, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    await selectSegment(label);
    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  it("survives a restart", async () => {
    await selectSegment("Light");
    await restartApp(driver);
    expect(screen.getByText("Trauma")).toHaveStyle({ color: PALETTES.light.text });
  });
});

describe("text size", () => {
  it("applies to other screens", async () => {
    await selectSegment("160%");
    await navigateTo("Cases");
    expect(screen.getByText("Chest pain")).toHaveStyle({ fontSize: 17 * 1.6, lineHeight: 38 });
  });

  it("is capped at double together with the system font scale", async () => {
    act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 3 } }));
    await selectSegment("160%");
    expect(screen.getByText("Appearance")).toHaveStyle({ fontSize: 34 });
  });
});

describe("Keep screen awake", () => {
  let lockCount = 0;

  beforeEach(() => {
    useKeepAwake.mockImplementation(function useCountedLock() {
      useEffect(() => {
        lockCount += 1;
        return () => (lockCount -= 1);
      }, []);
    });
  });

  it("is off by default", async () => {
    await navigateTo("Cases", "Fall");
    expect(lockCount).toBe(0);
  });

  it.each([
    ["a list", [], 0],
    ["a detail page", ["Fall"], 1],
    ["a screen that covers a detail page", ["Fall", "Add note"], 0],
  ])("when on, on %s (%j) holds %d locks", async (_screen, labels, expectedCount) => {
    await pressControl(getControl("switch", "Keep screen awake"));
    await navigateTo("Cases", ...labels);
    expect(lockCount).toBe(expectedCount);
  });
});

describe("Clear all ticks", () => {
  it("is disabled with no ticks", () => {
    expect(getButton("Clear all ticks")).toBeDisabled();
  });

  it("clears the ticks after a confirmation", async () => {
    await navigateTo("More", "Handover");
    await tickRows("Identify");
    await navigateTo("More", "Settings", "Clear all ticks", "Clear ticks");
    expect(driver.select("SELECT * FROM ticks")).toEqual([]);
  });
});

describe("Delete all my data", () => {
  const deleteAllData = () =>
    navigateTo("More", "Settings", "Delete all my data", "Delete everything");

  it("deletes nothing on Cancel", async () => {
    await selectSegment("Light");
    await pressButton("Delete all my data", "Cancel");
    expect(getControl("radio", "Light")).toBeChecked();
  });

  it("resets the settings", async () => {
    await selectSegment("Light");
    await selectSegment("140%");
    await pressControl(getControl("switch", "Keep screen awake"));
    await deleteAllData();
    expect(driver.select("SELECT theme, text_scale, keep_awake FROM settings")).toEqual([
      { theme: "dark", text_scale: 1, keep_awake: 0 },
    ]);
  });

  it("keeps the disclaimer acceptance", async () => {
    await deleteAllData();
    await restartApp(driver);
    expect(getHeadings()[0]).toBe("Cases");
  });

  it("leaves no note or draft text in the database file", async () => {
    await openNotes();
    await createNote("SECRET-TEXT ".repeat(400), "SECRET-TEXT");
    await pressButton("New note");
    await typeText("Note", "SECRET-TEXT draft");
    await setAppState("background");
    expect(driver.readBytes().includes("SECRET-TEXT")).toBe(true);

    await restartApp(driver);
    await deleteAllData();
    expect(driver.readBytes().includes("SECRET-TEXT")).toBe(false);
  });
});

describe("About", () => {
  it.each([
    "1.0.0",
    `Content version ${BUNDLED_CONTENT.version}`,
    "Not a clinical guideline",
    "South Australia",
    "No clinician has reviewed it yet",
    "do not move to a new one",
  ])("says %s", async (expectedText) => {
    await navigateTo("More", "About");
    expect(getVisibleTexts().join(" ")).toContain(expectedText);
  });
});
