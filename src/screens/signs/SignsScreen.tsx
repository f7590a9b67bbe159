import { type ReactElement, useMemo, useState } from "react";

import { SegmentedControl } from "../../components/common/SegmentedControl";
import { TabHeader } from "../../components/common/TabHeader";
import { TitledGroup } from "../../components/common/TitledGroup";
import { useAppStores } from "../../hooks/useAppStores";
import { groupByCategory, groupByImplication } from "../../utils/pageGroups";
import { PageList } from "../common/PageList";
import { PageSearch } from "../common/PageSearch";
import { ScreenFrame } from "../common/ScreenFrame";
import { TabScroll } from "../common/TabScroll";

const GROUPINGS = [
  { value: "region", label: "By region" },
  { value: "implication", label: "By implication" },
] as const;

export function SignsScreen(): ReactElement {
  const { content } = useAppStores();
  const signs = useMemo(() => content.getPages("sign"), [content]);
  const [grouping, setGrouping] = useState<"region" | "implication">("region");
  const groups =
    grouping === "region" ? groupByCategory(signs, content.categories) : groupByImplication(signs);

  return (
    <ScreenFrame isAboveTabBar header={<TabHeader title="Signs" />}>
      <PageSearch label="Search signs" pages={signs}>
        <TabScroll>
          <SegmentedControl
            label="Group signs"
            segments={GROUPINGS}
            selectedValue={grouping}
            onSelect={setGrouping}
          />
          {groups.map(({ title, pages }) => (
            <TitledGroup key={title} title={title} count={pages.length}>
              <PageList
                pages={pages}
                hasIcons={false}
                subtitleField={grouping === "region" ? "summary" : "categoryTitle"}
              />
            </TitledGroup>
          ))}
        </TabScroll>
      </PageSearch>
    </ScreenFrame>
  );
}
