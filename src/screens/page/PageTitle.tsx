import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DisplayTitle } from "../../components/common/DisplayTitle";
import { Pill } from "../../components/common/Pill";
import { SPACE } from "../../theme/metrics";
import type { Page } from "../../types/content";

/** The title in the body of a page. A sign also shows its region and implications. */
export function PageTitle({ page }: { page: Page }): ReactElement {
  return (
    <View>
      <DisplayTitle title={page.title} />
      {page.implications && (
        <View style={styles.pills}>
          <Pill label={page.categoryTitle} hue={page.hue} />
          {page.implications.map((implication) => (
            <Pill key={implication} label={implication} hue="blue" />
          ))}
        </View>
      )}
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
