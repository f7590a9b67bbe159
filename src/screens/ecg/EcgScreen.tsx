import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RowChevron } from "../../components/common/LinkRow";
import { Surface } from "../../components/common/Surface";
import { TabHeader } from "../../components/common/TabHeader";
import { ThemedText } from "../../components/common/ThemedText";
import { Touchable } from "../../components/common/Touchable";
import { GuidanceFootnote } from "../../components/content/GuidanceFootnote";
import { LeadGrid } from "../../components/content/LeadGrid";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";
import type { Page, Section } from "../../types/content";
import { PageList } from "../common/PageList";
import { ScreenFrame } from "../common/ScreenFrame";
import { TabScroll } from "../common/TabScroll";

function findLeadGrid(page: Page): Section | undefined {
  return page.sections.find((section) => section.layout === "lead-grid");
}

function LeadGridLink({ page }: { page: Page }): ReactElement {
  const pushScreen = usePushScreen();

  return (
    <Touchable aria-label={page.title} onPress={() => pushScreen("Page", { pageId: page.id })}>
      <Surface>
        <View style={styles.heading}>
          <ThemedText variant="strong" style={styles.title}>
            {page.title}
          </ThemedText>
          <RowChevron />
        </View>
        <View aria-hidden>
          <LeadGrid leads={findLeadGrid(page)?.prompts ?? []} />
        </View>
      </Surface>
    </Touchable>
  );
}

export function EcgScreen(): ReactElement {
  const pages = useAppStores().content.getPages("ecg");
  const gridPage = pages.find(findLeadGrid);

  return (
    <ScreenFrame isAboveTabBar header={<TabHeader title="ECG" />}>
      <TabScroll>
        {gridPage && <LeadGridLink page={gridPage} />}
        <PageList pages={pages.filter((page) => page !== gridPage)} />
        <GuidanceFootnote />
      </TabScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
