import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { MessageBar } from "../../components/common/MessageBar";
import { Screen } from "../../components/common/Screen";
import { useAppStores } from "../../hooks/useAppStores";
import { CORNER, SPACE } from "../../theme/metrics";
import { formatList } from "../../utils/displayText";

function Snackbar(): ReactElement | null {
  const { message, undo } = useStore(useAppStores().snackbar);
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;

  return (
    <MessageBar
      tone={message.isError ? "error" : "snackbar"}
      message={message.text}
      action={message.revert && { label: "Undo", onPress: undo }}
      style={styles.snackbar}
    />
  );
}

function WriteErrorBar(): ReactElement | null {
  const { pendingWrites } = useAppStores();
  const subjects = useStore(pendingWrites, (state) => formatList(state.unsavedSubjects));
  const isFocused = useIsFocused();
  if (!subjects || !isFocused) return null;

  return (
    <MessageBar
      tone="error"
      message={`Your ${subjects} aren’t saved yet.`}
      action={{ label: "Try again", onPress: pendingWrites.getState().flush }}
    />
  );
}

interface ScreenFrameProps {
  header: ReactNode;
  footer?: ReactNode;
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** Every screen in the navigator: its body, with the snackbar and storage messages below it. */
export function ScreenFrame({
  header,
  footer,
  isAboveTabBar,
  children,
}: ScreenFrameProps): ReactElement {
  const { isTemporary } = useAppStores();

  return (
    <Screen isAboveTabBar={isAboveTabBar}>
      {header}
      <View style={styles.body}>
        {children}
        <Snackbar />
      </View>
      {isTemporary && <MessageBar tone="warning" message="Nothing is being saved." />}
      <WriteErrorBar />
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  snackbar: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.md,
    borderRadius: CORNER.button,
  },
});
