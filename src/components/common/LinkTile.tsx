import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER } from "../../theme/metrics";
import type { ColorToken } from "../../theme/palettes";
import { formatAccessibleName } from "../../utils/displayText";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Surface } from "./Surface";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

interface LinkTileProps {
  icon: IconName;
  hue: ColorToken;
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A large target for a screen that is needed in a hurry. */
export function LinkTile({ icon, hue, title, subtitle, onPress }: LinkTileProps): ReactElement {
  const { isNarrow } = useTheme();

  return (
    <Touchable
      aria-label={formatAccessibleName(title, subtitle)}
      onPress={onPress}
      style={[styles.tile, !isNarrow && styles.equalWidth]}
    >
      <Surface style={styles.card}>
        <IconBadge icon={icon} color={hue} size={44} />
        <View>
          <ThemedText variant="strong">{title}</ThemedText>
          <ThemedText variant="caption" color="secondary">
            {subtitle}
          </ThemedText>
        </View>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: CORNER.card, overflow: "hidden" },
  equalWidth: { flex: 1 },
  card: { flexGrow: 1 },
});
