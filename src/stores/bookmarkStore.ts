import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";

import { writeBookmarks } from "../services/bookmarkRecords";
import type { Bookmark } from "../types/userData";
import type { PendingWriteStore } from "./pendingWriteStore";
import type { SnackbarMessage, SnackbarStore } from "./snackbarStore";

export interface BookmarkState {
  bookmarks: Bookmark[];
  addBookmark(pageId: string): void;
  deleteBookmark(pageId: string): void;
  /** Does nothing if the bookmark was deleted while it was being dragged. */
  moveBookmark(pageId: string, toIndex: number): void;
}

export type BookmarkStore = StoreApi<BookmarkState>;

export function createBookmarkStore(
  initialBookmarks: Bookmark[],
  pendingWrites: PendingWriteStore,
  snackbar: SnackbarStore,
): BookmarkStore {
  let lastDeletion: { pageId: string; message: SnackbarMessage } | undefined;

  return createStore<BookmarkState>((set, get) => {
    const findBookmark = (pageId: string): Bookmark | undefined =>
      get().bookmarks.find((bookmark) => bookmark.pageId === pageId);
    const getOtherBookmarks = (pageId: string): Bookmark[] =>
      get().bookmarks.filter((bookmark) => bookmark.pageId !== pageId);

    function saveBookmarks(bookmarks: Bookmark[]): void {
      set({ bookmarks });
      pendingWrites.getState().submit({
        key: "bookmarks",
        subject: "bookmarks",
        run: (connection) => writeBookmarks(connection, bookmarks),
      });
    }

    function saveBookmarkAt(bookmark: Bookmark, index: number): void {
      const bookmarks = getOtherBookmarks(bookmark.pageId);
      bookmarks.splice(index, 0, bookmark);
      saveBookmarks(bookmarks);
    }

    return {
      bookmarks: initialBookmarks,

      addBookmark(pageId) {
        if (findBookmark(pageId)) return;
        const { message, dismiss } = snackbar.getState();
        if (lastDeletion?.pageId === pageId && lastDeletion.message === message) dismiss();
        saveBookmarks([...get().bookmarks, { id: randomUUID(), pageId, createdAt: Date.now() }]);
      },

      deleteBookmark(pageId) {
        const bookmark = findBookmark(pageId);
        if (!bookmark) return;
        const index = get().bookmarks.indexOf(bookmark);
        const message = { text: "Bookmark deleted", revert: () => saveBookmarkAt(bookmark, index) };
        lastDeletion = { pageId, message };
        saveBookmarks(getOtherBookmarks(pageId));
        snackbar.getState().show(message);
      },

      moveBookmark(pageId, toIndex) {
        const bookmark = findBookmark(pageId);
        if (bookmark) saveBookmarkAt(bookmark, toIndex);
      },
    };
  });
}
