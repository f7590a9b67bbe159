import type { ReactElement } from "react";

import { Footnote } from "../../components/common/Footnote";
import { TabHeader } from "../../components/common/TabHeader";
import { useAppStores } from "../../hooks/useAppStores";
import { PageList } from "../common/PageList";
import { ScreenFrame } from "../common/ScreenFrame";
import { TabScroll } from "../common/TabScroll";

export function ExamListScreen(): ReactElement {
  const { content } = useAppStores();

  return (
    <ScreenFrame isAboveTabBar header={<TabHeader title="Exam" />}>
      <TabScroll>
        <PageList pages={content.getPages("exam")} />
        <Footnote
          icon="document-text-outline"
          text="Each system has prompts to tick, and a template to read onto your card."
        />
      </TabScroll>
    </ScreenFrame>
  );
}
