import { StackActions } from "@react-navigation/native";

import type { StackRoutes } from "../types/routes";
import { useFocusedDispatch } from "./useFocusedDispatch";

type PushScreen = <Name extends keyof StackRoutes>(name: Name, params?: StackRoutes[Name]) => void;

/** Returns a function that opens a screen above the current one. */
export function usePushScreen(): PushScreen {
  const dispatch = useFocusedDispatch();
  return (name, params) => dispatch(StackActions.push(name, params));
}
