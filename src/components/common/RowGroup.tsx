import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";

interface RowCellProps {
  isFirst: boolean;
  isLast: boolean;
  /** Outlines a row that is being dragged. */
  isLifted?: boolean;
  children: ReactNode;
}

/** One row's part of a card. A virtualised list uses it in place of RowGroup. */
export function RowCell({ isFirst, isLast, isLifted, children }: RowCellProps): ReactElement {
  const { palette } = useTheme();

  return (
    <View
      style={[{ backgroundColor: palette.card }, isFirst && styles.first, isLast && styles.last]}
    >
      {children}
      {!isLast && <View style={[styles.divider, { backgroundColor: palette.divider }]} />}
      {isLifted && <View style={[styles.outline, { borderColor: palette.accent }]} />}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <RowCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    overflow: "hidden",
  },
  last: {
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
    overflow: "hidden",
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: CORNER.card,
    borderWidth: 2,
    pointerEvents: "none",
  },
  divider: { height: 1, marginLeft: SPACE.lg },
});
