import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PinnedArea } from "../../components/common/PinnedArea";
import { SearchField } from "../../components/common/SearchField";
import type { Page } from "../../types/content";
import { createSearchIndex, searchItems } from "../../utils/search";
import { SearchResults } from "./SearchResults";

interface PageSearchProps {
  label: string;
  pages: readonly Page[];
  /** Shown while the query is blank. It is only hidden, so clearing the query renders no row. */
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
