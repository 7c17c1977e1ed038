export { ChildsDay } from "./ChildsDay.tsx";
export { byRoutine, routineOf } from "./routine.ts";
export { RoutineList } from "./RoutineList.tsx";
