import { memo, type ReactElement } from "react";

import { Footnote } from "../../components/common/Footnote";
import { RowGroup } from "../../components/common/RowGroup";
import { TitledGroup } from "../../components/common/TitledGroup";
import { GuidanceFootnote } from "../../components/content/GuidanceFootnote";
import { useAppStores } from "../../hooks/useAppStores";
import type { Page } from "../../types/content";
import { PAGE_KIND_LABELS } from "../../utils/displayText";
import { PageRow } from "../common/PageRow";
import { PageNotes } from "./PageNotes";

/** The page's notes, related pages, source and the line on service guidance. */
export const PageFooter = memo(function PageFooter({ page }: { page: Page }): ReactElement {
  const relatedPages = (page.related ?? []).map(useAppStores().content.getPage);

  return (
    <>
      <PageNotes pageId={page.id} />
      {relatedPages.length > 0 && (
        <TitledGroup title="Related pages">
          <RowGroup>
            {relatedPages.map((related) => (
              <PageRow key={related.id} page={related} subtitle={PAGE_KIND_LABELS[related.kind]} />
            ))}
          </RowGroup>
        </TitledGroup>
      )}
      {page.source && <Footnote icon="book-outline" text={`Source: ${page.source}`} />}
      <GuidanceFootnote />
    </>
  );
});
