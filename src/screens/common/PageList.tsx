import type { ReactElement } from "react";

import { RowGroup } from "../../components/common/RowGroup";
import type { Page } from "../../types/content";
import { PageRow } from "./PageRow";

interface PageListProps {
  pages: readonly Page[];
  hasIcons?: boolean;
  /** The field that shows under each title. */
  subtitleField?: "summary" | "categoryTitle";
}

export function PageList({
  pages,
  hasIcons,
  subtitleField = "summary",
}: PageListProps): ReactElement {
  return (
    <RowGroup>
      {pages.map((page) => (
        <PageRow key={page.id} page={page} subtitle={page[subtitleField]} hasIcon={hasIcons} />
      ))}
    </RowGroup>
  );
}
