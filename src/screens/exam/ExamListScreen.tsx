import type { ReactElement } from "react";

import { Footnote } from "../../components/common/Footnote";
import { ScreenScroll } from "../../components/common/Screen";
import { TabHeader } from "../../components/common/TabHeader";
import { useAppStores } from "../../hooks/useAppStores";
import { PageList } from "../shared/PageList";
import { ScreenFrame } from "../shared/ScreenFrame";

export function ExamListScreen(): ReactElement {
  const { content } = useAppStores();

  return (
    <ScreenFrame isAboveTabBar header={<TabHeader title="Exam" />}>
      <ScreenScroll>
        <PageList pages={content.getPages("exam")} />
        <Footnote
          icon="document-text-outline"
          text="Each system has prompts to tick, and a template to read onto your card."
        />
      </ScreenScroll>
    </ScreenFrame>
  );
}
