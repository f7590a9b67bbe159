import { memo, type ReactElement, useDeferredValue } from "react";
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

const PageLink = memo(function PageLink({
  page,
  subtitle,
  hasIcon = true,
  progress,
}: PageRowProps & { progress: string | undefined }): ReactElement {
  const { isNarrow } = useTheme();
  const pushScreen = usePushScreen();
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

/** Opens `page`, and shows its progress while it has ticks. The count follows a tick's frame. */
export function PageRow(props: PageRowProps): ReactElement {
  const progress = useSession(
    props.page.id,
    (session) => session && formatProgress(countPageProgress(props.page, session.tickedIds)),
  );
  return <PageLink {...props} progress={useDeferredValue(progress)} />;
}

const styles = StyleSheet.create({
  stackedPill: { alignItems: "flex-start", marginTop: SPACE.xs },
});
