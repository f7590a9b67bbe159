import { type ReactElement, useMemo, useState } from "react";

import { TabHeader } from "../../components/common/TabHeader";
import { TitledGroup } from "../../components/common/TitledGroup";
import { useAppStores } from "../../hooks/useAppStores";
import { groupByCategory } from "../../utils/pageGroups";
import { DraftList } from "../common/DraftList";
import { PageList } from "../common/PageList";
import { PageSearch } from "../common/PageSearch";
import { ScreenFrame } from "../common/ScreenFrame";
import { TabScroll } from "../common/TabScroll";
import { InProgressList } from "./InProgressList";
import { NewJobButton } from "./NewJobButton";

export function CasesScreen(): ReactElement {
  const { content } = useAppStores();
  const cases = useMemo(() => content.getPages("case"), [content]);
  // A new key clears the search and the scroll offset of the last job.
  const [jobKey, setJobKey] = useState(0);
  const newJobButton = <NewJobButton onStarted={() => setJobKey(jobKey + 1)} />;

  return (
    <ScreenFrame isAboveTabBar header={<TabHeader title="Cases" action={newJobButton} />}>
      <PageSearch key={jobKey} label="Search complaints" pages={cases}>
        <TabScroll>
          <DraftList />
          <InProgressList />
          {groupByCategory(cases, content.categories).map(({ title, category, pages }) => (
            <TitledGroup
              key={title}
              title={title}
              icon={category?.icon}
              hue={category?.hue}
              count={pages.length}
            >
              <PageList pages={pages} hasIcons={false} />
            </TitledGroup>
          ))}
        </TabScroll>
      </PageSearch>
    </ScreenFrame>
  );
}
