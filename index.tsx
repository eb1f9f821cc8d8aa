import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { phoneServices } from "./src/phone/phoneServices";
import { holdSplash } from "./src/phone/splash";
import { routes } from "./src/routes";

holdSplash();

registerRootComponent(() => <App services={phoneServices} routes={routes} />);
