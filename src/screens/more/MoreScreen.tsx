import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Footnote } from "../../components/common/Footnote";
import { LinkRow } from "../../components/common/LinkRow";
import { LinkTile } from "../../components/common/LinkTile";
import { RowGroup } from "../../components/common/RowGroup";
import { TabHeader } from "../../components/common/TabHeader";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";
import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import { formatCount } from "../../utils/displayText";
import { ScreenFrame } from "../common/ScreenFrame";
import { TabScroll } from "../common/TabScroll";

export function MoreScreen(): ReactElement {
  const { content, bookmarks, notes } = useAppStores();
  const { isNarrow } = useTheme();
  const pushScreen = usePushScreen();
  const bookmarkCount = useStore(bookmarks, (state) => state.bookmarks.length);
  const noteCount = useStore(notes, (state) => state.summaries.length);

  return (
    <ScreenFrame isAboveTabBar header={<TabHeader title="More" />}>
      <TabScroll>
        <View style={[styles.tiles, !isNarrow && styles.sideBySide]}>
          {content.getPages("handover").map((page) => (
            <LinkTile
              key={page.id}
              icon={page.icon}
              hue={page.hue}
              title={page.title}
              subtitle={page.summary}
              onPress={() => pushScreen("Page", { pageId: page.id })}
            />
          ))}
          <LinkTile
            icon="warning"
            hue="amber"
            title="Field Protocols"
            subtitle="METHANE, rescue, stroke, C-spine"
            onPress={() => pushScreen("Protocols")}
          />
        </View>
        <RowGroup>
          <LinkRow
            icon="bookmark"
            hue="violet"
            title="Saved"
            subtitle={`${formatCount(bookmarkCount, "bookmark")} · ${formatCount(noteCount, "note")}`}
            onPress={() => pushScreen("Saved")}
          />
          <LinkRow
            icon="settings"
            hue="teal"
            title="Settings"
            subtitle="Theme, text size, your data"
            onPress={() => pushScreen("Settings")}
          />
          <LinkRow
            icon="information-circle"
            hue="green"
            title="About"
            subtitle="Notice and content version"
            onPress={() => pushScreen("About")}
          />
        </RowGroup>
        <Footnote
          icon="lock-closed-outline"
          text="Works offline. The app sends nothing anywhere."
        />
      </TabScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACE.md },
  sideBySide: { flexDirection: "row" },
});
