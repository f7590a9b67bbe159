import type { ReactElement } from "react";

import { useTheme } from "../../hooks/useTheme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { InputBox } from "./InputBox";

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { isNarrow } = useTheme();
  const clearButton = (
    <IconButton
      label="Clear search"
      icon="close-circle"
      color="outline"
      onPress={() => onChangeQuery("")}
    />
  );

  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChangeQuery}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="search"
      leading={!isNarrow && <Icon name="search" color="secondary" />}
      trailing={query !== "" && clearButton}
    />
  );
}
