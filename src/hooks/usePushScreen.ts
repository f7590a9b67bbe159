import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { StackRoutes } from "../types/routes";

type PushScreen = <Name extends keyof StackRoutes>(name: Name, params?: StackRoutes[Name]) => void;

/** Returns a stable function that opens a screen above the current one, once per double tap. */
export function usePushScreen(): PushScreen {
  const navigation = useNavigation();

  return useCallback(
    (name, params) => {
      if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
}
