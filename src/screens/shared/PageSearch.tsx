import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { EmptyState } from "../../components/common/EmptyState";
import { PinnedArea } from "../../components/common/PinnedArea";
import { RowCell } from "../../components/common/RowGroup";
import { SCREEN_PADDING } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { Page } from "../../types/content";
import { createSearchIndex, searchItems, type SearchResult } from "../../utils/search";
import { PageRow } from "./PageRow";

const NO_MATCH_MESSAGE = "No matches. Try another term.";

/** The rows that fit above an open keyboard. The rest render after the first paint. */
const INITIAL_RESULT_COUNT = 6;

function SearchResults({ results }: { results: readonly SearchResult<Page>[] }): ReactElement {
  useAnnouncement(results.length === 0 ? NO_MATCH_MESSAGE : undefined);
  if (results.length === 0) return <EmptyState icon="search" message={NO_MATCH_MESSAGE} />;

  return (
    <FlatList
      data={results}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { item: page, synonym }, index }) => (
        <RowCell isFirst={index === 0} isLast={index === results.length - 1}>
          <PageRow
            page={page}
            subtitle={synonym ? `Matches “${synonym}”` : (page.summary ?? page.categoryTitle)}
          />
        </RowCell>
      )}
      initialNumToRender={INITIAL_RESULT_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={SCREEN_PADDING}
    />
  );
}

interface PageSearchProps {
  label: string;
  pages: readonly Page[];
  /** Shown while the query is blank. It stays mounted, so that clearing the query is instant. */
  children: ReactNode;
}

export function PageSearch({ label, pages, children }: PageSearchProps): ReactElement {
  const [query, setQuery] = useState("");
  const searchIndex = useMemo(() => createSearchIndex(pages), [pages]);
  const isSearching = query.trim() !== "";

  return (
    <>
      <PinnedArea>
        <SearchField label={label} query={query} onChangeQuery={setQuery} />
      </PinnedArea>
      {isSearching && <SearchResults results={searchItems(searchIndex, query)} />}
      <View style={isSearching ? styles.hidden : styles.visible}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: "none" },
});
