import type { Outcome } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormSheet } from "./forms/FormSheet.tsx";
import { useCommandForm } from "./forms/use-command-form.ts";

interface ReasonSheetProps {
  title: string;
  confirmLabel: string;
  onConfirm: (reason: string) => Promise<Outcome>;
  onClose: () => void;
}

/** A no, with an optional word on why. */
export function ReasonSheet({ title, confirmLabel, onConfirm, onClose }: ReasonSheetProps): ReactElement {
  const form = useCommandForm({
    initial: { reason: "" },
    save: ({ reason }) => onConfirm(reason),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={title}
      form={form}
      submit={{ label: confirmLabel, variant: "danger" }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={useText()("approvals.reason")}
        onSubmitEditing={form.submit}
        {...form.field("reason")}
      />
    </FormSheet>
  );
}
