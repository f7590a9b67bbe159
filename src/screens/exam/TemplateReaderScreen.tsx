import { CommonActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { Footnote } from "../../components/common/Footnote";
import { ScreenScroll } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { ThemedText } from "../../components/common/ThemedText";
import { useFocusedDispatch } from "../../hooks/useFocusedDispatch";
import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import type { StackScreenProps } from "../../types/routes";
import { ScreenFrame } from "../common/ScreenFrame";
import { ScreenWakeLock } from "../common/ScreenWakeLock";

export function TemplateReaderScreen({ route }: StackScreenProps<"TemplateReader">): ReactElement {
  const { title, section } = route.params;
  const { isNarrow } = useTheme();
  const dispatch = useFocusedDispatch();

  return (
    <ScreenFrame
      header={<StackHeader title={title} />}
      footer={
        <ActionBar>
          <Button
            label="Done"
            variant="secondary"
            onPress={() => dispatch(CommonActions.goBack())}
          />
        </ActionBar>
      }
    >
      <ScreenWakeLock />
      <ScreenScroll>
        {section.note && <Footnote text={section.note} />}
        {section.prompts.map((prompt) => (
          <ThemedText
            key={prompt.id}
            variant="reading"
            maxScale={isNarrow ? 1.3 : undefined}
            style={styles.line}
          >
            {prompt.text}
          </ThemedText>
        ))}
      </ScreenScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  line: { padding: SPACE.xs },
});
