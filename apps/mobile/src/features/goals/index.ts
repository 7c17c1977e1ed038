export { GoalProgress } from "./GoalProgress.tsx";
