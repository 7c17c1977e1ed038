export const space = {
  gutter: 22,
  section: 20,
  /** The least width and height of anything that can be tapped. */
  target: 44,
  /** The widest that one column of content grows. */
  column: 640,
  /** The widest that a page of several columns grows. */
  spread: 1240,
} as const;

export const radii = { field: 16, card: 20, group: 26, sheet: 36 } as const;

export const shadows = {
  card: "0 1px 3px rgba(70, 45, 20, 0.07)",
  floating: "0 6px 18px rgba(70, 35, 10, 0.28)",
} as const;
