export { ExportScreen as default } from "../src/export/ExportScreen";
