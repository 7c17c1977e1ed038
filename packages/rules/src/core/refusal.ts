/** Every way in which a request is refused: its HTTP status, and a message whose blanks `details` fills. */
const REFUSALS = {
  unauthenticated: [401, "Sign in first."],
  deleted: [401, "This profile has been deleted."],
  wrong_credentials: [401, "The email or password is wrong."],
  wrong_pin: [401, "The PIN is wrong. Tries left: {triesLeft}."],
  unknown_code: [401, "This code is unknown, expired or used up."],
  code_locked: [401, "Five wrong PINs ended this code."],
  subscription_expired: [402, "The subscription has expired, so the family is read-only."],
  parents_only: [403, "Only a parent can do this."],
  owner_only: [403, "Only the family's owner can do this."],
  children_only: [403, "Only a child can do this."],
  undo_too_late: [403, "A child can undo only their own spending, on the day it was recorded."],
  https_required: [403, "This server answers only over HTTPS."],
  not_found: [404, "There is no such record."],

  no_family: [409, "Create or join a family first."],
  has_family: [409, "This account already belongs to a family."],
  email_taken: [409, "An account with this email already exists."],
  id_in_use: [409, "This id is already in use."],
  code_in_use: [409, "This code is already in use."],
  stale: [409, "The record has changed since it was shown."],
  insufficient_balance: [409, "Insufficient balance: {availableMinor} minor units are available."],
  undo_overdraws: [409, "The money is already used: {shortMinor} minor units are missing."],
  already_undone: [409, "This entry has already been undone."],
  not_undoable: [409, "This kind of entry cannot be undone or corrected here."],
  count_matches: [409, "The count equals the recorded total."],
  goal_short: [409, "The goal holds only {savedMinor} minor units."],
  goal_closed: [409, "The goal has been bought or deleted."],
  goal_not_reached: [409, "The goal has not been reached."],
  already_decided: [409, "The chore is already {status}."],
  already_claimed: [409, "Another child has claimed this chore."],
  wrong_status: [409, "This is not possible while the chore is {status}."],
  not_due_yet: [409, "The chore is for a day in the future: {date}."],
  claim_too_early: [409, "A chore can be claimed from the day before: {date}."],
  child_away: [409, "That child is away on that day."],
  no_request: [409, "No request is waiting."],
  proposal_decided: [409, "The proposal has already been decided."],
  currency_fixed: [409, "The currency cannot change once amounts are recorded in it."],
  owner_stays: [409, "The owner leaves by deleting the family."],
  mail_unavailable: [409, "This server cannot send email. Its operator can reset the password."],

  too_large: [413, "A request can be at most 64 KiB."],

  invalid: [422, "The value is not valid."],
  required: [422, "A value is required."],
  too_long: [422, "The text can be at most {limit} characters."],
  bad_character: [422, "The text holds a character that cannot be stored."],
  bad_date: [422, "Give a real date from 2000 to 2099 as YYYY-MM-DD."],
  bad_email: [422, "This is not an email address."],
  bad_code: [422, "A code has 8 letters and digits."],
  bad_pin: [422, "A PIN has 4 digits."],
  bad_currency: [422, "This is not an ISO 4217 currency code."],
  bad_time_zone: [422, "This is not an IANA time zone."],
  bad_birth_year: [422, "Give a four-digit year that is not in the future."],
  bad_percent: [422, "Give a whole percentage from 1 to 100."],
  bad_receipt: [422, "The receipt was not accepted."],
  wrong_reset_code: [422, "This reset code is wrong or has expired."],
  wrong_password: [422, "The current password is wrong."],
  password_short: [422, "A password needs at least {limit} characters."],
  key_reused: [422, "This Idempotency-Key was used for another request."],
  amount_unreadable: [422, "This is not an amount."],
  amount_separators: [422, "The amount's separators are misplaced."],
  amount_decimals: [422, "This currency has {decimals} decimals."],
  amount_zero: [422, "The amount must be above zero."],
  amount_sign: [422, "The amount has the wrong sign: spending is negative, and income is positive."],
  amount_too_large: [422, "One amount can be at most {limitMinor} minor units."],
  future_date: [422, "The date cannot be in the future."],
  past_date: [422, "The date cannot be in the past."],
  end_before_start: [422, "The end cannot be before the start."],
  start_too_early: [422, "An allowance can start at most a year back: {date}."],
  month_day_too_late: [422, "A payday must be on day 1 to 28, which every month has."],
  weekdays_required: [422, "Choose at least one weekday."],
  never_due: [422, "No day from today until the end date fits this schedule."],
  goal_required: [422, "Choose a goal."],
  child_required: [422, "Choose a child."],
  proposer_required: [422, "An accepted proposal must include the child who made it."],
  turns_need_two: [422, "Taking turns needs at least two children."],
  paid_needs_approval: [422, "A paid chore always needs a parent's approval."],
  note_required: [422, "An adjustment needs a note or a kind."],
  reason_required: [422, "Lowering a reward needs a reason."],
  limit_children: [422, "A family can have at most {limit} children."],
  limit_parents: [422, "A family can have at most 2 parents."],
  limit_chores: [422, "A family can have at most {limit} active chores."],
  limit_goals: [422, "A child can have at most {limit} goals at a time."],
  limit_proposals: [422, "A child can have at most {limit} open proposals."],
  limit_absences: [422, "A child can have at most {limit} planned absences."],

  too_many_tries: [429, "Too many tries. Wait {minutes} minutes."],
  internal: [500, "Something went wrong on the server. Reference: {reference}."],
  unavailable: [503, "The server cannot reach or write to its database."],

  // A device gives these by itself.
  offline: [400, "This needs a connection to the server."],
  storage_full: [400, "The device has no room to store this."],
  bad_address: [400, "This is not a server address."],
  insecure_address: [400, "The address must start with https://."],
  not_our_server: [400, "No Pocket Money server answers at this address."],
  pins_differ: [400, "The two PINs differ."],
  purchase_cancelled: [400, "The purchase was cancelled."],
  purchase_failed: [400, "The purchase failed."],
  nothing_to_restore: [400, "There is no purchase to restore."],
} as const;

export type RefusalCode = keyof typeof REFUSALS;
export const REFUSAL_CODES = Object.keys(REFUSALS) as RefusalCode[];

/** Names that end in `Minor` are amounts, `date` is a day, and `by` is a member's id. */
export type RefusalDetails = Record<string, string | number | undefined>;

export interface Refusal {
  code: RefusalCode;
  /** The input field at fault, as a dotted path. */
  field?: string;
  details?: RefusalDetails;
}

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusalMessage(refusal));
    this.refusal = refusal;
  }
}

export function refuse(code: RefusalCode, details?: RefusalDetails): never {
  throw new Refused({ code, details });
}

export function refuseField(field: string, code: RefusalCode, details?: RefusalDetails): never {
  throw new Refused({ code, field, details });
}

export function isRefusalCode(code: unknown): code is RefusalCode {
  return typeof code === "string" && Object.hasOwn(REFUSALS, code);
}

export function refusalStatus(code: RefusalCode): number {
  return REFUSALS[code][0];
}

/** For people who call the API. The app translates by code. */
export function refusalMessage({ code, field, details }: Refusal): string {
  const text = REFUSALS[code][1].replace(/\{(\w+)\}/g, (_, name: string) => String(details?.[name]));
  return field ? `${field}: ${text}` : text;
}
