import { expect } from "@playwright/test";

import { createNamePattern } from "../../test/support/namePattern";

export function getButton(page, label) {
  return page.getByRole("button", { name: createNamePattern(label) }).first();
}

export async function pressButton(page, label) {
  await getButton(page, label).click();
}

export async function selectSegment(page, label) {
  await page.getByRole("radio", { name: label, exact: true }).click();
}

async function openTab(page, name) {
  await page.getByRole("tab", { name }).click();
}

export async function tickRows(page, indexes) {
  for (const index of indexes) await page.getByRole("checkbox").nth(index).click();
}

/** Returns every checkbox of the open page, once the page has rendered to its last line. */
export async function getAllRows(page) {
  await expect(page.getByRole("heading", { name: "Related pages" })).toBeAttached();
  return page.getByRole("checkbox").all();
}

export async function launchApp(page) {
  await page.goto("/");
  await pressButton(page, "I understand");
  await expect(page.getByRole("heading", { name: "Cases" })).toBeVisible();
}

async function returnToTabs(page) {
  while (await getButton(page, "Back").isVisible()) await pressButton(page, "Back");
}

/** Opens `tab`, then presses each of `labels` in turn. */
export async function navigateTo(page, tab, ...labels) {
  await returnToTabs(page);
  await openTab(page, tab);
  for (const label of labels) await pressButton(page, label);
}

export async function bookmarkCases(page, titles) {
  for (const title of titles) {
    await navigateTo(page, "Cases", title);
    await pressButton(page, "Add bookmark");
  }
}

export async function fillNote(page, title, body) {
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("textbox", { name: "Note" }).fill(body);
}

/** Adds a note to the open page. */
export async function addNote(page, title, body) {
  await pressButton(page, "Add note");
  await fillNote(page, title, body);
  await pressButton(page, "Save");
  await expect(getButton(page, "Add note")).toBeVisible();
}

export async function applyAppearance(page, theme, textSize) {
  await navigateTo(page, "More", "Settings");
  await selectSegment(page, theme);
  await selectSegment(page, textSize);
  await navigateTo(page, "Cases");
}

/** Presses at the centre of `locator`, moves the pointer in small steps, and releases. */
export async function dragBy(page, locator, deltaX, deltaY) {
  const box = await locator.boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const stepCount = 20;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(200);
  for (let step = 1; step <= stepCount; step += 1) {
    await page.mouse.move(x + (deltaX * step) / stepCount, y + (deltaY * step) / stepCount);
    await page.waitForTimeout(16);
  }
  await page.mouse.up();
}

/** Reloads after the optimistic writes have had time to reach the database worker. */
export async function restartApp(page) {
  await page.waitForTimeout(1000);
  await page.reload();
}
