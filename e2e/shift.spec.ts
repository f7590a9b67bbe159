import { expect, test } from "@playwright/test";

import {
  applyAppearance,
  getButton,
  launchApp,
  navigateTo,
  pressButton,
  restartApp,
  tickRows,
} from "./support/actions";

const getTickedRows = (page) => page.getByRole("checkbox", { checked: true });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: "2027-01-10T19:00:00+10:30" });
  await launchApp(page);
});

test("the second chest pain of a shift starts unticked after New job", async ({ page }) => {
  await pressButton(page, "Chest pain");
  await tickRows(page, [0, 1]);
  await navigateTo(page, "Cases", "New job", "Clear ticks", "Chest pain");
  await expect(page.getByText("Not started")).toBeVisible();
});

test("a job ramped for three hours keeps its ticks once confirmed", async ({ page }) => {
  await pressButton(page, "Fall");
  await tickRows(page, [0, 1]);
  await page.clock.fastForward("03:00:00");
  await restartApp(page);
  await pressButton(page, "Fall");
  await pressButton(page, "Keep ticks");
  await expect(getTickedRows(page)).toHaveCount(2);
});

test("the next shift starts without the last one's ticks", async ({ page }) => {
  await pressButton(page, "Fall");
  await tickRows(page, [0]);
  await page.clock.fastForward("13:00:00");
  await restartApp(page);
  await expect(getButton(page, "Fall")).toHaveAccessibleName("Fall");
});

test("Copy unticked writes to the clipboard", async ({ page }) => {
  await pressButton(page, "Fall");
  await pressButton(page, "Copy unticked");
  await expect(page.getByText(/^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Fall - still to check or record \(not findings\)\n\nHistory prompts\n\[ \] /,
  );
});

test("the System theme follows the device live", async ({ page }) => {
  const heading = page.getByRole("heading", { name: "Cases" });
  await page.emulateMedia({ colorScheme: "light" });
  await applyAppearance(page, "System", "100%");
  await expect(heading).toHaveCSS("color", "rgb(17, 25, 35)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(heading).toHaveCSS("color", "rgb(242, 245, 249)");
});
