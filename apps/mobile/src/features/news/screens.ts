import type { Screens } from "../../routes/index.ts";
import type { NewsRoutes } from "../../routes/news.ts";
import { NewsScreen } from "./NewsScreen.tsx";

export const NEWS_SCREENS: Screens<NewsRoutes> = { News: NewsScreen };
