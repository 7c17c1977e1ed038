export { byRoutine, routineOf } from "./routine.ts";
