export { HelpScreen as default } from "../src/notice/HelpScreen";
