import { expect, test } from "@playwright/test";

import {
  applyAppearance,
  getAllRows,
  getButton,
  launchApp,
  navigateTo,
  pressButton,
} from "./support/actions";
import { findLayoutFaults } from "./support/layoutFaults";
import { SCREEN_TOURS } from "./support/screenTour";

const DEVICES = [
  { viewport: { width: 320, height: 568 }, textSize: "160%" },
  { viewport: { width: 430, height: 932 }, textSize: "100%" },
  { viewport: { width: 1024, height: 1366 }, textSize: "100%" },
];

function getRowBoxes(page) {
  return page
    .getByRole("checkbox")
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().toJSON()));
}

for (const { viewport, textSize } of DEVICES) {
  test.describe(`at ${viewport.width} x ${viewport.height} with text at ${textSize}`, () => {
    test.use({ viewport });

    test.beforeEach(async ({ page }) => {
      await page.clock.install();
      await launchApp(page);
      await applyAppearance(page, "Dark", textSize);
    });

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(`${tourName} fits`, async ({ page }) => {
        await runTour(page, async (screenName) => {
          expect.soft(await page.evaluate(findLayoutFaults), screenName).toEqual([]);
        });
      });
    }

    for (const route of [
      ["Cases", "Chest pain"],
      ["ECG", "Sgarbossa"],
      ["More", "Handover"],
    ]) {
      test(`no tick moves a row of ${route[1]}`, async ({ page }) => {
        await navigateTo(page, ...route);
        for (const row of await getAllRows(page)) {
          await row.scrollIntoViewIfNeeded();
          const originalBoxes = await getRowBoxes(page);
          await row.dispatchEvent("click");
          await expect(row).toBeChecked();
          expect(await getRowBoxes(page)).toEqual(originalBoxes);
        }
      });
    }
  });
}

test("Back from a related page returns to the same scroll offset", async ({ page }) => {
  await launchApp(page);
  await pressButton(page, "Chest pain");
  await getButton(page, "Cardiovascular").scrollIntoViewIfNeeded();
  const originalBoxes = await getRowBoxes(page);

  await pressButton(page, "Cardiovascular");
  await pressButton(page, "Back");
  expect(await getRowBoxes(page)).toEqual(originalBoxes);
});

test("a section button brings its section into view", async ({ page }) => {
  await launchApp(page);
  await pressButton(page, "Chest pain");
  await pressButton(page, "Document");
  await expect(page.getByRole("heading", { name: "Documentation points" })).toBeInViewport();
});
