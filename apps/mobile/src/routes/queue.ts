import type { Addresses } from "./address.ts";

export type QueueRoutes = {
  Queue: undefined;
  Rewind: undefined;
};

export const QUEUE_ADDRESSES: Addresses<QueueRoutes> = {
  Queue: { path: "queue" },
  Rewind: { path: "restored" },
};
