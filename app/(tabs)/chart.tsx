export { ChartScreen as default } from "../../src/chart/ChartScreen";
