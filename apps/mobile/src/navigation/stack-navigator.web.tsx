import { View } from "@pocket/ui";
import { createNavigatorFactory, StackRouter, useNavigationBuilder } from "@react-navigation/native";
import type { NativeStackNavigatorProps } from "@react-navigation/native-stack";
import { Fragment, type ReactElement } from "react";

import type { Stack as NativeStack } from "./stack-navigator.tsx";

/** The native stack's web view takes covered screens out of the layout, so that going back has to do it all again. */
function LayeredStack(props: NativeStackNavigatorProps): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <View className="relative flex-1">
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
      ))}
    </View>,
  );
}

export const Stack: typeof NativeStack = createNavigatorFactory(LayeredStack)();
