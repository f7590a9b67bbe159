import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LinkRow, RowChevron } from "../../components/common/LinkRow";
import { Pill } from "../../components/common/Pill";
import { usePushScreen } from "../../hooks/usePushScreen";
import { useSession } from "../../hooks/useSession";
import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import type { Page } from "../../types/content";
import { countPageProgress, formatProgress } from "../../utils/checklistProgress";

interface PageRowProps {
  page: Page;
  subtitle?: string;
  hasIcon?: boolean;
}

/** Opens `page`, and shows its progress while it has ticks. */
export const PageRow = memo(function PageRow({
  page,
  subtitle,
  hasIcon = true,
}: PageRowProps): ReactElement {
  const { isNarrow } = useTheme();
  const pushScreen = usePushScreen();
  const progress = useSession(
    page.id,
    (session) => session && formatProgress(countPageProgress(page, session.tickedIds)),
  );
  const pill = progress && <Pill label={progress} />;

  return (
    <LinkRow
      title={page.title}
      subtitle={subtitle}
      icon={hasIcon ? page.icon : undefined}
      hue={page.hue}
      detail={isNarrow && pill && <View style={styles.stackedPill}>{pill}</View>}
      trailing={
        <>
          {!isNarrow && pill}
          <RowChevron />
        </>
      }
      spokenDetail={progress && `${progress} ticked`}
      onPress={() => pushScreen("Page", { pageId: page.id })}
    />
  );
});

const styles = StyleSheet.create({
  stackedPill: { alignItems: "flex-start", marginTop: SPACE.xs },
});
