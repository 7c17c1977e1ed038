export const SYNC_REFUSALS = {
  unauthenticated: [401, "Sign in first."],
  deleted: [401, "This profile has been deleted."],
  key_reused: [422, "This Idempotency-Key was used for another request."],
  offline: [400, "This needs a connection to the server."],
  storage_full: [400, "The device has no room to store this."],
} as const;
