import type { QueueRoutes } from "../../routes/queue.ts";
import type { Screens } from "../../routes/index.ts";
import { QueueScreen } from "./QueueScreen.tsx";

export const QUEUE_SCREENS: Screens<QueueRoutes> = {
  Queue: QueueScreen,
};
