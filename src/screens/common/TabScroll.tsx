import { useScrollToTop } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useRef } from "react";
import type { ScrollView } from "react-native";

import { ScreenScroll } from "../../components/common/Screen";

/** The body of a tab. Pressing the tab again scrolls it to the top. */
export function TabScroll({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return <ScreenScroll ref={scrollRef}>{children}</ScreenScroll>;
}
