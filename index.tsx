import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./src/App";
import { phoneServices } from "./src/phone/phoneServices";

void preventAutoHideAsync();

registerRootComponent(() => <App services={phoneServices} />);
