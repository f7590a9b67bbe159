import { type NavigationAction, useNavigation } from "@react-navigation/native";

/**
 * Returns a function that dispatches a navigation action only while this screen has focus. The
 * second press of a double tap arrives after focus has moved, so a double tap navigates once.
 */
export function useFocusedDispatch(): (action: NavigationAction) => void {
  const navigation = useNavigation();

  return (action) => {
    if (navigation.isFocused()) navigation.dispatch(action);
  };
}
