export { FAMILY_NEWS_WORDS } from "./news-words.ts";
export { FAMILY_WRITE_WORDS } from "./write-words.ts";
