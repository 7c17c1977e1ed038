import { type ButtonProps, Sheet } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect } from "react";

import { SubmitButton } from "./SubmitButton.tsx";
import type { FormStatus } from "./use-command-form.ts";

interface FormSheetProps {
  title: string;
  form: FormStatus;
  submit: Omit<ButtonProps, "onPress">;
  /** Under the main button. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A small form over the screen. Mount it to open it, so that it always starts fresh. */
export function FormSheet({ form, submit, footer, ...sheet }: FormSheetProps): ReactElement {
  const navigation = useNavigation();
  const { onClose } = sheet;
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);
  return (
    <Sheet
      visible
      holdsInput={form.isDirty}
      {...sheet}
      footer={
        <>
          <SubmitButton form={form} {...submit} />
          {footer}
        </>
      }
    />
  );
}
