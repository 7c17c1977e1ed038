import { Button, type ButtonProps, isErrorInView, Notice } from "@pocket/ui";
import { type ReactElement, useEffect, useState } from "react";

import type { FormStatus } from "./use-command-form.ts";

/** A refusal, unless its field already shows it in view. Each tap on the button looks again. */
function useUnseen(message: string | undefined, isBusy: boolean): string | undefined {
  const [unseen, setUnseen] = useState<string>();
  useEffect(() => {
    if (message && !isBusy)
      void isErrorInView(message).then((isSeen) => setUnseen(isSeen ? undefined : message));
  }, [message, isBusy]);
  return unseen === message ? message : undefined;
}

/** A form's main button, under what stands in its way. The ways on from a refusal take its place. */
export function SubmitButton({
  form: { closed, problem, isBusy, submit },
  ...button
}: { form: FormStatus } & Omit<ButtonProps, "onPress">): ReactElement {
  const choices = (!closed && problem?.choices) || [];
  const unseen = useUnseen(problem?.message, isBusy);
  const message = closed ?? (choices.length > 0 ? problem?.message : unseen);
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
