import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DisplayTitle } from "../../components/common/DisplayTitle";
import { Pill } from "../../components/common/Pill";
import { SPACE } from "../../theme/metrics";
import type { Page } from "../../types/content";

/** The title of a sign, with its region and implications. */
export function SignTitle({ page }: { page: Page }): ReactElement {
  return (
    <View>
      <DisplayTitle title={page.title} />
      <View style={styles.pills}>
        <Pill label={page.categoryTitle} hue={page.hue} />
        {page.implications?.map((implication) => (
          <Pill key={implication} label={implication} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.sm,
    marginTop: SPACE.xs,
    padding: SPACE.xs,
  },
});
