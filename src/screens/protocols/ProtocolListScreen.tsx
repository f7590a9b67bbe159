import type { ReactElement } from "react";

import { ScreenScroll } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { GuidanceFootnote } from "../../components/content/GuidanceFootnote";
import { useAppStores } from "../../hooks/useAppStores";
import { PageList } from "../shared/PageList";
import { ScreenFrame } from "../shared/ScreenFrame";

export function ProtocolListScreen(): ReactElement {
  const { content } = useAppStores();

  return (
    <ScreenFrame header={<StackHeader title="Field Protocols" />}>
      <ScreenScroll>
        <PageList pages={content.getPages("protocol")} />
        <GuidanceFootnote />
      </ScreenScroll>
    </ScreenFrame>
  );
}
