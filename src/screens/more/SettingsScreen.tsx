import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { RowGroup } from "../../components/common/RowGroup";
import { ScreenScroll } from "../../components/common/Screen";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { StackHeader } from "../../components/common/StackHeader";
import { Surface } from "../../components/common/Surface";
import { SwitchRow } from "../../components/common/SwitchRow";
import { ThemedText } from "../../components/common/ThemedText";
import { TitledGroup } from "../../components/common/TitledGroup";
import { TickBox } from "../../components/content/TickBox";
import { useAppStores } from "../../hooks/useAppStores";
import { SPACE } from "../../theme/metrics";
import { ScreenFrame } from "../common/ScreenFrame";
import { DataSettings } from "./DataSettings";

const THEME_SEGMENTS = [
  { value: "dark", label: "Dark" },
  { value: "light", label: "Light" },
  { value: "system", label: "System" },
] as const;

const TEXT_SCALE_SEGMENTS = [0.85, 1, 1.2, 1.4, 1.6].map((value) => ({
  value,
  label: `${Math.round(value * 100)}%`,
}));

export function SettingsScreen(): ReactElement {
  const { values, updatePreferences } = useStore(useAppStores().preferences);

  return (
    <ScreenFrame header={<StackHeader title="Settings" />}>
      <ScreenScroll>
        <TitledGroup title="Appearance">
          <Surface>
            <SegmentedControl
              label="Theme"
              isLabelVisible
              segments={THEME_SEGMENTS}
              selectedValue={values.theme}
              onSelect={(theme) => updatePreferences({ theme })}
            />
            <SegmentedControl
              label="Text size"
              isLabelVisible
              segments={TEXT_SCALE_SEGMENTS}
              selectedValue={values.textScale}
              onSelect={(textScale) => updatePreferences({ textScale })}
            />
            <View style={styles.sample}>
              <TickBox isTicked />
              <ThemedText style={styles.sampleText}>A prompt looks like this</ThemedText>
            </View>
          </Surface>
        </TitledGroup>
        <RowGroup>
          <SwitchRow
            icon="sunny"
            hue="amber"
            title="Keep screen awake"
            subtitle="On detail pages"
            isOn={values.keepAwake}
            onChange={(keepAwake) => updatePreferences({ keepAwake })}
          />
        </RowGroup>
        <DataSettings />
      </ScreenScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sample: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingTop: SPACE.sm },
  sampleText: { flex: 1 },
});
