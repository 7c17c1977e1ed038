import { account } from "./account.ts";
import { allowance } from "./allowance.ts";
import { approvals } from "./approvals.ts";
import { away } from "./away.ts";
import { board } from "./board.ts";
import { calendar } from "./calendar.ts";
import { chores } from "./chores.ts";
import { common } from "./common.ts";
import { errors } from "./errors/index.ts";
import { goals } from "./goals.ts";
import { ledger } from "./ledger.ts";
import { news } from "./news.ts";
import { overview } from "./overview.ts";
import { paywall } from "./paywall.ts";
import { pictures } from "./pictures.ts";
import { queue } from "./queue.ts";
import { settings } from "./settings.ts";
import { shell } from "./shell.ts";
import { starters } from "./starters.ts";
import { terms } from "./terms.ts";

export const AREAS = {
  account,
  allowance,
  approvals,
  away,
  board,
  calendar,
  chores,
  common,
  errors,
  goals,
  ledger,
  news,
  overview,
  paywall,
  pictures,
  queue,
  settings,
  shell,
  starters,
  terms,
};

export type Messages = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]["en"] };
