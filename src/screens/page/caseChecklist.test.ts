import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import * as Haptics from "expo-haptics";
import * as fc from "fast-check";
import { Platform, ScrollView } from "react-native";

import {
  advanceTimers,
  getButton,
  getControl,
  getHeadings,
  getPage,
  getTickedNames,
  launchApp,
  MINUTE_MS,
  pressButton,
  queryControls,
  restartApp,
  tickAllRows,
  tickRows,
} from "../../../test/support/app";
import * as ThemedTextModule from "../../components/common/ThemedText";

const SWEATING = "Sweating or pallor";
const MEDICINES = "Medicines taken before arrival";
const rowTexts = getPage("chest-pain").sections.flatMap(({ prompts }) =>
  prompts.map(({ text }) => text),
);

let driver;

beforeEach(async () => {
  driver = await launchApp();
  await pressButton("Chest pain");
});

describe("layout", () => {
  it("shows the three sections in order", () => {
    expect(getHeadings().slice(0, 4)).toEqual([
      "Chest pain",
      "History prompts",
      "Pertinent negatives",
      "Documentation points",
    ]);
  });

  it("says what a tick means", () => {
    expect(screen.getByText(/Tick once it’s on your card/)).toBeVisible();
  });

  it("scrolls to a section when its button is pressed", async () => {
    const heading = screen.getByRole("heading", { name: "Pertinent negatives" });
    fireEvent(heading, "layout", { nativeEvent: { layout: { y: 508 } } });
    await pressButton("Negatives");
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 500, animated: false });
  });

  it("returns from a related page to the same case", async () => {
    await pressButton("Cardiovascular", "Back");
    expect(getHeadings()[0]).toBe("Chest pain");
  });
});

describe("ticking", () => {
  it("shows Not started before the first tick", () => {
    expect(screen.getByText("Not started")).toBeVisible();
  });

  it("shows a tick before the database has been written", async () => {
    fireEvent.press(getControl("checkbox", SWEATING));
    expect(driver.select("SELECT * FROM ticks")).toEqual([]);
    expect(getTickedNames()).toEqual([SWEATING]);
    await advanceTimers();
  });

  it("shows when the ticks began", async () => {
    await tickRows(SWEATING);
    await advanceTimers(9 * MINUTE_MS);
    expect(screen.getByText("Started 02:14 · 9 min ago")).toBeVisible();
  });

  it("counts a tick on its section's button", async () => {
    await tickRows(SWEATING);
    expect(getButton("Negatives")).toHaveAccessibleName(/^Negatives, 1 of \d+ ticked$/);
  });

  it("says only that all are ticked on a finished card", async () => {
    await tickAllRows();
    expect(screen.getByText("All ticked · started 02:14")).toBeVisible();
  });

  it("clears the session when the last row is unticked", async () => {
    await tickRows(SWEATING, SWEATING);
    expect(driver.select("SELECT state FROM checklist_sessions")).toEqual([{ state: "cleared" }]);
  });

  it("plays the haptic that needs no permission", async () => {
    await tickRows(SWEATING);
    const playHaptic =
      Platform.OS === "android" ? Haptics.performAndroidHapticsAsync : Haptics.impactAsync;
    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  it("writes a tick in one transaction", async () => {
    const startIndex = driver.statements.length;
    await tickRows(SWEATING);
    const boundaries = driver.statements.slice(startIndex).filter((sql) => !sql.includes(" "));
    expect(boundaries).toEqual(["BEGIN", "COMMIT"]);
  });

  it("re-renders only the ticked row and the counters", async () => {
    const renderSpy = jest.spyOn(ThemedTextModule, "ThemedText");
    await pressButton("Back", "Chest pain");
    await tickRows(MEDICINES);
    renderSpy.mockClear();

    await tickRows(SWEATING);
    const renderedTexts = new Set(renderSpy.mock.calls.map(([props]) => props.children));
    renderSpy.mockRestore();

    // "In progress" and "Chest pain" are this page's counters on the covered Cases list.
    expect([...renderedTexts].filter((text) => !/^\d/.test(text)).sort()).toEqual([
      "Chest pain",
      `Copy unticked (${rowTexts.length - 2})`,
      "In progress",
      "Negatives",
      SWEATING,
    ]);
  });

  it("agrees with a restart after 200 rapid toggles", async () => {
    const rows = screen.getAllByRole("checkbox");
    const indexes = fc.sample(fc.nat(rows.length - 1), 200);
    for (const index of indexes) fireEvent.press(rows[index]);
    const expectedNames = rowTexts.filter(
      (_text, rowIndex) => indexes.filter((index) => index === rowIndex).length % 2 === 1,
    );
    await advanceTimers();
    expect(getTickedNames()).toEqual(expectedNames);

    await restartApp(driver);
    await pressButton("Chest pain");
    expect(getTickedNames()).toEqual(expectedNames);
  });
});

describe("Hide ticked", () => {
  beforeEach(async () => {
    await tickRows(SWEATING);
    await pressButton("Hide ticked");
  });

  it("hides the ticked rows", () => {
    expect(queryControls("checkbox", SWEATING)).toEqual([]);
  });

  it("keeps a row that is ticked in that view", async () => {
    await tickRows(MEDICINES);
    expect(getTickedNames()).toEqual([MEDICINES]);
  });

  it("shows every row again after Show all", async () => {
    await pressButton("Show all");
    expect(screen.getAllByRole("checkbox")).toHaveLength(rowTexts.length);
  });

  it("shows every row again after a reset", async () => {
    await pressButton("Reset", "Reset ticks");
    expect(screen.getAllByRole("checkbox")).toHaveLength(rowTexts.length);
  });
});

describe("Reset", () => {
  it("is disabled with no ticks", () => {
    expect(getButton("Reset")).toBeDisabled();
  });

  it("states the tick count before it clears", async () => {
    await tickRows(SWEATING, MEDICINES);
    await pressButton("Reset");
    expect(screen.getByText(/This clears 2 ticks on Chest pain/)).toBeVisible();
  });

  it("keeps the ticks on Cancel", async () => {
    await tickRows(SWEATING);
    await pressButton("Reset", "Cancel");
    expect(getTickedNames()).toEqual([SWEATING]);
  });

  it("closes its sheet on the Android back button", async () => {
    await tickRows(SWEATING);
    await pressButton("Reset");
    fireEvent(screen.getByText("Reset ticks?"), "requestClose");
    expect(screen.queryByText("Reset ticks?")).toBeNull();
  });

  it("deletes the stored ticks", async () => {
    await tickRows(SWEATING);
    await pressButton("Reset", "Reset ticks");
    expect(driver.select("SELECT * FROM ticks")).toEqual([]);
  });
});

describe("Copy unticked", () => {
  it("copies what is left in screen order, without finished sections", async () => {
    await tickAllRows();
    await tickRows(SWEATING, MEDICINES);
    await pressButton("Copy unticked");
    expect(setStringAsync).toHaveBeenCalledWith(
      [
        "Chest pain - still to check or record (not findings)",
        "",
        "History prompts",
        "[ ] Medicines taken before arrival",
        "",
        "Pertinent negatives",
        "[ ] Sweating or pallor",
      ].join("\n"),
    );
  });

  it("reports how many items it copied", async () => {
    await pressButton("Copy unticked");
    expect(screen.getByText(`Copied ${rowTexts.length} items`)).toBeVisible();
  });

  it("writes nothing to the database", async () => {
    const statementCount = driver.statements.length;
    await pressButton("Copy unticked");
    expect(driver.statements).toHaveLength(statementCount);
  });

  it.each([
    ["rejects", () => Promise.reject(new Error("Clipboard unavailable"))],
    ["resolves to false", () => Promise.resolve(false)],
  ])("reports a failure when the clipboard write %s", async (_outcome, writeClipboard) => {
    setStringAsync.mockImplementationOnce(writeClipboard);
    await pressButton("Copy unticked");
    expect(screen.getByText("Couldn’t copy. Try again.")).toBeVisible();
  });

  it("is disabled with nothing left", async () => {
    await tickAllRows();
    expect(getButton("Copy unticked")).toBeDisabled();
  });
});
