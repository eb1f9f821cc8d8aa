import "./coveredScreens.css";

import { registerRootComponent } from "expo";

import { openPreviewDiary } from "./previewDiary";
import { previewServices } from "./previewServices";
import { App } from "../src/App";

void openPreviewDiary().then((openDiary) => {
  const services = { ...previewServices, openDiary };
  registerRootComponent(() => <App services={services} />);
});
