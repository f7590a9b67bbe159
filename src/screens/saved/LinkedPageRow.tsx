import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { LinkRow } from "../../components/common/LinkRow";
import { RowContent } from "../../components/common/RowContent";
import { useAppStores } from "../../hooks/useAppStores";
import { useFocusedDispatch } from "../../hooks/useFocusedDispatch";
import { MISSING_PAGE_LABEL } from "../../utils/displayText";

export function LinkedPageRow({ pageId }: { pageId: string }): ReactElement {
  const page = useAppStores().content.findPage(pageId);
  const navigation = useNavigation();
  const dispatch = useFocusedDispatch();
  if (!page) return <RowContent title={MISSING_PAGE_LABEL} icon="unlink" hue="secondary" />;

  // The editor closes, because the page lists this note and could open a second editor on it.
  function handlePress(): void {
    const routes = navigation.getState()?.routes ?? [];
    const isOpenedFromPage = routes[routes.length - 2]?.name === "Page";
    dispatch(isOpenedFromPage ? StackActions.pop() : StackActions.replace("Page", { pageId }));
  }

  return (
    <LinkRow
      title={page.title}
      subtitle="Linked page"
      icon={page.icon}
      hue={page.hue}
      onPress={handlePress}
    />
  );
}
