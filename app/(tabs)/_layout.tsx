export { TabsLayout as default } from "../../src/TabsLayout";
