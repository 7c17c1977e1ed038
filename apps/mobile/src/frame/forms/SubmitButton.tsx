import { Button, type ButtonProps, Notice } from "@pocket/ui";
import type { ReactElement } from "react";

import type { FormStatus } from "./use-command-form.ts";

/** A form's main button, under what stands in its way. The ways on from a refusal take its place. */
export function SubmitButton({
  form: { closed, problem, isBusy, submit },
  ...button
}: { form: FormStatus } & Omit<ButtonProps, "onPress">): ReactElement {
  const choices = (!closed && problem?.choices) || [];
  const message = closed ?? problem?.message;
  return (
    <>
      {message && (
        <Notice
          testID="form-problem"
          tone={closed || choices.length > 0 || problem?.isAlreadySo ? "warning" : "danger"}
          message={message}
        />
      )}
      {choices.map(({ label, onPress }, at) => (
        <Button
          key={label}
          label={label}
          variant={at === 0 ? "primary" : "outline"}
          busy={isBusy}
          onPress={onPress}
        />
      ))}
      {choices.length === 0 && (
        <Button busy={isBusy} onPress={submit} {...button} disabled={button.disabled || !!closed} />
      )}
    </>
  );
}
