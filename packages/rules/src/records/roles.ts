/** Who a command or a screen is for. "anyone" is a parent, or a child for their own records. */
export type Clearance = "owner" | "parent" | "child" | "anyone";

/** What each role may do. "parent" is the family's owner. */
const ROLES = {
  parent: ["owner", "parent", "anyone"],
  coparent: ["parent", "anyone"],
  child: ["child", "anyone"],
} as const satisfies Record<string, readonly Clearance[]>;

export type Role = keyof typeof ROLES;

/** A role that this release does not know may do nothing. */
export function isCleared({ role }: { role: Role }, clearance: Clearance): boolean {
  return Object.hasOwn(ROLES, role) && (ROLES[role] as readonly Clearance[]).includes(clearance);
}

export const isOwner = (member: { role: Role }): boolean => isCleared(member, "owner");
export const isParent = (member: { role: Role }): boolean => isCleared(member, "parent");
export const isChild = (member: { role: Role }): boolean => isCleared(member, "child");
