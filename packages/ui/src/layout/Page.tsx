import { space, type TextVariant, typeScale } from "@pocket/theme";
import { type ReactElement, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AboveKeyboard, Text, View } from "../base/elements";
import { useLabels } from "../base/labels.ts";
import { type Action, FloatingAdd, IconAction, type IconActionProps } from "../controls/IconButtons.tsx";
import { useIsWide } from "./Columns.tsx";
import { ROOM_FOR_FLOATING_BUTTON } from "./page-list-props.ts";
import { ScrollArea } from "./ScrollArea.tsx";

const WIDTHS = { column: "w-full max-w-column self-center", spread: "w-full max-w-spread self-center" };
const LETTER_WIDTH_EM = 0.53;

export interface PageProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: readonly IconActionProps[];
  /** Stays between the header and the body, as the offline notice does. */
  banner?: ReactNode;
  /** When false the body fills the page without a gutter, for a `PageList`. */
  scroll?: boolean;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  add?: Action;
  /** The page uses the whole of a wide window, for content that is arranged in `Columns`. */
  wide?: boolean;
  /** The tab bar below already clears the home bar. */
  inTabs?: boolean;
  testID?: string;
  children: ReactNode;
}

export function Page({
  banner,
  scroll = true,
  footer,
  add,
  wide,
  inTabs,
  testID,
  children,
  ...header
}: PageProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const width = useIsWide() && wide ? "spread" : "column";
  const frame = WIDTHS[width];
  return (
    <View
      role="main"
      testID={testID}
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: inTabs ? 0 : bottom }}
    >
      <AboveKeyboard>
        <Heading {...header} pageWidth={width} />
        {!!banner && <View className={`${frame} gap-2 px-gutter`}>{banner}</View>}
        <View className="relative flex-1">
          {scroll ? (
            <ScrollArea contentContainerStyle={{ flexGrow: 1 }}>
              <View
                className={`${frame} grow gap-section px-gutter pt-2`}
                style={{ paddingBottom: add ? ROOM_FOR_FLOATING_BUTTON : space.gutter }}
              >
                {children}
              </View>
            </ScrollArea>
          ) : (
            <View className={`${frame} flex-1`}>{children}</View>
          )}
          {add && (
            <View pointerEvents="box-none" className={`${frame} absolute bottom-0 h-18`}>
              <FloatingAdd {...add} />
            </View>
          )}
        </View>
        {!!footer && (
          <View className="border-t border-line">
            <View className={`${WIDTHS.column} gap-2 px-gutter py-3`}>{footer}</View>
          </View>
        )}
      </AboveKeyboard>
    </View>
  );
}

/** A title stays large while it fits one line beside the buttons, and medium while it fits two. */
function useTitleSize(title: string, buttons: number, widest: number): TextVariant {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, widest) - 2 * space.gutter - buttons * (space.target + 8);
  const linesAs = (variant: TextVariant, { length } = title): number =>
    (length * typeScale[variant].fontSize * fontScale * LETTER_WIDTH_EM) / room;
  if (linesAs("title") <= 1) return "title";
  const keepsWordsWhole = title.split(/[\s-]/).every((word) => linesAs("heading", word) <= 1);
  return keepsWordsWhole && linesAs("heading") <= 2 ? "heading" : "strong";
}

function Heading({
  title,
  subtitle,
  onBack,
  actions = [],
  pageWidth,
}: Pick<PageProps, "title" | "subtitle" | "onBack" | "actions"> & {
  pageWidth: keyof typeof WIDTHS;
}): ReactElement | null {
  const labels = useLabels();
  const size = useTitleSize(title ?? "", actions.length + (onBack ? 1 : 0), space[pageWidth]);
  if (!title && !onBack && actions.length === 0) return null;
  return (
    <View className={`${WIDTHS[pageWidth]} min-h-17 flex-row items-center gap-2 px-gutter pb-2 pt-4`}>
      {onBack && <IconAction icon="back" label={labels.back} onPress={onBack} />}
      <View className={`flex-1 ${onBack ? "pl-1" : ""}`}>
        {!!title && (
          <Text role="heading" aria-level={1} variant={size}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {actions.map((action) => (
        <IconAction key={action.icon} {...action} />
      ))}
    </View>
  );
}
