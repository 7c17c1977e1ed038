import { guardUnload } from "@pocket/device";
import { useText } from "@pocket/i18n";
import { ConfirmDialog, type PageProps } from "@pocket/ui";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode, useEffect, useState } from "react";

import { Screen } from "../Screen.tsx";
import { useReopenable } from "./reopening.ts";
import { SubmitButton } from "./SubmitButton.tsx";
import type { FormStatus } from "./use-command-form.ts";

interface FormScreenProps extends PageProps {
  form: FormStatus;
  submitLabel: string;
}

/** A save renders its form twice more, mostly just before the screen closes. The fields sit that out. */
const Fields = memo(
  ({ children }: { isAtRest: boolean; children: ReactNode }) => children,
  (_, { isAtRest }) => isAtRest,
);

/** A screen with a pinned save button, which asks before what was typed is lost. */
export function FormScreen({ form, submitLabel, footer, children, ...page }: FormScreenProps): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.isDirty, ({ data }) =>
    form.wasSaved() ? navigation.dispatch(data.action) : setLeaving(leaving ? undefined : data.action),
  );

  useReopenable(form);
  useEffect(() => (form.isDirty ? guardUnload() : undefined), [form.isDirty]);
  return (
    <Screen
      {...page}
      footer={
        <>
          {footer}
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      <Fields isAtRest={form.isAtRest}>{children}</Fields>
      <ConfirmDialog
        danger
        answersBack
        visible={leaving !== undefined}
        title={t("shell.leaveTitle")}
        message={t("shell.leave")}
        confirmLabel={t("shell.leaveConfirm")}
        cancelLabel={t("shell.keepEditing")}
        onClose={() => setLeaving(undefined)}
        onConfirm={() => {
          setLeaving(undefined);
          if (leaving) navigation.dispatch(leaving);
        }}
      />
    </Screen>
  );
}
