// Each length of a list makes a statement of its own. Only a few lengths are used, so that all of them stay prepared.

const ALWAYS_WHOLE = 4;
const ROWS_A_STATEMENT = 64;

/** Splits rows that are written. Both databases limit the values in one statement. */
export function inStatements<T>(items: T[]): T[][] {
  const batches: T[][] = [];
  for (let at = 0; at < items.length;) {
    const left = Math.min(items.length - at, ROWS_A_STATEMENT);
    const size = left <= ALWAYS_WHOLE ? left : 2 ** Math.floor(Math.log2(left));
    batches.push(items.slice(at, at + size));
    at += size;
  }
  return batches;
}

/** Lengthens the list of an `in`, with values that no row has. PostgreSQL refuses an empty one. */
export function padded(values: readonly string[]): readonly string[] {
  const { length } = values;
  if (length > 0 && length <= ALWAYS_WHOLE) return values;
  return [...values, ...Array<string>(2 ** Math.ceil(Math.log2(length || 1)) - length).fill("")];
}
