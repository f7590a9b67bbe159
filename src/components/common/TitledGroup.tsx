import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../theme/metrics";
import type { ColorToken } from "../../theme/palettes";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";

interface TitledGroupProps {
  title: string;
  icon?: IconName;
  hue?: ColorToken;
  count?: number;
  children: ReactNode;
}

/** A section heading and the cards under it. */
export function TitledGroup({ title, icon, hue, count, children }: TitledGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} color={hue} size={18} />}
        <ThemedText role="heading" variant="strong" style={styles.title}>
          {title}
        </ThemedText>
        {count !== undefined && (
          <ThemedText variant="label" color="secondary">
            {count}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, paddingTop: SPACE.sm },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  title: { flex: 1 },
});
