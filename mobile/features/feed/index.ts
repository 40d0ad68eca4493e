export { FeedScreen } from "./FeedScreen";
export { FEED_PATH, describeRow, pathOfRow } from "./utils/rowText";
