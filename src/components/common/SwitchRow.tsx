import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER } from "../../theme/metrics";
import { RowContent, type RowContentProps } from "./RowContent";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, as the platform's own control is too small for gloves. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { palette } = useTheme();
  const trackStyle = isOn
    ? [styles.trackOn, { backgroundColor: palette.accent, borderColor: palette.accent }]
    : { backgroundColor: palette.raised, borderColor: palette.outline };
  const thumbColor = isOn ? palette.onAccent : palette.outline;

  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      feedback="highlight"
      onPress={() => onChange(!isOn)}
    >
      <RowContent
        {...content}
        trailing={
          <View style={[styles.track, trackStyle]}>
            <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 2, borderRadius: CORNER.full, borderWidth: 2 },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: CORNER.full },
});
