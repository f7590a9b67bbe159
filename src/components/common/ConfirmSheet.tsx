import type { ReactElement } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../hooks/useTheme";
import { CONTENT_MAX_WIDTH, CORNER, SPACE } from "../../theme/metrics";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { MessageBar } from "./MessageBar";
import { ThemedText } from "./ThemedText";

interface ConfirmSheetProps {
  title: string;
  /** Says what will be lost. */
  message: string;
  errorMessage?: string;
  confirmLabel: string;
  confirmIcon: IconName;
  onConfirm(): void;
  /** Also called for the scrim and the Android back button. */
  onCancel(): void;
}

/** The sheet is open for as long as it is mounted. */
export function ConfirmSheet({
  title,
  message,
  errorMessage,
  confirmLabel,
  confirmIcon,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onCancel}
    >
      <View style={[styles.overlay, { backgroundColor: palette.scrim, paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onCancel}
          style={[
            styles.sheet,
            { backgroundColor: palette.card, paddingBottom: insets.bottom + SPACE.lg },
          ]}
        >
          <ScrollView contentContainerStyle={styles.text}>
            <ThemedText role="heading" variant="title">
              {title}
            </ThemedText>
            <ThemedText color="secondary">{message}</ThemedText>
          </ScrollView>
          {errorMessage && <MessageBar tone="error" message={errorMessage} style={styles.error} />}
          <Button label={confirmLabel} icon={confirmIcon} variant="danger" onPress={onConfirm} />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    gap: SPACE.md,
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    paddingTop: SPACE.xl + SPACE.xs,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  error: { borderRadius: CORNER.button },
  text: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
