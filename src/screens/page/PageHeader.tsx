import type { ReactElement } from "react";
import { useStore } from "zustand";

import { IconButton } from "../../components/common/IconButton";
import { StackHeader } from "../../components/common/StackHeader";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";
import type { Page } from "../../types/content";

interface PageHeaderProps {
  page: Page;
  hasTitle: boolean;
}

export function PageHeader({ page, hasTitle }: PageHeaderProps): ReactElement {
  const { bookmarks, addBookmark, deleteBookmark } = useStore(useAppStores().bookmarks);
  const pushScreen = usePushScreen();
  const isBookmarked = bookmarks.some((bookmark) => bookmark.pageId === page.id);

  return (
    <StackHeader
      title={hasTitle ? page.title : undefined}
      actions={
        <>
          <IconButton
            label="Add note"
            icon="create-outline"
            onPress={() => pushScreen("NoteEditor", { pageId: page.id })}
          />
          <IconButton
            label={isBookmarked ? "Remove bookmark" : "Add bookmark"}
            icon={isBookmarked ? "bookmark" : "bookmark-outline"}
            color={isBookmarked ? "accent" : "text"}
            onPress={() => (isBookmarked ? deleteBookmark(page.id) : addBookmark(page.id))}
          />
        </>
      }
    />
  );
}
