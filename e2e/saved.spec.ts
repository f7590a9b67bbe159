import { expect, test } from "@playwright/test";

import {
  addNote,
  bookmarkCases,
  dragBy,
  getButton,
  launchApp,
  navigateTo,
  pressButton,
  restartApp,
} from "./support/actions";

/** Long enough for a wrong drop, deletion or navigation to show. */
const SETTLE_DELAY_MS = 1000;

function getBookmarkHandles(page) {
  return page
    .getByRole("button", { name: /^Reorder/ })
    .evaluateAll((handles) => handles.map((handle) => handle.getAttribute("aria-label")));
}

test.beforeEach(({ page }) => launchApp(page));

test("check 9: a bookmark dragged to the top stays there after a restart", async ({ page }) => {
  const expectedHandles = ["Reorder Burns", "Reorder Chest pain", "Reorder Fall"];
  await bookmarkCases(page, ["Chest pain", "Fall", "Burns"]);
  await navigateTo(page, "More", "Saved");
  await dragBy(page, getButton(page, "Reorder Burns"), 0, -160);
  await expect.poll(() => getBookmarkHandles(page)).toEqual(expectedHandles);

  await restartApp(page);
  await navigateTo(page, "More", "Saved");
  await expect.poll(() => getBookmarkHandles(page)).toEqual(expectedHandles);
});

test("check 10: a swiped note returns on Undo", async ({ page }) => {
  await pressButton(page, "Fall");
  await addNote(page, "Prac tip", "Time on the floor");
  await navigateTo(page, "More", "Saved");
  await dragBy(page, getButton(page, "Prac tip"), -150, 0);
  await expect(page.getByText("No notes yet")).toBeVisible();

  await pressButton(page, "Undo");
  await expect(getButton(page, "Prac tip")).toBeVisible();
});

test("a short swipe neither deletes nor opens a bookmark", async ({ page }) => {
  await bookmarkCases(page, ["Fall"]);
  await navigateTo(page, "More", "Saved");
  await dragBy(page, getButton(page, "Fall"), -40, 0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await expect(getButton(page, "Reorder Fall")).toBeVisible();
});

test("a tap on a handle moves no row after a vertical swipe on the list", async ({ page }) => {
  await bookmarkCases(page, ["Chest pain", "Fall", "Burns"]);
  await navigateTo(page, "More", "Saved");
  const handle = getButton(page, "Reorder Chest pain");
  const originalBox = await handle.boundingBox();
  await dragBy(page, page.locator("body"), 0, 130);
  await dragBy(page, handle, 0, 0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  expect(await handle.boundingBox()).toEqual(originalBox);
});
