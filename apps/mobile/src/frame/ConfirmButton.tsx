import { Button, ConfirmDialog, type ConfirmDialogProps } from "@pocket/ui";
import { type ReactElement, useState } from "react";

interface ConfirmButtonProps extends Pick<ConfirmDialogProps, "message" | "alternative"> {
  label: string;
  /** The label, unless given. */
  confirmLabel?: string;
  onConfirm: () => unknown;
}

/** A destructive action, behind a question. */
export function ConfirmButton({
  label,
  message,
  confirmLabel = label,
  alternative,
  onConfirm,
}: ConfirmButtonProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const answering = (action: () => unknown) => (): void => {
    setAsking(false);
    action();
  };
  return (
    <>
      <Button variant="quietDanger" label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={label}
        message={message}
        confirmLabel={confirmLabel}
        alternative={alternative && { ...alternative, onPress: answering(alternative.onPress) }}
        onClose={() => setAsking(false)}
        onConfirm={answering(onConfirm)}
      />
    </>
  );
}
