import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";

import { BUNDLED_CONTENT } from "../src/content";
import {
  getButton,
  getHeadings,
  getTickedNames,
  launchApp,
  navigateTo,
  pressButton,
  queryButton,
  renderApp,
  restartApp,
  tickRows,
} from "./support/app";
import { createNote, openNotes } from "./support/savedItems";
import { createTestDriver } from "./support/testDriver";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const PAGE_SIZE = 4096;

/** Overwrites the first database page that holds `text`. */
function overwritePage(bytes, text) {
  const pageOffset = Math.floor(bytes.indexOf(text) / PAGE_SIZE) * PAGE_SIZE;
  return bytes.fill(0x55, pageOffset, pageOffset + PAGE_SIZE);
}

/** Returns a driver on a used database file, after `damage` has changed its bytes. */
async function createDamagedDriver(damage) {
  const driver = await launchApp();
  await openNotes();
  await createNote(`${"Long. ".repeat(100)}END OF BODY`);
  const bytes = driver.readBytes();
  screen.unmount();
  return createTestDriver(damage(bytes));
}

describe("when the database cannot be opened", () => {
  let driver;

  beforeEach(async () => {
    driver = await createTestDriver();
    jest.spyOn(driver, "openFile").mockRejectedValueOnce(new Error("unable to open database file"));
    await renderApp(driver);
  });

  it("says so", () => {
    expect(getHeadings()).toEqual(["Your saved data won’t open"]);
  });

  it("hides the splash screen", () => {
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it("offers no reset", () => {
    expect(queryButton("Reset saved data")).toBeNull();
  });

  it("starts on Try again", async () => {
    await pressButton("Try again");
    expect(getButton("I understand")).toBeVisible();
  });

  it("works without saving, under a standing notice", async () => {
    await pressButton("Continue without saving", "I understand", "Chest pain");
    await tickRows("Sweating or pallor");
    expect(getTickedNames()).toEqual(["Sweating or pallor"]);
    expect(screen.getByText("Nothing is being saved.")).toBeVisible();
  });

  it("does not claim to delete the file that it could not open", async () => {
    await pressButton("Continue without saving", "I understand");
    await navigateTo("More", "Settings", "Delete all my data");
    expect(screen.getByText(/stays on this phone/)).toBeVisible();
  });
});

describe.each([
  ["header", (bytes) => bytes.fill(0x55, 0, 100)],
  ["content", (bytes) => overwritePage(bytes, "Sweating or pallor")],
])("when the file's %s is corrupt", (_part, damage) => {
  let driver;

  beforeEach(async () => {
    driver = await createDamagedDriver(damage);
    await renderApp(driver);
  });

  it("says so", () => {
    expect(getHeadings()).toEqual(["Your saved data is damaged"]);
  });

  it("neither writes to nor deletes the file without a confirmed reset", async () => {
    const deleteFile = jest.spyOn(driver, "deleteFile");
    await pressButton("Try again", "Reset saved data", "Cancel");
    expect(driver.statements.filter((sql) => !/^(PRAGMA|SELECT)/.test(sql))).toEqual([]);
    expect(deleteFile).not.toHaveBeenCalled();
  });

  it("starts again after a confirmed reset", async () => {
    await pressButton("Reset saved data", "Delete everything", "I understand");
    expect(driver.select("SELECT theme FROM settings")).toEqual([{ theme: "dark" }]);
  });
});

it("reports a corrupt note body", async () => {
  await renderApp(await createDamagedDriver((bytes) => overwritePage(bytes, "END OF BODY")));
  expect(getHeadings()).toEqual(["Your saved data is damaged"]);
});

describe("when the schema is newer", () => {
  let driver;
  let originalBytes;

  beforeEach(async () => {
    driver = await launchApp();
    driver.execute("PRAGMA user_version = 99");
    originalBytes = driver.readBytes();
    await restartApp(driver, { ...BUNDLED_CONTENT, version: "other" });
  });

  it("asks for an update", () => {
    expect(getHeadings()).toEqual(["Update the app"]);
  });

  it("writes nothing to the file", async () => {
    await pressButton("Try again", "Continue without saving", "I understand");
    expect(driver.readBytes().equals(originalBytes)).toBe(true);
  });
});

it("starts on Try again after a failed seed", async () => {
  const { statements } = await launchApp();
  const driver = await createTestDriver();
  driver.failStatement(statements.findIndex((sql) => sql.startsWith("INSERT INTO prompts")));
  await renderApp(driver);
  await pressButton("Try again");
  expect(getButton("I understand")).toBeVisible();
});

describe("after a render error", () => {
  beforeEach(async () => {
    const driver = await launchApp();
    driver.execute(`UPDATE content_items SET attributes = '{"related":["x"]}' WHERE id = 'fall'`);
    await restartApp(driver);
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    await pressButton("Fall");
    consoleError.mockRestore();
  });

  it("shows the recovery screen", () => {
    expect(getHeadings()).toEqual(["Something went wrong"]);
  });

  it("returns to Cases on Try again", async () => {
    await pressButton("Try again");
    expect(getHeadings()[0]).toBe("Cases");
  });
});
