import { Button, type ButtonProps, Notice } from "@pocket/ui";
import type { ReactElement } from "react";

import type { FormStatus } from "./use-command-form.ts";

/** A form's main button, under the refusal that belongs to no field. */
export function SubmitButton({
  form,
  ...button
}: { form: FormStatus } & Omit<ButtonProps, "onPress">): ReactElement {
  return (
    <>
      {form.problem && <Notice tone="danger" message={form.problem} />}
      <Button busy={form.isBusy} onPress={form.submit} {...button} />
    </>
  );
}
