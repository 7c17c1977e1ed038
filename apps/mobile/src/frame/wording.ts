import type { Formats, Translate } from "@pocket/i18n";
import type { CommandInput, CommandName, News, RecordMaps } from "@pocket/rules";
import type { IconName } from "@pocket/ui";

import type { MemberRoutes } from "../routes/index.ts";

/** What a feature needs to put its writes and its news into words. */
export interface Wording {
  t: Translate;
  format: Formats;
  records: RecordMaps;
  /** The member who reads the words. */
  readerId: string;
  /** One who has left the family is "someone". */
  nameOf(memberId: string | undefined): string;
}

/** What a queued write does, to what, on which day and with which values: enough to know it and to enter it again. */
export interface WriteWords {
  title: string;
  particulars: (string | false | undefined)[];
}

/** `records` are as they were when the write was made. */
export type WriteWording<Commands> = {
  [Name in keyof Commands & CommandName]: (input: CommandInput<Name>, wording: Wording) => WriteWords;
};

type Destination = { [Name in keyof MemberRoutes]: [Name, MemberRoutes[Name]] }[keyof MemberRoutes];

export interface NewsWords {
  icon: IconName;
  /** Who did what: "Mum approved Dishes". */
  title: string;
  /** How much, and why. */
  details?: (string | false | undefined)[];
  opens?: Destination;
}

export type NewsWording<About extends { kind: string }> = {
  [Kind in About["kind"]]: {
    one(news: News<About & { kind: Kind }>, wording: Wording): NewsWords;
    /** One notification for several of this kind by one member: "Mum approved 30 chores: 300.00". */
    many?(news: News<About & { kind: Kind }>[], wording: Wording): string;
  };
};
