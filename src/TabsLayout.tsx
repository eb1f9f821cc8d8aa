import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Droplet from "lucide-react-native/icons/droplet";
import List from "lucide-react-native/icons/list";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";

import { TabBar } from "./ui/TabBar";

const TABS = [
  { name: "index", title: "log", icon: Droplet },
  { name: "history", title: "history", icon: List },
  { name: "chart", title: "chart", icon: ChartColumn },
  { name: "settings", title: "settings", icon: Settings },
] as const;

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <RillTabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function RillTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <TabBar
      tabs={TABS.map(({ name, title, icon }) => ({ name, icon, label: t(`tabs.${title}`) }))}
      selected={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}
