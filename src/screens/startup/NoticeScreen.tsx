import type { ReactElement } from "react";

import { Button } from "../../components/common/Button";
import { MessageScreen } from "../../components/common/MessageScreen";
import { Disclaimer } from "../../components/content/Disclaimer";
import { useAppStores } from "../../hooks/useAppStores";
import { APP_NAME, APP_PURPOSE } from "../../utils/appIdentity";

export function NoticeScreen(): ReactElement {
  const { content, preferences } = useAppStores();
  const { values, updatePreferences } = preferences.getState();
  const isContentUpdate = values.disclaimerAcceptedAt !== null;

  function handleAccept(): void {
    updatePreferences({
      disclaimerAcceptedAt: Date.now(),
      acceptedContentVersion: content.version,
    });
  }

  return (
    <MessageScreen
      icon="clipboard"
      hue="accent"
      title={APP_NAME}
      message={
        isContentUpdate ? "The content has been updated. Please read this again." : APP_PURPOSE
      }
      actions={<Button label="I understand" onPress={handleAccept} />}
    >
      <Disclaimer />
    </MessageScreen>
  );
}
