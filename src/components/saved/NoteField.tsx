import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { SPACE } from "../../theme/metrics";
import type { NoteText } from "../../types/userData";
import { countCodePoints, getLengthError, NOTE_MAX_LENGTH } from "../../utils/noteRules";
import { InputBox } from "../common/InputBox";
import { ThemedText } from "../common/ThemedText";

interface NoteFieldProps {
  control: Control<NoteText>;
  name: keyof NoteText;
  label: string;
}

/** The input has no maxLength, which would cut a long paste without saying so. */
export function NoteField({ control, name, label }: NoteFieldProps): ReactElement {
  const { field } = useController({ control, name });
  const error = getLengthError(name, field.value);
  const isBody = name === "body";
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <ThemedText variant="label" color="secondary">
          {isBody ? label : `${label} (optional)`}
        </ThemedText>
        <ThemedText variant="caption" color={error ? "danger" : "secondary"}>
          {countCodePoints(field.value)} / {NOTE_MAX_LENGTH[name]}
        </ThemedText>
      </View>
      <InputBox
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        multiline={isBody}
        isInvalid={error !== undefined}
        style={isBody && styles.body}
      />
      {error && (
        <ThemedText role="alert" variant="label" color="danger" style={styles.error}>
          {error}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm, paddingTop: SPACE.sm },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.xs,
  },
  // A fixed height scrolls long text inside the field, and keeps the error in view.
  body: { height: 240 },
  error: { paddingHorizontal: SPACE.xs },
});
