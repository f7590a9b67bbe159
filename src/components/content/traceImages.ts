import type { ImageSourcePropType } from "react-native";

import type { Diagram } from "../../types/content";

// `npm run images` draws these. They are alpha masks, tinted by the theme.

export const GRID_IMAGE: ImageSourcePropType = require("../../../assets/traces/grid.png");

export const TRACE_IMAGES: Record<Diagram["image"], ImageSourcePropType> = {
  normal: require("../../../assets/traces/normal.png"),
  "de-winter": require("../../../assets/traces/de-winter.png"),
  "wellens-a": require("../../../assets/traces/wellens-a.png"),
  "wellens-b": require("../../../assets/traces/wellens-b.png"),
  "hyperacute-t": require("../../../assets/traces/hyperacute-t.png"),
  posterior: require("../../../assets/traces/posterior.png"),
  "concordant-elevation": require("../../../assets/traces/concordant-elevation.png"),
  "concordant-depression": require("../../../assets/traces/concordant-depression.png"),
  "discordant-elevation": require("../../../assets/traces/discordant-elevation.png"),
  hyperkalaemia: require("../../../assets/traces/hyperkalaemia.png"),
  hypokalaemia: require("../../../assets/traces/hypokalaemia.png"),
  hypercalcaemia: require("../../../assets/traces/hypercalcaemia.png"),
  hypocalcaemia: require("../../../assets/traces/hypocalcaemia.png"),
};
