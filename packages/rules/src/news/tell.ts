import type { CommandScope, Scope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import { type Happening, NEWS_KEPT_DAYS } from "../records/news.ts";
import { isParent } from "../records/roles.ts";
import { plusDays } from "../time/days.ts";

/** "child" is the one whom it concerns. */
type Readers = "child" | "parents" | "child and parents" | { memberId: string };

/** For news that names nobody as its cause, such as what falls due. The command's own sender is told of it too. */
export function byItself(scope: CommandScope): Scope & { actor: undefined } {
  return { ...scope, actor: undefined };
}

/** Adds to the readers' news. Nobody is told what they did themselves; a scope without an actor is the server's. */
export function tell(
  scope: Scope & Partial<Pick<CommandScope, "actor" | "commandId">>,
  readers: Readers,
  { childId, ...about }: Happening & { childId?: string },
): void {
  const { draft, today, now, actor, commandId = `${today}/${now}` } = scope;
  for (const member of draft.find("members")) {
    const isReader =
      typeof readers === "object"
        ? member.id === readers.memberId
        : (readers !== "parents" && member.id === childId) || (readers !== "child" && isParent(member));
    if (!isReader || member.id === actor?.id) continue;
    const place = draft.count("news");
    draft.add("news", {
      id: derivedId("news", commandId, member.id, String(place), JSON.stringify(about)),
      readerId: member.id,
      childId,
      by: actor?.id,
      date: today,
      at: now,
      place,
      about: about as Happening,
    });
  }
}

export function dropOldNews({ draft, today }: Scope): void {
  for (const news of draft.find("news", { date: { until: plusDays(today, -NEWS_KEPT_DAYS) } }))
    draft.remove("news", news);
}
