import { bringUpToToday } from "../catch-up.ts";
import { checkCommandInput, type CommandName, runCommand } from "../commands.ts";
import { Draft } from "../core/draft.ts";
import { derivedId } from "../core/ids.ts";
import { applyChanges, type Collection, emptyMaps, type RecordTypes } from "../records/collections.ts";
import { type Refusal, Refused } from "../core/refusal.ts";
import { sourceOf, type Where } from "../records/source.ts";
import { foundFamily } from "../family/founding.ts";
import type { Day, Instant } from "../time/days.ts";

export const MIA = derivedId("mia");
export const TOM = derivedId("tom");
export const AVA = derivedId("ava");
export const BEN = derivedId("ben");
export const CARL = derivedId("carl");

/** Two parents and three children, whose commands run on records in memory. */
export class Household {
  records = emptyMaps();
  private commandCount = 0;

  constructor(public today: Day = "2026-10-06") {
    const founding = { id: "family", name: "Test", currency: "DKK", locale: "en", timeZone: "UTC" } as const;
    const { family, owner } = foundFamily(founding, { id: MIA, displayName: "Mia" }, today, this.now);
    this.write((draft) => {
      draft.add("families", { ...family, subscriptionStatus: "active" });
      draft.add("members", owner);
      draft.add("members", { ...owner, id: TOM, role: "coparent" });
    });
    [AVA, BEN, CARL].forEach((id, at) =>
      this.must("addChild", { id, displayName: "Child", color: "#8c491a", joinCode: `ACDEFGH${at}` }),
    );
  }

  get now(): Instant {
    return `${this.today}T10:00:00.000Z`;
  }

  /** The refusal, if there is one. The command is about Ava and gets a fresh id, unless the input says otherwise. */
  run(name: CommandName, input: object, actorId = MIA, madeOn = this.today): Refusal | undefined {
    const commandId = String(++this.commandCount);
    const about = /Occurrence|markDone|Chore|Proposal/.test(name) ? {} : { childId: AVA };
    const checked = checkCommandInput(name, { id: this.lastId, newId: this.lastId, ...about, ...input });
    if (!checked.ok) return checked.refusals[0];
    try {
      this.write((draft) => {
        const [family, actor] = [draft.require("families", "family"), draft.require("members", actorId)];
        runCommand(name, checked.value, {
          draft,
          family,
          actor,
          today: this.today,
          now: this.now,
          madeOn,
          commandId,
        });
      });
    } catch (error) {
      if (error instanceof Refused) return error.refusal;
      throw error;
    }
    return undefined;
  }

  /** Runs a command that must succeed, and returns its fresh id. */
  must(name: CommandName, input: object, actorId = MIA): string {
    const refusal = this.run(name, input, actorId);
    if (refusal) throw new Refused(refusal);
    return this.lastId;
  }

  goTo(day: Day): void {
    this.today = day;
    this.write((draft) => bringUpToToday(draft, draft.require("families", "family"), day, this.now));
  }

  all<C extends Collection>(collection: C, where: Where<C> = {}): RecordTypes[C][] {
    return sourceOf(this.records).find(collection, where);
  }

  available(childId = AVA): number | undefined {
    return this.records.balances.get(childId)?.availableMinor;
  }

  private get lastId(): string {
    return derivedId(String(this.commandCount));
  }

  private write(rule: (draft: Draft) => unknown): void {
    const draft = new Draft(sourceOf(this.records));
    rule(draft);
    this.records = applyChanges(this.records, draft.changes());
  }
}
