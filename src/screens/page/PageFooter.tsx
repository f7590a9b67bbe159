import { memo, type ReactElement } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import { Footnote } from "../../components/common/Footnote";
import { RowGroup } from "../../components/common/RowGroup";
import { TitledGroup } from "../../components/common/TitledGroup";
import { GuidanceFootnote } from "../../components/content/GuidanceFootnote";
import { NoteRow } from "../../components/saved/NoteRow";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";
import type { Page } from "../../types/content";
import { PAGE_KIND_LABELS } from "../../utils/displayText";
import { PageRow } from "../shared/PageRow";

/** The page's notes, related pages, source and the line on service guidance. */
export const PageFooter = memo(function PageFooter({ page }: { page: Page }): ReactElement {
  const { content, notes } = useAppStores();
  const pushScreen = usePushScreen();
  const pageNotes = useStore(
    notes,
    useShallow((state) => state.summaries.filter((note) => note.pageId === page.id)),
  );
  const relatedPages = (page.related ?? []).map(content.getPage);

  return (
    <>
      {pageNotes.length > 0 && (
        <TitledGroup title="Your notes" count={pageNotes.length}>
          <RowGroup>
            {pageNotes.map((note) => (
              <NoteRow
                key={note.id}
                note={note}
                onPress={() => pushScreen("NoteEditor", { noteId: note.id })}
              />
            ))}
          </RowGroup>
        </TitledGroup>
      )}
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
