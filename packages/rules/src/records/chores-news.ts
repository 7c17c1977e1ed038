import type { Day, DayRange } from "../time/days.ts";

/** Something that happened to one occurrence. */
export interface ChoreDayNews {
  kind:
    | "choreDone"
    | "choreReopened"
    | "choreApproved"
    | "choreUndone"
    | "choreRejected"
    | "choreSkipped"
    | "choreUnskipped"
    | "choreMoved"
    | "choreGiven"
    | "choreTakenAway"
    | "choreAsked"
    | "choreAskDeclined"
    | "offerTaken"
    | "offerFree";
  occurrenceId: string;
  title: string;
  date: Day;
  rewardMinor: number;
  formerRewardMinor?: number;
  formerDate?: Day;
  /** Where the child asked to move it. */
  wantedDate?: Day;
  /** The child's request was granted as asked. */
  granted?: true;
  reason?: string;
}

export interface ProposalNews {
  kind: "choreProposed" | "proposalAccepted" | "proposalDeclined";
  choreId: string;
  title: string;
  rewardMinor: number;
  formerRewardMinor?: number;
  /** It was accepted on other terms than were proposed. */
  changed?: true;
  reason?: string;
}

/** How one chore changed for one child in the coming week. */
export interface ChorePlanNews {
  kind: "chorePlanChanged";
  title: string;
  gained: Day[];
  lost: Day[];
  rewardMinor: number;
  formerRewardMinor?: number;
  formerTitle?: string;
}

export interface AwayNews extends DayRange {
  kind: "awayAdded" | "awayRemoved";
  everyWeeks?: 1 | 2;
}

export type ChoreNews = ChoreDayNews | ProposalNews | ChorePlanNews | AwayNews;
