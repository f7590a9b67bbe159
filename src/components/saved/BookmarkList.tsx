import { type ReactElement, useRef } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import type { SharedValue } from "react-native-reanimated";

import type { Page } from "../../types/content";
import type { Bookmark } from "../../types/userData";
import { RowCell } from "../common/RowGroup";
import { SCREEN_PADDING } from "../common/Screen";
import type { RowAction } from "./accessibilityActions";
import { BookmarkRow } from "./BookmarkRow";
import { SwipeToDelete } from "./SwipeToDelete";

/** Vertical travel, in dp, before a drag takes the touch from the row's swipe. */
const DRAG_ACTIVATION_DISTANCE = 20;

interface BookmarkListProps {
  bookmarks: Bookmark[];
  findPage(pageId: string): Page | undefined;
  onOpen(pageId: string): void;
  onMove(pageId: string, toIndex: number): void;
  onDelete(pageId: string): void;
}

export function BookmarkList({
  bookmarks,
  findPage,
  onOpen,
  onMove,
  onDelete,
}: BookmarkListProps): ReactElement {
  const dragOffsetRef = useRef<SharedValue<number>>(undefined);

  /** The library keeps the offset of its last pan, which would displace the next row to lift. */
  function startDrag(drag: () => void): void {
    dragOffsetRef.current?.set(0);
    drag();
  }

  function renderBookmark({ item, isActive, drag }: RenderItemParams<Bookmark>): ReactElement {
    const { pageId } = item;
    const index = bookmarks.indexOf(item);
    const isFirst = index === 0;
    const isLast = index === bookmarks.length - 1;

    const actions: RowAction[] = [];
    if (!isFirst) {
      actions.push({ name: "moveUp", label: "Move up", run: () => onMove(pageId, index - 1) });
    }
    if (!isLast) {
      actions.push({ name: "moveDown", label: "Move down", run: () => onMove(pageId, index + 1) });
    }
    actions.push({ name: "delete", label: "Delete", run: () => onDelete(pageId) });

    return (
      <RowCell isFirst={isFirst} isLast={isLast} isLifted={isActive}>
        <SwipeToDelete
          onDelete={() => onDelete(pageId)}
          renderRow={(isSwiping) => (
            <BookmarkRow
              page={findPage(pageId)}
              actions={actions}
              onOpen={() => !isSwiping && onOpen(pageId)}
              onDelete={() => onDelete(pageId)}
              onDragStart={() => startDrag(drag)}
            />
          )}
        />
      </RowCell>
    );
  }

  return (
    <DraggableFlatList
      data={bookmarks}
      keyExtractor={(bookmark) => bookmark.id}
      renderItem={renderBookmark}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onAnimValInit={({ touchTranslate }) => {
        dragOffsetRef.current = touchTranslate;
      }}
      onDragEnd={({ data, from, to }) => {
        const movedBookmark = data[to];
        if (movedBookmark && from !== to) onMove(movedBookmark.pageId, to);
      }}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={SCREEN_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
