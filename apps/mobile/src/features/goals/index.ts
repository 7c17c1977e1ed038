export { GoalProgress } from "./GoalProgress.tsx";
export { GOAL_NEWS_WORDS } from "./news-words.ts";
export { GOAL_WRITE_WORDS } from "./write-words.ts";
