import { expect, test } from "@playwright/test";

import {
  applyAppearance,
  fillNote,
  getButton,
  launchApp,
  navigateTo,
  pressButton,
  restartApp,
  selectSegment,
  tickRows,
} from "../e2e/support/actions";
import { executeSql } from "../e2e/support/harness";
import { SCREEN_TOURS } from "../e2e/support/screenTour";

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: "dark", theme: "Dark", textSize: "100%", ...LARGE_PHONE },
  { name: "light", theme: "Light", textSize: "100%", ...LARGE_PHONE },
  { name: "small", theme: "Dark", textSize: "160%", ...SMALL_PHONE },
];

/** Long enough for a sheet to fade in and for images to decode. */
const SETTLE_DELAY_MS = 400;

async function tourWriteFaults(page, visit) {
  await pressButton(page, "Chest pain");
  await executeSql(page, "PRAGMA query_only = ON");
  await tickRows(page, [0, 1]);
  await expect(getButton(page, "Try again")).toBeVisible();
  await visit("fault-ticks");
  await executeSql(page, "PRAGMA query_only = OFF");
  await pressButton(page, "Try again");
  await expect(getButton(page, "Try again")).toBeHidden();

  await executeSql(page, "PRAGMA query_only = ON");
  await pressButton(page, "Add note");
  await fillNote(page, "Prac tip", "Ask what they were doing when it began.");
  await pressButton(page, "Save");
  await visit("fault-note");
  await pressButton(page, "Back");
  await pressButton(page, "Discard changes");
  await navigateTo(page, "More", "Settings", "Delete all my data", "Delete everything");
  await visit("fault-delete-all");
}

async function tourStartup(page, visit) {
  await executeSql(
    page,
    `INSERT INTO note_drafts VALUES ('draft', 'fall', 'Prac tip', 'Ask how long on the floor.');
     INSERT INTO bookmarks VALUES ('kept', 'fall', 0, 0), ('orphan', 'removed', 1, 0);
     INSERT INTO notes VALUES ('orphan', 'removed', 1799500000000, 1799500000000, '', 'Revise this', 'Revise this');
     UPDATE content_items SET attributes = '{"related":["missing"]}' WHERE id = 'chest-pain'`,
  );
  await restartApp(page);
  await expect(getButton(page, "Chest pain")).toBeVisible();
  await visit("cases-draft");
  await navigateTo(page, "More", "Saved");
  await visit("saved-removed-page");
  await selectSegment(page, "Notes");
  await visit("notes-removed-page");
  await navigateTo(page, "Cases", "Chest pain");
  await visit("fault-render");

  await executeSql(page, "UPDATE content_release SET version = '0'");
  await restartApp(page);
  await expect(getButton(page, "I understand")).toBeVisible();
  await visit("notice-update");

  await executeSql(
    page,
    "PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql = 'invalid' WHERE name = 'notes'",
  );
  await restartApp(page);
  await expect(getButton(page, "Reset saved data")).toBeVisible();
  await visit("fault-corrupt");
  await pressButton(page, "Reset saved data");
  await pressButton(page, "Delete everything");
  await expect(getButton(page, "I understand")).toBeVisible();
  await visit("notice");

  await executeSql(page, "PRAGMA user_version = 99");
  await restartApp(page);
  await pressButton(page, "Try again");
  await visit("fault-newer-schema");
  await pressButton(page, "Continue without saving");
  await pressButton(page, "I understand");
  await visit("fault-not-saving");
}

const TOURS = { ...SCREEN_TOURS, "write faults": tourWriteFaults, "start-up": tourStartup };

for (const { name: variantName, theme, textSize, viewport, insets } of VARIANTS) {
  test.describe(variantName, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(`captures ${tourName}`, async ({ page, context }) => {
        const devTools = await context.newCDPSession(page);
        await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await page.clock.install({ time: "2027-01-10T02:14:00+10:30" });
        await launchApp(page);
        await applyAppearance(page, theme, textSize);

        await runTour(page, async (screenName) => {
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({ path: `output/screenshots/${variantName}/${screenName}.png` });
        });
      });
    }
  });
}
