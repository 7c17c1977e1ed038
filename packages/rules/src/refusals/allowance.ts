export const ALLOWANCE_REFUSALS = {
  bad_percent: [422, "Give a whole percentage from 1 to 100."],
  start_too_early: [422, "An allowance can start at most a year back: {date}."],
  month_day_too_late: [422, "A payday must be on day 1 to 28, which every month has."],
  goal_required: [422, "Choose a goal."],
} as const;
