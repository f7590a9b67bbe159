import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import { formatProgress, type Progress } from "../../utils/checklistProgress";
import { ProgressBar } from "../common/ProgressBar";
import { ThemedText } from "../common/ThemedText";
import { Touchable } from "../common/Touchable";

interface SectionJumpButtonProps {
  label: string;
  progress: Progress;
  isCurrent: boolean;
  onPress(): void;
}

export const SectionJumpButton = memo(function SectionJumpButton({
  label,
  progress,
  isCurrent,
  onPress,
}: SectionJumpButtonProps): ReactElement {
  const { palette, textScale } = useTheme();
  const colorStyle = isCurrent
    ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.card };

  return (
    <Touchable
      aria-label={`${label}, ${formatProgress(progress)} ticked`}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.button, colorStyle, { flexBasis: 20 + 70 * textScale }]}
    >
      <ThemedText variant="label">{label}</ThemedText>
      <ThemedText variant="caption" color="secondary">
        {formatProgress(progress)}
      </ThemedText>
      <ProgressBar progress={progress} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs + 2,
    paddingBottom: SPACE.sm,
    borderRadius: CORNER.inner,
    borderWidth: 1.5,
    overflow: "hidden",
  },
});
