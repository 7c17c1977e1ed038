export { Announcements } from "./Announcements.tsx";
export { useNewsAction } from "./use-news-action.ts";
