import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../components/common/Button";
import { useActivePageIds } from "../../hooks/useSession";
import { CORNER } from "../../theme/metrics";
import { ClearAllTicksSheet } from "../common/ClearAllTicksSheet";

export function NewJobButton({ onStarted }: { onStarted(): void }): ReactElement | null {
  const hasTicks = useDeferredValue(useActivePageIds().length > 0);
  const [isConfirming, setIsConfirming] = useState(false);

  // The ticks can expire while the sheet is open.
  if (isConfirming && !hasTicks) setIsConfirming(false);
  if (!hasTicks) return null;

  return (
    <>
      <Button
        label="New job"
        icon="refresh"
        variant="secondary"
        isCompact
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ClearAllTicksSheet
          title="Start a new job?"
          onCleared={onStarted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER.full },
});
