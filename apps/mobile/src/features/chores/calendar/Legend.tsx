import { tones } from "@pocket/theme";
import { Icon, type StatusTagProps, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

/** The word for each icon that is in use. A screen reader hears the words in the cells. */
export function Legend({ tags }: { tags: StatusTagProps[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-2.5 px-2">
      {[...new Map(tags.map((tag) => [tag.label, tag])).values()].map(({ icon, tone, label }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1 pt-1.5">
          <Icon name={icon} size={13} color={tones[tone].strong} />
          <Text variant="tiny" tone="muted" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
