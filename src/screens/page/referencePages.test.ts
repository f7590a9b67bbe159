import { screen } from "@testing-library/react-native";

import {
  getButton,
  getButtonNames,
  getControl,
  getHeadings,
  getName,
  getPage,
  getThresholdValue,
  getTickedNames,
  getVisibleTexts,
  launchApp,
  MINUTE_MS,
  navigateTo,
  pressButton,
  pressControl,
  restartApp,
  selectSegment,
  suspendApp,
  tickRows,
  typeText,
} from "../../../test/support/app";
import { BUNDLED_CONTENT } from "../../content";

const GUIDANCE_TEXT = "Verify against your service guidance, which always takes precedence.";

let driver;

beforeEach(async () => {
  driver = await launchApp();
});

it.each([
  ["ecg", ["ECG"]],
  ["sign", ["Signs"]],
  ["protocol", ["More", "Field Protocols"]],
])("ends every %s page with its source and the guidance line", async (kind, route) => {
  await navigateTo(...route);
  for (const page of BUNDLED_CONTENT.pages.filter((item) => item.kind === kind)) {
    await pressButton(page.title);
    const texts = getVisibleTexts().filter((text) => !["Reset", "Finish"].includes(text));
    expect(texts.slice(-2)).toEqual([`Source: ${page.source}`, GUIDANCE_TEXT]);
    await pressButton("Back");
  }
});

describe("exam", () => {
  it("shows the template in large text", async () => {
    await navigateTo("Exam", "Respiratory", "Large text");
    const [firstLine] = getPage("exam-respiratory").sections[0].prompts;
    expect(screen.getByText(firstLine.text)).toHaveStyle({ fontSize: 28 });
  });

  it("shows the five VIRCA elements as a checklist", async () => {
    await navigateTo("Exam", "Consent and refusal (VIRCA)");
    const counters = getButtonNames().filter((name) => name.endsWith("ticked") && /\d/.test(name));
    expect(counters.map((name) => name.split(",")[0]).slice(0, 5)).toEqual([
      "Voluntary",
      "Informed",
      "Relevant",
      "Capacity",
      "Advice",
    ]);
  });
});

describe("STEMI helper", () => {
  beforeEach(() => navigateTo("ECG", "STEMI criteria"));

  it.each([
    ["Male", "Under 40", "≥ 2.5 mm"],
    ["Male", "40 or older", "≥ 2.0 mm"],
    ["Female", "Under 40", "≥ 1.5 mm"],
    ["Female", "40 or older", "≥ 1.5 mm"],
  ])("shows %s, %s as %s", async (sex, ageBand, expectedValue) => {
    await selectSegment(sex);
    await selectSegment(ageBand);
    expect(getThresholdValue()).toHaveTextContent(expectedValue);
  });

  it("shows no value until both controls are set", async () => {
    await selectSegment("Female");
    expect(getThresholdValue()).toHaveTextContent("Select sex and age");
  });

  it("clears the selection when another screen covers the page", async () => {
    await selectSegment("Male");
    await pressButton("Add note", "Back");
    expect(getControl("radio", "Male")).not.toBeChecked();
  });
});

describe("ECG schematics", () => {
  it("gives each trace a text alternative", async () => {
    await navigateTo("ECG", "OMI patterns");
    const diagrams = getPage("omi-patterns").sections.flatMap(({ diagram }) => diagram ?? []);
    expect(screen.getAllByRole("img").map((image) => image.props["aria-label"])).toEqual(
      diagrams.map(({ description }) => `Schematic. ${description}`),
    );
  });
});

describe("Sgarbossa", () => {
  // Each step toggles one criterion, so that the eight steps visit all eight combinations.
  const TOGGLED_INDEXES = [0, 1, 0, 2, 0, 1, 0, 2];

  async function collectCombinations(readScreen) {
    await navigateTo("ECG", "Sgarbossa");
    const results = [];
    for (const index of TOGGLED_INDEXES) {
      await pressControl(screen.getAllByRole("checkbox")[index]);
      results.push(readScreen());
    }
    return results;
  }

  it("scores every combination", async () => {
    const scores = await collectCombinations(() => screen.getByText(/^\d+$/).props.children);
    expect(scores).toEqual([5, 8, 3, 5, 10, 7, 2, 0]);
  });

  it("changes no wording or text style but the status and the number", async () => {
    const snapshots = await collectCombinations(() => {
      const texts = getVisibleTexts().map((text) =>
        /^(\d+$|Not started|Started|All ticked)/.test(text) ? "<variable>" : text,
      );
      return JSON.stringify([texts, screen.getAllByText(/\w/).map((text) => text.props.style)]);
    });
    expect(new Set(snapshots).size).toBe(1);
  });
});

describe("signs", () => {
  it.each(["murphys", "Murphy’s", "MURPHY'S SIGN"])("finds a sign by %s", async (query) => {
    await navigateTo("Signs");
    await typeText("Search signs", query);
    expect(getButtonNames()[1]).toMatch(/^Murphy’s sign/);
  });

  it("finds the signs of a suspected condition", async () => {
    await navigateTo("Signs");
    await typeText("Search signs", "appendicitis");
    expect(getButtonNames().map((name) => name.split(",")[0])).toEqual(
      expect.arrayContaining(["McBurney’s sign", "Rovsing’s sign", "Blumberg’s sign"]),
    );
  });

  it("shows the safety caveat before the positive finding", async () => {
    await navigateTo("Signs", "Brudzinski’s sign");
    const texts = getVisibleTexts();
    expect(texts[texts.indexOf("Positive finding") - 1]).toMatch(/neck may be injured/);
  });
});

describe("handover", () => {
  const getNextSteps = () =>
    screen
      .getAllByRole("checkbox")
      .map(getName)
      .filter((name) => name.endsWith(", Next"))
      .map((name) => name.split(",")[0]);

  beforeEach(() => navigateTo("More", "Handover"));

  it("highlights the first unticked step", async () => {
    await tickRows("Identify", "Background");
    expect(getNextSteps()).toEqual(["Situation"]);
  });

  it("clears the session on Finish", async () => {
    await tickRows("Identify");
    await pressButton("Finish");
    expect(driver.select("SELECT state FROM checklist_sessions")).toEqual([{ state: "cleared" }]);
  });

  it("restores the ticks when Finish is undone", async () => {
    await tickRows("Identify");
    await pressButton("Finish", "Undo");
    expect(driver.select("SELECT prompt_id FROM ticks")).toEqual([
      { prompt_id: "handover.identify" },
    ]);
  });

  it("keeps newer ticks when Finish is undone", async () => {
    await tickRows("Identify");
    await pressButton("Finish");
    await tickRows("Situation");
    await pressButton("Undo");
    expect(getTickedNames()).toEqual([expect.stringMatching(/^Situation/)]);
  });

  it("says on Finish that other pages still have ticks", async () => {
    await tickRows("Identify");
    await navigateTo("Cases", "Fall");
    await tickRows("Head strike");
    await navigateTo("More", "Handover", "Finish");
    expect(screen.getByText("Finished. Other pages still have ticks.")).toBeVisible();
  });

  it("asks about earlier ticks", async () => {
    await tickRows("Identify");
    await suspendApp(20 * MINUTE_MS);
    expect(getButton("Keep ticks")).toBeVisible();
  });
});

describe("protocols", () => {
  it("opens METHANE in three presses", async () => {
    await navigateTo("More");
    await pressButton("Field Protocols", "METHANE");
    expect(getHeadings()[0]).toBe("METHANE");
  });

  it("shows the ROSIER points without a total", async () => {
    await navigateTo("More", "Field Protocols", "ROSIER plus ACT");
    await tickRows("New speech disturbance");
    expect(getVisibleTexts().filter((text) => /^\S+ points?$|score$/.test(text))).toEqual([
      ...Array(2).fill("−1 point"),
      ...Array(5).fill("+1 point"),
    ]);
  });

  describe("with a tick on the Under 16 pathway", () => {
    beforeEach(async () => {
      await navigateTo("More", "Field Protocols", "C-spine clearance");
      await selectSegment("Under 16");
      await tickRows("Focal neurological deficit");
    });

    it("keeps the Adult pathway unticked", async () => {
      await selectSegment("Adult");
      expect(getTickedNames()).toEqual([]);
    });

    it("shows the Adult pathway as not started", async () => {
      await selectSegment("Adult");
      expect(screen.getByText("Not started")).toBeVisible();
    });

    it("reopens on the pathway of the latest tick", async () => {
      await selectSegment("Adult");
      await tickRows("Intoxication");
      await selectSegment("Under 16");
      await tickRows("Neck pain");
      await restartApp(driver);
      await navigateTo("Cases", "C-spine clearance");
      expect(getControl("radio", "Under 16")).toBeChecked();
    });

    it("counts only that pathway under In progress", async () => {
      await navigateTo("Cases");
      expect(getButton("C-spine clearance")).toHaveAccessibleName(/1 of 13 ticked/);
    });
  });
});
