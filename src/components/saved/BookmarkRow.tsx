import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../theme/metrics";
import type { Page } from "../../types/content";
import { MISSING_PAGE_LABEL, PAGE_KIND_LABELS } from "../../utils/displayText";
import { IconButton } from "../common/IconButton";
import { LinkRow } from "../common/LinkRow";
import { RowContent } from "../common/RowContent";
import { createActionProps, type RowAction } from "./accessibilityActions";

interface BookmarkRowProps {
  /** Undefined where a content update removed the page. */
  page: Page | undefined;
  actions: readonly RowAction[];
  onOpen(): void;
  onDelete(): void;
  onDragStart(): void;
}

export function BookmarkRow({
  page,
  actions,
  onOpen,
  onDelete,
  onDragStart,
}: BookmarkRowProps): ReactElement {
  const actionProps = createActionProps(actions);
  const title = page?.title ?? "Removed page";

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        {page ? (
          <LinkRow
            title={title}
            subtitle={PAGE_KIND_LABELS[page.kind]}
            icon={page.icon}
            hue={page.hue}
            trailing={null}
            accessibility={actionProps}
            onPress={onOpen}
          />
        ) : (
          <RowContent title={title} subtitle={MISSING_PAGE_LABEL} icon="unlink" hue="secondary" />
        )}
      </View>
      {!page && (
        <IconButton
          label="Delete bookmark"
          icon="trash-outline"
          color="danger"
          onPress={onDelete}
        />
      )}
      <IconButton
        label={`Reorder ${title}`}
        icon="reorder-three"
        color="outline"
        onPressIn={onDragStart}
        style={styles.handle}
        {...actionProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.xs },
  content: { flex: 1 },
  // touchAction stops a browser from scrolling in place of the drag. A phone ignores it.
  handle: { alignSelf: "stretch", borderRadius: 0, touchAction: "none" },
});
