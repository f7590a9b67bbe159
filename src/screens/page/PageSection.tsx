import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement } from "react";

import { Surface } from "../../components/common/Surface";
import { TitledGroup } from "../../components/common/TitledGroup";
import { DataTable } from "../../components/content/DataTable";
import { LeadGrid } from "../../components/content/LeadGrid";
import { TemplateCard } from "../../components/content/TemplateCard";
import { TextCard } from "../../components/content/TextCard";
import { ThresholdHelper } from "../../components/content/ThresholdHelper";
import { useAppStores } from "../../hooks/useAppStores";
import { useCopyText } from "../../hooks/useCopyText";
import { usePushScreen } from "../../hooks/usePushScreen";
import type { Section } from "../../types/content";
import { formatTemplateText } from "../../utils/copyText";
import { ChecklistSection, type ChecklistSectionProps } from "./ChecklistSection";

function TemplateSection({ section, title }: { section: Section; title: string }): ReactElement {
  const copyText = useCopyText();
  const pushScreen = usePushScreen();

  return (
    <TemplateCard
      section={section}
      onCopy={() => copyText(formatTemplateText(section), "Copied normal findings")}
      onOpenLargeText={() => pushScreen("TemplateReader", { title, section })}
    />
  );
}

function ThresholdSection({ section }: { section: Section }): ReactElement {
  const { stemiThresholds } = useAppStores().content;
  // The key clears the selection when another screen covers this page.
  const key = useIsFocused() ? "focused" : "covered";
  return <ThresholdHelper key={key} section={section} thresholds={stemiThresholds} />;
}

function TableSection({ section }: { section: Section }): ReactElement {
  if (section.layout === "threshold-helper") return <ThresholdSection section={section} />;
  if (section.layout !== "lead-grid") return <DataTable section={section} />;

  return (
    <TitledGroup title={section.heading}>
      <Surface>
        <LeadGrid leads={section.prompts} />
      </Surface>
    </TitledGroup>
  );
}

export const PageSection = memo(function PageSection(props: ChecklistSectionProps): ReactElement {
  const { section, checklist } = props;

  switch (section.style) {
    case "checklist":
      return <ChecklistSection {...props} />;
    case "table":
      return <TableSection section={section} />;
    case "template":
      return <TemplateSection section={section} title={checklist.page.title} />;
    case "text":
      return <TextCard section={section} />;
  }
});
