import type { ReactElement } from "react";

import { RowGroup } from "../../components/common/RowGroup";
import type { Page } from "../../types/content";
import { PageRow } from "./PageRow";

interface PageListProps {
  pages: readonly Page[];
  hasIcons?: boolean;
}

export function PageList({ pages, hasIcons }: PageListProps): ReactElement {
  return (
    <RowGroup>
      {pages.map((page) => (
        <PageRow key={page.id} page={page} subtitle={page.summary} hasIcon={hasIcons} />
      ))}
    </RowGroup>
  );
}
