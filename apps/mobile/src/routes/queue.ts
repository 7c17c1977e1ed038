import type { Addresses } from "./address.ts";

export type QueueRoutes = {
  Queue: undefined;
};

export const QUEUE_ADDRESSES: Addresses<QueueRoutes> = {
  Queue: { path: "queue" },
};
