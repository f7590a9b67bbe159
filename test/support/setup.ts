import * as fc from "fast-check";
import { AccessibilityInfo, Dimensions } from "react-native";

fc.configureGlobal({ seed: 20270110 });

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  measure: () => ({ x: 0, y: 0, pageX: 0, pageY: 0, width: 0, height: 0 }),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock("expo-navigation-bar", () => ({ NavigationBar: () => null }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-constants", () => ({ expoConfig: jest.requireActual("../../app.json").expo }));

beforeEach(() => {
  jest.clearAllMocks();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});
