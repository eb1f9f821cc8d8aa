export { NoticeScreen as default } from "../src/notice/NoticeScreen";
