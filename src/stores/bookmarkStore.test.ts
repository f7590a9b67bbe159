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

/** The same actions on a plain array. */
function computeExpectedPageIds(actions) {
  const pageIds = [];
  let deletion;
  for (const { type, pageId, index } of actions) {
    const currentIndex = pageIds.indexOf(pageId);
    if (type === "add" && currentIndex === -1) {
      pageIds.push(pageId);
      if (deletion?.pageId === pageId) deletion = undefined;
    } else if (type === "move" && currentIndex !== -1) {
      pageIds.splice(index, 0, ...pageIds.splice(currentIndex, 1));
    } else if (type === "delete" && currentIndex !== -1) {
      pageIds.splice(currentIndex, 1);
      deletion = { pageId, index: currentIndex };
    } else if (type === "undo" && deletion) {
      pageIds.splice(deletion.index, 0, deletion.pageId);
      deletion = undefined;
    }
  }
  return pageIds;
}

it("stores the expected order at positions 0 to n - 1 after any sequence of actions", async () => {
  jest.useFakeTimers();
  const driver = await createTestDriver();
  const { database, data } = await startDatabase(driver.openFile, BUNDLED_CONTENT);

  await fc.assert(
    fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 30, size: "max" }), async (actions) => {
      driver.execute("DELETE FROM bookmarks");
      const stores = createAppStores(database, data, false);
      for (const action of actions) runAction(stores, action);
      await stores.pendingWrites.getState().flush();

      expect(driver.select("SELECT item_id, position FROM bookmarks ORDER BY position")).toEqual(
        computeExpectedPageIds(actions).map((pageId, position) => ({ item_id: pageId, position })),
      );
    }),
  );
});
