import type { Addresses } from "./address.ts";

export type NewsRoutes = { News: undefined };

export const NEWS_ADDRESSES: Addresses<NewsRoutes> = { News: { path: "news" } };
