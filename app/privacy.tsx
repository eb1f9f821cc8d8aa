export { PrivacyScreen as default } from "../src/notice/PrivacyScreen";
