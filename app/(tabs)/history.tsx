export { HistoryScreen as default } from "../../src/history/HistoryScreen";
