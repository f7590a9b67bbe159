import type { ReactElement } from "react";

import { Button } from "../../components/common/Button";
import { MessageScreen } from "../../components/common/MessageScreen";
import { useAnnouncement } from "../../hooks/useAnnouncement";

const TITLE = "Something went wrong";

export function RenderErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  useAnnouncement(TITLE);

  return (
    <MessageScreen
      icon="construct"
      hue="amber"
      title={TITLE}
      message="That screen couldn’t be shown. Your ticks, bookmarks and saved notes are still there. Try again to go back to Cases."
      actions={<Button label="Try again" onPress={onRetry} />}
    />
  );
}
