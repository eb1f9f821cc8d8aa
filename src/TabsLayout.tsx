import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Droplet from "lucide-react-native/icons/droplet";
import List from "lucide-react-native/icons/list";
import Settings from "lucide-react-native/icons/settings";

import { t } from "./i18n/t";
import { TabBar } from "./ui/TabBar";

const TABS = [
  { name: "index", label: t("tabs.log"), icon: Droplet },
  { name: "history", label: t("tabs.history"), icon: List },
  { name: "chart", label: t("tabs.chart"), icon: ChartColumn },
  { name: "settings", label: t("tabs.settings"), icon: Settings },
];

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <TabBar
      tabs={TABS}
      selected={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}
