import "./coveredScreens.css";

import { registerRootComponent } from "expo";

import { App } from "../src/App";

import { openPreviewDiary } from "./previewDiary";
import { previewServices } from "./previewServices";

void openPreviewDiary().then((openDiary) => {
  const services = { ...previewServices, openDiary };
  registerRootComponent(() => <App services={services} />);
});
