import { Button, ConfirmDialog } from "@pocket/ui";
import { type ReactElement, useState } from "react";

/** A destructive action, behind a question. */
export function ConfirmButton({
  label,
  message,
  onConfirm,
}: {
  label: string;
  message?: string;
  onConfirm: () => unknown;
}): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button variant="quietDanger" label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={label}
        message={message}
        confirmLabel={label}
        onClose={() => setAsking(false)}
        onConfirm={confirm}
      />
    </>
  );
}
