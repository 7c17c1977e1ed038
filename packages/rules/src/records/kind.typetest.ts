// The type check runs these: each marked line must fail to compile.
import type { Where } from "./source.ts";
import { everything, field, itsChild, recordKind } from "./kind.ts";

const kind = recordKind<{ id: string; childId: string }>();
const { audience, columns, snapshot, chunks, whenChildIsDeleted } = {
  audience: itsChild,
  columns: { childId: field("childId") },
  snapshot: everything,
  chunks: "whole",
  whenChildIsDeleted: "erased",
} as const;

kind({ audience, columns, snapshot, chunks, whenChildIsDeleted });
// @ts-expect-error -- nobody said who sees it
kind({ columns, snapshot, chunks, whenChildIsDeleted });
// @ts-expect-error -- nobody said what a snapshot holds
kind({ audience, columns, chunks, whenChildIsDeleted });
// @ts-expect-error -- a device would not store it
kind({ audience, columns, snapshot, whenChildIsDeleted });
// @ts-expect-error -- it would outlive its child
kind({ audience, columns, snapshot, chunks });
// @ts-expect-error -- it cannot be erased by a column that it lacks
kind({ audience, columns: {}, snapshot, chunks, whenChildIsDeleted });

// @ts-expect-error -- a goal's name has no column
export const byName: Where<"goals"> = { name: "Kite" };
