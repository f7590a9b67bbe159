import { type ReactElement, useDeferredValue } from "react";

import { EmptyState } from "../../components/common/EmptyState";
import { RowGroup } from "../../components/common/RowGroup";
import { ScreenScroll } from "../../components/common/Screen";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { Page } from "../../types/content";
import type { SearchResult } from "../../utils/search";
import { PageRow } from "./PageRow";

const NO_MATCH_MESSAGE = "No matches. Try another term.";

/** The rows that fit above an open keyboard. The rest follow the keystroke's frame. */
const IMMEDIATE_ROW_COUNT = 4;

const NO_RESULTS: SearchResult<Page>[] = [];

export function SearchResults({ results }: { results: SearchResult<Page>[] }): ReactElement {
  const deferredResults = useDeferredValue(results, NO_RESULTS);
  useAnnouncement(results.length === 0 ? NO_MATCH_MESSAGE : undefined);
  if (results.length === 0) return <EmptyState icon="search" message={NO_MATCH_MESSAGE} />;

  // A row that is already on screen stays, so that the list does not flicker between keystrokes.
  const mountedPages = new Set(deferredResults.map(({ item }) => item));
  const visibleResults = results.filter(
    ({ item }, index) => index < IMMEDIATE_ROW_COUNT || mountedPages.has(item),
  );

  return (
    <ScreenScroll keyboardDismissMode="on-drag">
      <RowGroup>
        {visibleResults.map(({ item: page, synonym }) => (
          <PageRow
            key={page.id}
            page={page}
            subtitle={synonym ? `Matches “${synonym}”` : (page.summary ?? page.categoryTitle)}
          />
        ))}
      </RowGroup>
    </ScreenScroll>
  );
}
