import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { useTheme } from "../../hooks/useTheme";
import { Icon } from "../common/Icon";
import { ThemedText } from "../common/ThemedText";

/** The row must travel this far, in dp, so that a slip while scrolling deletes nothing. */
const DELETE_DISTANCE = 96;

interface SwipeToDeleteProps {
  onDelete(): void;
  /** While `isSwiping`, the row must ignore presses: releasing a swipe is not a press. */
  renderRow(isSwiping: boolean): ReactNode;
}

export function SwipeToDelete({ onDelete, renderRow }: SwipeToDeleteProps): ReactElement {
  const { palette } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleWillOpen(): void {
    // Closing leaves the row usable if the deletion fails.
    swipeableRef.current?.close();
    onDelete();
  }

  const renderDeleteHint = (): ReactElement => (
    <View aria-hidden style={[styles.hint, { backgroundColor: palette.danger }]}>
      <Icon name="trash" color="onAccent" size={22} />
      <ThemedText variant="label" color="onAccent" maxScale={1.3}>
        Delete
      </ThemedText>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteHint}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleWillOpen}
      onSwipeableClose={() => setIsSwiping(false)}
      childrenContainerStyle={{ backgroundColor: palette.card }}
    >
      {renderRow(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  hint: { width: DELETE_DISTANCE, alignItems: "center", justifyContent: "center" },
});
