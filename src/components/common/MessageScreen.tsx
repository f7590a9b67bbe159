import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import type { ColorToken } from "../../theme/palettes";
import { ActionBar } from "./ActionBar";
import { DisplayTitle } from "./DisplayTitle";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Screen, ScreenScroll } from "./Screen";
import { ThemedText } from "./ThemedText";

interface MessageScreenProps {
  icon: IconName;
  hue: ColorToken;
  title: string;
  message: string;
  children?: ReactNode;
  actions: ReactNode;
}

/** A screen outside the navigator that explains one thing and offers the way on. */
export function MessageScreen({
  icon,
  hue,
  title,
  message,
  children,
  actions,
}: MessageScreenProps): ReactElement {
  const { isShort } = useTheme();

  return (
    <Screen>
      <ScreenScroll>
        <View style={[styles.badge, !isShort && styles.topSpacing]}>
          <IconBadge icon={icon} color={hue} size={72} />
        </View>
        <DisplayTitle title={title} />
        <ThemedText color="secondary" style={styles.message}>
          {message}
        </ThemedText>
        {children}
      </ScreenScroll>
      <ActionBar>{actions}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { padding: SPACE.xs },
  topSpacing: { marginTop: SPACE.xl },
  message: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.md },
});
