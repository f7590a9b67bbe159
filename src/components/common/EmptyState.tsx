import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { ThemedText } from "./ThemedText";

interface EmptyStateProps {
  icon: IconName;
  message: string;
}

export function EmptyState({ icon, message }: EmptyStateProps): ReactElement {
  const { isShort } = useTheme();

  return (
    <ScrollView contentContainerStyle={[styles.content, !isShort && styles.topSpacing]}>
      <IconBadge icon={icon} color="accent" size={isShort ? 64 : 96} />
      <ThemedText color="secondary" style={styles.message}>
        {message}
      </ThemedText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: SPACE.lg, padding: SPACE.xl },
  topSpacing: { paddingTop: 96 },
  message: { maxWidth: 300, textAlign: "center" },
});
