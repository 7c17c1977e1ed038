import type { Call } from "../family.ts";

type Person = { id: string; call: Call };

/** The owner, the co-parent and two children. */
export interface Cast {
  parent: Call;
  tom: Person;
  ava: Person;
  ben: Person;
}

export const ROLES = ["owner", "coparent", "child", "sibling", "stranger", "nobody"];

/** The status for each of the roles, then "always" if it works while expired; and a valid input about Ava. */
export type Sample = [statuses: string, input: object];

/** One for every command. A name followed by a word is another way to use that command. */
export type Samples<Commands> = Record<keyof Commands | `${keyof Commands & string} ${string}`, Sample>;
