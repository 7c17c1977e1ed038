export const LIMITS = {
  entryMajorUnits: 100_000,
  children: 12,
  activeChores: 100,
  liveGoals: 50,
  openProposals: 20,
  plannedAbsences: 50,
  nameLength: 40,
  titleLength: 60,
  noteLength: 500,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  requestBytes: 64 * 1024,
} as const;
