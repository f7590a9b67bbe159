import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../components/common/Icon";
import { ThemedText } from "../../components/common/ThemedText";
import { Touchable } from "../../components/common/Touchable";
import { SectionJumpButton } from "../../components/content/SectionJumpButton";
import { useTickedIds } from "../../hooks/useSession";
import { SPACE } from "../../theme/metrics";
import type { Section } from "../../types/content";
import { type Checklist, countProgress } from "../../utils/checklistProgress";
import { SessionStatus } from "./SessionStatus";

interface SectionCounterProps {
  pageId: string;
  section: Section;
  isCurrent: boolean;
  onPress(): void;
}

function SectionCounter({ pageId, section, ...buttonProps }: SectionCounterProps): ReactElement {
  const progress = useTickedIds(pageId, (tickedIds) => countProgress([section], tickedIds));
  const label = section.shortHeading ?? section.heading;
  return <SectionJumpButton label={label} progress={useDeferredValue(progress)} {...buttonProps} />;
}

export interface RowsSummaryProps {
  checklist: Checklist;
  isHidingTicked: boolean;
  currentSectionId: string | undefined;
  onToggleHidden(): void;
  onJump(sectionId: string): void;
}

export function RowsSummary({
  checklist,
  isHidingTicked,
  currentSectionId,
  onToggleHidden,
  onJump,
}: RowsSummaryProps): ReactElement {
  const toggleLabel = isHidingTicked ? "Show all" : "Hide ticked";

  return (
    <>
      <SessionStatus checklist={checklist}>
        <Touchable aria-label={toggleLabel} onPress={onToggleHidden} style={styles.toggle}>
          <Icon name={isHidingTicked ? "eye-outline" : "eye-off-outline"} color="accent" />
          <ThemedText variant="label" color="accent">
            {toggleLabel}
          </ThemedText>
        </Touchable>
      </SessionStatus>
      <View style={styles.counters}>
        {checklist.sections.map((section) => (
          <SectionCounter
            key={section.id}
            pageId={checklist.page.id}
            section={section}
            isCurrent={section.id === currentSectionId}
            onPress={() => onJump(section.id)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: "row", alignItems: "center", gap: SPACE.xs + 2 },
  counters: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
