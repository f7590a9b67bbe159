import type { ReactElement } from "react";
import { useStore } from "zustand";

import { EmptyState } from "../../components/common/EmptyState";
import { BookmarkList } from "../../components/saved/BookmarkList";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";

export function SavedBookmarks(): ReactElement {
  const stores = useAppStores();
  const { bookmarks, moveBookmark, deleteBookmark } = useStore(stores.bookmarks);
  const pushScreen = usePushScreen();

  if (bookmarks.length === 0) {
    return (
      <EmptyState
        icon="bookmark-outline"
        message="Nothing saved yet. Tap the bookmark icon on any page."
      />
    );
  }

  return (
    <BookmarkList
      bookmarks={bookmarks}
      findPage={stores.content.findPage}
      onOpen={(pageId) => pushScreen("Page", { pageId })}
      onMove={moveBookmark}
      onDelete={deleteBookmark}
    />
  );
}
