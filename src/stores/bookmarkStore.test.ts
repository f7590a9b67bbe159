import * as fc from "fast-check";

import { createTestDriver } from "../../test/support/testDriver";
import { BUNDLED_CONTENT } from "../content";
import { startDatabase } from "../services/startup";
import { createAppStores } from "./appStores";

const actionArbitrary = fc.record({
  type: fc.constantFrom("add", "move", "delete", "undo"),
  pageId: fc.constantFrom("a", "b", "c", "d"),
  index: fc.nat(4),
});

function runAction({ bookmarks, snackbar }, { type, pageId, index }) {
  const { addBookmark, moveBookmark, deleteBookmark } = bookmarks.getState();
  if (type === "add") addBookmark(pageId);
  if (type === "move") moveBookmark(pageId, index);
  if (type === "delete") deleteBookmark(pageId);
  if (type === "undo") snackbar.getState().undo();
}

it("stores the list on screen at positions 0 to n - 1 after any sequence of actions", async () => {
  jest.useFakeTimers();
  const driver = await createTestDriver();
  const { database, data } = await startDatabase(driver.openFile, BUNDLED_CONTENT);

  await fc.assert(
    fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 30, size: "max" }), async (actions) => {
      driver.execute("DELETE FROM bookmarks");
      const stores = createAppStores(database, data, false);
      for (const action of actions) runAction(stores, action);
      await stores.pendingWrites.getState().flush();

      const expectedRows = stores.bookmarks
        .getState()
        .bookmarks.map(({ pageId }, position) => ({ item_id: pageId, position }));
      const rows = driver.select("SELECT item_id, position FROM bookmarks ORDER BY position");
      expect(rows).toEqual(expectedRows);
    }),
  );
});
