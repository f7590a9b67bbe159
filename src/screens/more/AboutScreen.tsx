import Constants from "expo-constants";
import type { ReactElement } from "react";

import { RowContent } from "../../components/common/RowContent";
import { RowGroup } from "../../components/common/RowGroup";
import { ScreenScroll } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { TitledGroup } from "../../components/common/TitledGroup";
import { Disclaimer } from "../../components/content/Disclaimer";
import { ValueRow } from "../../components/content/ValueRow";
import { useAppStores } from "../../hooks/useAppStores";
import { APP_NAME, APP_PURPOSE } from "../../utils/appIdentity";
import { formatIsoDate } from "../../utils/displayText";
import { ScreenFrame } from "../common/ScreenFrame";

export function AboutScreen(): ReactElement {
  const { content } = useAppStores();

  return (
    <ScreenFrame header={<StackHeader title="About" />}>
      <ScreenScroll>
        <RowGroup>
          <RowContent icon="clipboard" title={APP_NAME} subtitle={APP_PURPOSE} />
          <ValueRow label="App version" value={Constants.expoConfig?.version ?? ""} />
          <ValueRow label="Content version" value={content.version} />
          <ValueRow label="Content date" value={formatIsoDate(content.date)} />
        </RowGroup>
        <TitledGroup title="Notice">
          <Disclaimer />
        </TitledGroup>
        <TitledGroup title="The content">
          <RowGroup>
            <RowContent
              isParagraph
              icon="flag"
              hue="rose"
              title="Not yet reviewed"
              subtitle="The content is model-written: an AI model wrote it. No clinician has reviewed it yet."
            />
            <RowContent
              isParagraph
              icon="map"
              hue="green"
              title="Regional practice"
              subtitle="Terms, forms and the law follow South Australia. They differ in other states and between services."
            />
          </RowGroup>
        </TitledGroup>
        <TitledGroup title="Your data">
          <RowGroup>
            <RowContent
              isParagraph
              icon="lock-closed"
              hue="violet"
              title="Stays on this phone"
              subtitle="The app collects nothing and makes no backup. Your notes stay on this phone and do not move to a new one."
            />
          </RowGroup>
        </TitledGroup>
      </ScreenScroll>
    </ScreenFrame>
  );
}
