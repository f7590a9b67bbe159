import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Footnote } from "../../components/common/Footnote";
import { RowContent } from "../../components/common/RowContent";
import { RowGroup } from "../../components/common/RowGroup";
import { TitledGroup } from "../../components/common/TitledGroup";
import { SPACE } from "../../theme/metrics";
import type { Section } from "../../types/content";
import type { Checklist } from "../../utils/checklistProgress";
import { ChecklistPrompt } from "./ChecklistPrompt";

const DEFAULT_TICK_HINT = "Tick once it’s on your card: present, absent or unable to assess.";

export interface ChecklistSectionProps {
  section: Section;
  checklist: Checklist;
  hiddenIds: readonly string[] | undefined;
}

export function ChecklistSection({
  section,
  checklist,
  hiddenIds,
}: ChecklistSectionProps): ReactElement {
  const prompts = section.prompts
    .filter((prompt) => !hiddenIds?.includes(prompt.id))
    .map((prompt) => <ChecklistPrompt key={prompt.id} prompt={prompt} checklist={checklist} />);

  return (
    <>
      {section === checklist.sections[0] && (
        <View style={styles.hint}>
          <Footnote text={checklist.page.tickHint ?? DEFAULT_TICK_HINT} />
        </View>
      )}
      <TitledGroup title={section.heading}>
        {/* The note of a criteria section is its cut-off, which stands beside the score. */}
        {section.note && checklist.layout !== "criteria" && <Footnote text={section.note} />}
        {checklist.layout === "rows" ? (
          <RowGroup>
            {prompts}
            {prompts.length === 0 && (
              <RowContent title="Nothing left in this section" titleColor="secondary" />
            )}
          </RowGroup>
        ) : (
          prompts
        )}
      </TitledGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: SPACE.xs },
});
