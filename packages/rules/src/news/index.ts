import { readNews } from "./commands.ts";

export const NEWS_COMMANDS = { readNews };

export { NEWS_READ_AT_ONCE } from "./commands.ts";
