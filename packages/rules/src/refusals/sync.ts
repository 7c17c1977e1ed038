export const SYNC_REFUSALS = {
  unauthenticated: [401, "Sign in first."],
  deleted: [401, "This profile has been deleted."],
  currency_changed: [409, "The amount was typed in {typedIn}, but the family now uses {currency}."],
  key_reused: [422, "This Idempotency-Key was used for another request."],
  unknown_command: [422, "There is no such command in this release."],
  app_outdated: [426, "This app is older than its server. Update the app."],
  server_outdated: [426, "This server is older than the app. Update the server."],
  too_many_waits: [429, "At most {limit} syncs can wait with one token."],
  offline: [400, "This needs a connection to the server."],
  storage_full: [400, "The device has no room to store this."],
  rule_failed: [400, "The app could not work out this change."],
  count_not_repeated: [400, "A count is not sent again after a restore."],
} as const;
