import { createTestDriver } from "../../test/support/testDriver";
import { BUNDLED_CONTENT } from "../content";
import { startDatabase } from "../services/startup";
import { createAppStores } from "./appStores";

const DRAFT = { id: "note", pageId: null, title: "", body: "Text" };

it.each([
  ["a save", (stores) => stores.notes.getState().saveNote(DRAFT)],
  ["a deletion", (stores) => stores.notes.getState().deleteNote(DRAFT.id)],
  ["Delete all", (stores) => stores.deleteAllUserData()],
])("stores no draft that was submitted during %s", async (_action, runAction) => {
  const driver = await createTestDriver();
  const { database, data } = await startDatabase(driver.openFile, BUNDLED_CONTENT);
  const stores = createAppStores(database, data, false);

  const action = runAction(stores);
  stores.notes.getState().saveDraft(DRAFT);
  await action;
  await database.run(async () => {});

  expect(driver.select("SELECT * FROM note_drafts")).toEqual([]);
});
