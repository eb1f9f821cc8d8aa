import "./coveredScreens.css";
import "./swipes.css";

import { registerRootComponent } from "expo";

import { App } from "../src/App";
import { routes } from "../src/routes";

import { treatMouseAsFinger } from "./mouseAsFinger";
import { openPreviewStorage } from "./previewDiary";
import { loadPreviewFonts } from "./previewFonts";
import { previewServices } from "./previewServices";

treatMouseAsFinger();

void Promise.all([openPreviewStorage(), loadPreviewFonts()]).then(([storage]) => {
  const services = { ...previewServices, ...storage };
  registerRootComponent(() => <App services={services} routes={routes} />);
});
