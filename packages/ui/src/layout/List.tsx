import { colors, shadows, type TextTone, type Tone } from "@pocket/theme";
import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { PixelRatio } from "react-native";

import { Avatar, IconBubble, type Person } from "../base/Bubbles.tsx";
import type { IconName } from "../base/element-props.ts";
import { Icon, Text, View } from "../base/elements";
import { useLabels } from "../base/labels.ts";
import { PendingTag, StatusTag, type StatusTagProps } from "../base/Tags.tsx";
import { Touchable } from "../base/Touchable.tsx";

// Room for a long word. With less, the value moves under the title.
const ROOM_FOR_TITLE = { flexBasis: 100 * PixelRatio.getFontScale() };

function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-line/70" />;
}

export function List({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-group border border-line bg-surface py-1" style={{ boxShadow: shadows.card }}>
      {Children.toArray(children).map((row, index) => (
        <View key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </View>
      ))}
    </View>
  );
}

/** One row's share of a List, for virtualised lists, which render their rows one by one. */
export function ListSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={`border-x border-line bg-surface ${first ? "rounded-t-group border-t pt-1" : ""} ${last ? "rounded-b-group border-b pb-1" : ""}`}
    >
      {!first && <Divider />}
      {children}
    </View>
  );
}

export interface ListRowProps {
  title: string;
  titleTone?: TextTone;
  /** A longer title is cut. */
  titleLines?: number;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  avatar?: Person;
  /** An amount or a setting's value, on the right, with `valueNote` under it. */
  value?: string;
  valueTone?: TextTone;
  valueNote?: string;
  status?: StatusTagProps;
  struck?: boolean;
  pending?: boolean;
  chevron?: boolean;
  /** It lies outside the pressed area, so it may hold controls. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow(row: ListRowProps): ReactElement {
  const labels = useLabels();
  const { title, subtitle, value, valueNote, status, struck, pending, trailing, onPress } = row;
  const content = (
    <>
      {row.avatar ? <Avatar {...row.avatar} /> : row.icon && <IconBubble icon={row.icon} tone={row.tone} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="shrink grow" style={ROOM_FOR_TITLE}>
          <Text
            variant="strong"
            tone={struck ? "muted" : row.titleTone}
            struck={struck}
            numberOfLines={row.titleLines}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
          {(status || pending) && (
            <View className="flex-row flex-wrap gap-1 pt-1">
              {status && <StatusTag {...status} />}
              {pending && <PendingTag />}
            </View>
          )}
        </View>
        {!!value && (
          <View className="max-w-full items-end">
            <Text variant="strong" tone={struck ? "muted" : row.valueTone} struck={struck}>
              {value}
            </Text>
            {!!valueNote && (
              <Text variant="caption" tone="muted">
                {valueNote}
              </Text>
            )}
          </View>
        )}
      </View>
      {row.chevron && <Icon name="next" size={20} color={colors.muted} />}
    </>
  );
  const layout = `flex-1 flex-row items-center gap-3 py-3 pl-4 ${trailing ? "pr-2" : "pr-4"}`;
  const name = [title, subtitle, status?.label, pending && labels.pending, value, valueNote]
    .filter(Boolean)
    .join(", ");
  return (
    <View testID={row.testID} className={`flex-row items-center ${trailing ? "pr-3" : ""}`}>
      {onPress ? (
        <Touchable namedByContent label={name} onPress={onPress} className={`rounded-card ${layout}`}>
          {content}
        </Touchable>
      ) : (
        <View accessible className={layout}>
          {content}
        </View>
      )}
      {!!trailing && <View className="py-2">{trailing}</View>}
    </View>
  );
}
