import { readFileSync } from "node:fs";

import { createTestDriver } from "../../test/support/testDriver";
import { BUNDLED_CONTENT } from "../content";
import { selectNote } from "./noteRecords";
import { startDatabase } from "./startup";

describe("a database of schema version 1", () => {
  let data;
  let database;

  beforeAll(async () => {
    jest.useFakeTimers({ now: 1799507000000 });
    const driver = await createTestDriver();
    driver.execute(readFileSync("test/fixtures/schema-v1.sql", "utf8"));
    ({ data, database } = await startDatabase(driver.openFile, BUNDLED_CONTENT));
  });

  it("keeps the settings", () => {
    expect(data.preferences).toMatchObject({
      theme: "light",
      textScale: 1.2,
      keepAwake: true,
      disclaimerAcceptedAt: 1799500000000,
    });
  });

  it("keeps the active session", () => {
    expect(data.sessions).toEqual({
      handover: {
        id: "session-1",
        startedAt: 1799505000000,
        lastTouchedAt: 1799506000000,
        needsConfirmation: true,
        tickedIds: ["handover.identify", "handover.situation"],
      },
    });
  });

  it("keeps the bookmarks in order", () => {
    expect(data.bookmarks).toEqual([
      { id: "bookmark-2", pageId: "removed-page", createdAt: 1799502000000 },
      { id: "bookmark-1", pageId: "chest-pain", createdAt: 1799501000000 },
    ]);
  });

  it("keeps the notes", async () => {
    const notes = await Promise.all(
      data.noteSummaries.map(({ id }) => database.run((connection) => selectNote(connection, id))),
    );
    expect(notes).toEqual([
      {
        id: "note-1",
        pageId: "chest-pain",
        title: "Prac tip",
        body: "It's “both”\narms 🚑",
        createdAt: 1799501000000,
        updatedAt: 1799503000000,
      },
      {
        id: "note-2",
        pageId: null,
        title: "",
        body: "Unlinked",
        createdAt: 1799502000000,
        updatedAt: 1799502000000,
      },
    ]);
  });

  it("keeps the draft", () => {
    expect(data.drafts).toEqual([
      { id: "note-3", pageId: "fall", title: "Draft", body: "Half written" },
    ]);
  });
});
