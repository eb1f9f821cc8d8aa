export { NotFoundScreen as default } from "../src/notice/NotFoundScreen";
