import { createTestDriver } from "../../test/support/testDriver";
import { BUNDLED_CONTENT } from "../content";
import { startDatabase } from "./startup";

const UPDATED_CONTENT = { ...BUNDLED_CONTENT, version: "next" };

async function createSeededDriver() {
  const driver = await createTestDriver();
  await startDatabase(driver.openFile, BUNDLED_CONTENT);
  return driver;
}

function describeState(driver) {
  const tables = driver.dumpTables();
  return JSON.stringify({
    schemaVersion: driver.select("PRAGMA user_version"),
    release: tables.content_release,
    rowCounts: Object.values(tables).map((rows) => rows.length),
  });
}

/** Fails each statement of a start-up on `bytes` in turn, and returns the distinct states left. */
async function collectStatesAfterFailures(bytes, content) {
  const states = new Set();
  for (let offset = 0; ; offset += 1) {
    const driver = await createTestDriver(bytes);
    driver.failStatement(offset);
    const result = await startDatabase(driver.openFile, content);
    if (!result.fault) return [...states].map((state) => JSON.parse(state));

    states.add(describeState(driver));
    const retry = await startDatabase(driver.openFile, content);
    expect(retry.data.content.pages).toHaveLength(content.pages.length);
  }
}

it("loads the content exactly as it was bundled", async () => {
  const driver = await createTestDriver();
  const { data } = await startDatabase(driver.openFile, BUNDLED_CONTENT);
  expect(data.content).toEqual(BUNDLED_CONTENT);
});

it("runs at most 20 statements on an ordinary launch", async () => {
  const driver = await createSeededDriver();
  const startIndex = driver.statements.length;
  await startDatabase(driver.openFile, BUNDLED_CONTENT);
  expect(driver.statements.length - startIndex).toBeLessThanOrEqual(20);
});

it("leaves a first launch empty, migrated or seeded, whichever statement fails", async () => {
  const seededState = JSON.parse(describeState(await createSeededDriver()));
  const migratedState = {
    ...seededState,
    release: [],
    rowCounts: seededState.rowCounts.map(() => 0),
  };
  expect(await collectStatesAfterFailures(undefined, BUNDLED_CONTENT)).toEqual([
    { schemaVersion: [{ user_version: 0 }], rowCounts: [] },
    migratedState,
    seededState,
  ]);
});

it("leaves the old content or the new, whichever statement of an update fails", async () => {
  const driver = await createSeededDriver();
  const oldState = JSON.parse(describeState(driver));
  expect(await collectStatesAfterFailures(driver.readBytes(), UPDATED_CONTENT)).toEqual([
    oldState,
    { ...oldState, release: [{ version: "next", date: BUNDLED_CONTENT.date }] },
  ]);
});

it.each([
  [
    "active session",
    "INSERT INTO checklist_sessions VALUES ('a', 'fall', 'active', 0, 0, 0), ('b', 'fall', 'active', 0, 0, 0)",
  ],
  ["bookmark", "INSERT INTO bookmarks VALUES ('a', 'fall', 0, 0), ('b', 'fall', 1, 0)"],
])("rejects a second %s for one page", async (_record, sql) => {
  const driver = await createSeededDriver();
  expect(() => driver.execute(sql)).toThrow(/UNIQUE/);
});
