import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Layer } from "@/components/ui/layer";
import type { MoreRoutes, TabRoutes } from "@/hooks/routes";
import { useScreenState } from "@/hooks/screen-state";
import { useStoredSettings } from "@/hooks/settings";
import { TabShown } from "@/hooks/use-farm-query";
import { DashboardScreen } from "./dashboard-screen";
import { EggsScreen } from "./eggs-screen";
import { FinanceScreen } from "./finance-screen";
import { FlockScreen } from "./flock-screen";
import { MenuScreen } from "./menu-screen";
import { RemindersScreen } from "./reminders-screen";
import { ReportsScreen } from "./reports-screen";
import { SettingsScreen } from "./settings-screen";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabRoutes>();
const MoreStack = createNativeStackNavigator<MoreRoutes>();

function More(): ReactNode {
  return (
    <MoreStack.Navigator screenOptions={{ headerShown: false }}>
      <MoreStack.Screen name="Menu" component={MenuScreen} />
      <MoreStack.Screen name="Reminders" component={RemindersScreen} />
      <MoreStack.Screen name="Reports" component={ReportsScreen} />
      <MoreStack.Screen name="Settings" component={SettingsScreen} />
    </MoreStack.Navigator>
  );
}

/** A tab under a form has lost the focus but is still shown, so it keeps its figures fresh. */
function TabFrame({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const shown = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <TabShown value={shown}>
      <Layer state={shown ? "front" : "hidden"}>{children}</Layer>
    </TabShown>
  );
}

export function Tabs(): ReactNode {
  useStoredSettings();
  const damage = useScreenState((state) => state.damage);
  if (damage) throw damage;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabFrame routeKey={route.key}>{children}</TabFrame>}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Eggs" component={EggsScreen} />
      <Tab.Screen name="Flock" component={FlockScreen} />
      <Tab.Screen name="Finance" component={FinanceScreen} />
      <Tab.Screen name="More" component={More} />
    </Tab.Navigator>
  );
}
