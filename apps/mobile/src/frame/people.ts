import { useChildren } from "@pocket/client";
import type { Member } from "@pocket/rules";
import type { ChipOption, Person } from "@pocket/ui";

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
