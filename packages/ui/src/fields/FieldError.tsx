import { colors } from "@pocket/theme";
import { type ReactElement, use, useLayoutEffect, useRef } from "react";
// eslint-disable-next-line no-restricted-imports -- it is measured
import { View } from "react-native";

import { Icon, Text } from "../base/elements";
import { ScrollAreaContext } from "../layout/ScrollArea.tsx";

const shown = new Set<{ message: string; isInView: () => Promise<boolean> }>();

/** Whether a field shows this error where it can be read without scrolling. */
export async function isErrorInView(message: string): Promise<boolean> {
  const errors = [...shown].filter((error) => error.message === message);
  return (await Promise.all(errors.map((error) => error.isInView()))).includes(true);
}

function edgesOf(view?: Pick<View, "measureInWindow"> | null): Promise<[top: number, bottom: number]> {
  return new Promise((resolve) =>
    view ? view.measureInWindow((_x, y, _width, height) => resolve([y, y + height])) : resolve([0, 0]),
  );
}

interface FieldErrorProps {
  id?: string;
  message: string;
  center?: boolean;
}

export function FieldError({ id, message, center }: FieldErrorProps): ReactElement {
  const area = use(ScrollAreaContext);
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    async function isInView(): Promise<boolean> {
      const [[top, bottom], [from, until]] = await Promise.all([
        edgesOf(view.current),
        edgesOf(area?.current?.getNativeScrollRef()),
      ]);
      return from <= top && top < bottom && bottom <= until;
    }
    const error = { message, isInView };
    shown.add(error);
    return () => void shown.delete(error);
  }, [area, message]);
  return (
    <View
      ref={view}
      id={id}
      role="alert"
      accessible
      aria-live="polite"
      className={`flex-row gap-1.5 ${center ? "justify-center" : ""}`}
    >
      <Icon name="error" size={18} color={colors.danger} />
      <Text variant="label" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
