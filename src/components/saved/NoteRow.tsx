import type { ReactElement } from "react";
import { type AccessibilityProps, StyleSheet } from "react-native";

import { SPACE } from "../../theme/metrics";
import type { NoteSummary } from "../../types/userData";
import { formatDateTime } from "../../utils/displayText";
import { isBlank } from "../../utils/noteRules";
import { LinkRow } from "../common/LinkRow";
import { ThemedText } from "../common/ThemedText";

interface NoteRowProps {
  note: NoteSummary;
  pageLabel?: string;
  accessibility?: AccessibilityProps;
  onPress(): void;
}

/** A note without a title is listed by the start of its body. */
export function NoteRow({ note, pageLabel, accessibility, onPress }: NoteRowProps): ReactElement {
  const hasTitle = !isBlank(note.title);
  const metadata = [pageLabel, formatDateTime(note.updatedAt)].filter(Boolean).join(" · ");

  return (
    <LinkRow
      title={hasTitle ? note.title : note.preview}
      subtitle={hasTitle ? note.preview : undefined}
      detail={
        <ThemedText variant="small" color="secondary" style={styles.metadata}>
          {metadata}
        </ThemedText>
      }
      spokenDetail={metadata}
      accessibility={accessibility}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  metadata: { marginVertical: SPACE.xs },
});
