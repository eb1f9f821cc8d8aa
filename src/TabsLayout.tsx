import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Droplet from "lucide-react-native/icons/droplet";
import List from "lucide-react-native/icons/list";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { View } from "react-native";

import { useLocale } from "./i18n/LocaleProvider";
import { Page } from "./ui/Page";
import { TabBar } from "./ui/TabBar";
import { ToastStack } from "./ui/toast/ToastStack";

const TABS = [
  { name: "index", title: "log", icon: Droplet },
  { name: "history", title: "history", icon: List },
  { name: "chart", title: "chart", icon: ChartColumn },
  { name: "settings", title: "settings", icon: Settings },
] as const;

export function TabsLayout() {
  const [barHeight, setBarHeight] = useState(0);

  const renderTabBar = (props: BottomTabBarProps) => (
    <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
      <RillTabBar {...props} />
    </View>
  );

  return (
    <Page>
      <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <ToastStack barHeight={barHeight} />
    </Page>
  );
}

function RillTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useLocale();
  return (
    <TabBar
      tabs={TABS.map(({ name, title, icon }) => ({ name, icon, label: t(`tabs.${title}`) }))}
      selected={state.routes[state.index]?.name}
      onSelect={navigation.navigate}
    />
  );
}
