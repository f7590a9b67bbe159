import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { CasesScreen } from "../screens/cases/CasesScreen";
import { EcgScreen } from "../screens/ecg/EcgScreen";
import { ExamListScreen } from "../screens/exam/ExamListScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { SignsScreen } from "../screens/signs/SignsScreen";
import type { TabRoutes } from "../types/routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Cases" component={CasesScreen} />
      <Tab.Screen name="Exam" component={ExamListScreen} />
      <Tab.Screen name="ECG" component={EcgScreen} />
      <Tab.Screen name="Signs" component={SignsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
