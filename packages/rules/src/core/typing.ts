const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in order, in runs of ten that begin with zero. */
function valueOf(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(point - before - 1))) before++;
  return String(before % 10);
}

/** With any keypad's digits as 0 to 9, and without the unseen marks that pasted text carries. */
export function plainTyping(typed: string): string {
  return typed.replace(/\p{Cf}/gu, "").replace(/\p{Nd}/gu, valueOf);
}
