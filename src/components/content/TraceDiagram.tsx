import { type ReactElement, useDeferredValue } from "react";
import { Image, StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import type { Diagram } from "../../types/content";
import { ThemedText } from "../common/ThemedText";
import { GRID_IMAGE, TRACE_IMAGES } from "./traceImages";

export function TraceDiagram({ diagram }: { diagram: Diagram }): ReactElement {
  const { palette } = useTheme();
  // The canvas reserves its space, so the images can mount after the page's first frame.
  const hasImages = useDeferredValue(true, false);

  return (
    <View accessible role="img" aria-label={`Schematic. ${diagram.description}`}>
      <View aria-hidden style={styles.canvas}>
        {hasImages && (
          <>
            <Image source={GRID_IMAGE} tintColor={palette.divider} style={styles.layer} />
            <Image
              source={TRACE_IMAGES[diagram.image]}
              tintColor={palette.rose}
              style={styles.layer}
            />
          </>
        )}
      </View>
      <ThemedText variant="small" color="secondary" style={styles.caption}>
        Schematic
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: "100%", aspectRatio: 3 },
  layer: { position: "absolute", width: "100%", height: "100%" },
  caption: { marginTop: SPACE.xs, textAlign: "right" },
});
