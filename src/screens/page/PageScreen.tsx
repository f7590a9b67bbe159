import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";

import { PinnedArea } from "../../components/common/PinnedArea";
import { ScreenScroll } from "../../components/common/Screen";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { useAppStores } from "../../hooks/useAppStores";
import { useHiddenPrompts } from "../../hooks/useHiddenPrompts";
import { useSectionScroll } from "../../hooks/useSectionScroll";
import { useSessionResume } from "../../hooks/useSessionResume";
import { useTheme } from "../../hooks/useTheme";
import type { StackScreenProps } from "../../types/routes";
import { createChecklist, getInitialPathwayId } from "../../utils/checklistProgress";
import { ScreenFrame } from "../common/ScreenFrame";
import { ScreenWakeLock } from "../common/ScreenWakeLock";
import { ChecklistActions } from "./ChecklistActions";
import { ChecklistSummary } from "./ChecklistSummary";
import { PageFooter } from "./PageFooter";
import { PageHeader } from "./PageHeader";
import { PageSection } from "./PageSection";
import { SamePatientPrompt } from "./SamePatientPrompt";
import { SignTitle } from "./SignTitle";

/** More section buttons wrap to a second row, which would leave too little of the page. */
const MAX_PINNED_SECTION_COUNT = 3;

/** The frame of every content page. What it shows follows from the page's sections. */
export function PageScreen({ route }: StackScreenProps<"Page">): ReactElement {
  const { content, checklists } = useAppStores();
  const { isShort, isNarrow } = useTheme();
  const page = content.getPage(route.params.pageId);

  const [pathwayId, setPathwayId] = useState(() =>
    getInitialPathwayId(page, checklists.getState().getTickedIds(page.id)),
  );
  const checklist = useMemo(() => createChecklist(page, pathwayId), [page, pathwayId]);
  const { hiddenIds, toggleHidden } = useHiddenPrompts(page.id);
  const { scrollRef, ...scroll } = useSectionScroll(checklist.sections.map(({ id }) => id));
  useSessionResume(page.id, scroll.scrollToTop);

  function handleSelectPathway(id: string): void {
    setPathwayId(id);
    scroll.scrollToTop();
  }

  // The first frame holds only the top of the page. The rest renders while the screen slides in.
  const isComplete = useDeferredValue(true, false);
  const sections = isComplete ? checklist.pageSections : checklist.pageSections.slice(0, 1);

  const isSign = page.kind === "sign";
  const hasChecklist = checklist.sections.length > 0;
  const isSummaryPinned =
    hasChecklist && !isShort && !isNarrow && checklist.sections.length <= MAX_PINNED_SECTION_COUNT;
  const summary = hasChecklist && (
    <View>
      <ChecklistSummary
        checklist={checklist}
        isHidingTicked={hiddenIds !== undefined}
        currentSectionId={scroll.currentSectionId}
        onToggleHidden={toggleHidden}
        onJump={scroll.scrollToSection}
      />
    </View>
  );

  return (
    <ScreenFrame
      header={<PageHeader page={page} hasTitle={!isSign} />}
      footer={hasChecklist && <ChecklistActions checklist={checklist} />}
    >
      <ScreenWakeLock />
      {page.pathways && (
        <PinnedArea>
          <SegmentedControl
            label="Pathway"
            segments={page.pathways.map(({ id, label }) => ({ value: id, label }))}
            selectedValue={pathwayId}
            onSelect={handleSelectPathway}
          />
        </PinnedArea>
      )}
      {isSummaryPinned && <PinnedArea hasDivider>{summary}</PinnedArea>}
      <ScreenScroll ref={scrollRef} onScroll={scroll.handleScroll} scrollEventThrottle={32}>
        {isSign && <SignTitle page={page} />}
        <SamePatientPrompt page={page} />
        {!isSummaryPinned && summary}
        {sections.map((section) => (
          <View
            key={section.id}
            onLayout={({ nativeEvent }) =>
              scroll.setSectionOffset(section.id, nativeEvent.layout.y)
            }
          >
            <PageSection section={section} checklist={checklist} hiddenIds={hiddenIds} />
          </View>
        ))}
        {isComplete && <PageFooter page={page} />}
      </ScreenScroll>
    </ScreenFrame>
  );
}
