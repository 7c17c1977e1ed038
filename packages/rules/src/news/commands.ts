import * as z from "zod/mini";

import { always, command } from "../core/command.ts";
import { id } from "../core/fields.ts";

export const NEWS_READ_AT_ONCE = 500;

export const readNews = command({
  summary: "Mark news as read",
  method: "POST",
  path: "/news/read",
  input: z.object({ ids: z.array(id).check(z.maxLength(NEWS_READ_AT_ONCE)) }),
  who: "anyone",
  allowedWhenExpired: always,
  rule({ draft, actor }, { ids }) {
    // What has aged out of the list meanwhile needs no mark.
    const seen = new Set(ids);
    for (const news of draft.find("news", { readerId: actor.id }))
      if (seen.has(news.id) && !news.read) draft.update("news", news, { read: true });
  },
});
