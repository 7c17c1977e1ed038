import type { Clearance } from "@pocket/rules";

export interface Address<Params> {
  /** Under `/app/`. Each `:name` holds that parameter, and the others go in the query. */
  path: string;
  /** Who may open it. Anyone, unless given. */
  who?: Clearance;
  /** The parameters that are not text. */
  json?: (keyof NonNullable<Params>)[];
}

export type Addresses<Routes> = { [Name in keyof Routes]: Address<Routes[Name]> };
