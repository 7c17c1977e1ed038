import { useChildren } from "@pocket/client";
import type { Member } from "@pocket/rules";
import type { ChipOption, Person } from "@pocket/ui";
import { useEffect, useState } from "react";

export function personOf({ displayName, color }: Member): Person {
  return { name: displayName, color };
}

export function useChildOptions(): ChipOption<string>[] {
  return useChildren().map((child) => ({
    value: child.id,
    label: child.displayName,
    avatar: personOf(child),
  }));
}

/** The child whom a form picks by itself, if there was only one when it opened. Deleting a child picks no other. */
export function useOnlyChild(): string[] {
  const children = useChildren().map(({ id }) => id);
  return useState(children.length === 1 ? children : [])[0];
}

/** Takes a child who was deleted meanwhile out of a form's choice, where nobody could untick them. */
export function useWithoutDeleted(childIds: readonly string[], onChange: (left: string[]) => void): void {
  const children = useChildren();
  const left = childIds.filter((childId) => children.some(({ id }) => id === childId));
  useEffect(() => {
    if (left.length < childIds.length) onChange(left);
  });
}
