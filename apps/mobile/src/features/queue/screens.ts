import type { QueueRoutes } from "../../routes/queue.ts";
import type { Screens } from "../../routes/index.ts";
import { QueueScreen } from "./QueueScreen.tsx";
import { RewindScreen } from "./RewindScreen.tsx";

export const QUEUE_SCREENS: Screens<QueueRoutes> = {
  Queue: QueueScreen,
  Rewind: RewindScreen,
};
