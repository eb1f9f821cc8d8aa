import "./coveredScreens.css";
import "./swipes.css";

import { registerRootComponent } from "expo";

import { App } from "../src/App";
import { routes } from "../src/routes";

import { treatMouseAsFinger } from "./mouseAsFinger";
import { openPreviewDiary } from "./previewDiary";
import { previewServices } from "./previewServices";

treatMouseAsFinger();

void openPreviewDiary().then((openDiary) => {
  const services = { ...previewServices, openDiary };
  registerRootComponent(() => <App services={services} routes={routes} />);
});
