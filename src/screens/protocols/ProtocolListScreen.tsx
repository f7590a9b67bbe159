import type { ReactElement } from "react";

import { ScreenScroll } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { GuidanceFootnote } from "../../components/content/GuidanceFootnote";
import { useAppStores } from "../../hooks/useAppStores";
import { PageList } from "../common/PageList";
import { ScreenFrame } from "../common/ScreenFrame";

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
