// The type check runs these: each marked line must fail to compile.
import { type LineRules, LINES, type LineTable } from "./lines.ts";

const { transfer, ...others } = LINES;
const { group, sign, type, undoneBy, corrects, inLaterCount } = transfer;

({ ...others, transfer }) satisfies LineTable;
// @ts-expect-error -- a line has no entry
others satisfies LineTable;

({ group, sign, type, undoneBy, corrects, inLaterCount }) satisfies LineRules;
// @ts-expect-error -- nobody said whether it is earned, spent or neither
({ sign, type, undoneBy, corrects, inLaterCount }) satisfies LineRules;
// @ts-expect-error -- it has no sign
({ group, type, undoneBy, corrects, inLaterCount }) satisfies LineRules;
// @ts-expect-error -- no filter would find it
({ group, sign, undoneBy, corrects, inLaterCount }) satisfies LineRules;
// @ts-expect-error -- nobody said who can undo it
({ group, sign, type, corrects, inLaterCount }) satisfies LineRules;
