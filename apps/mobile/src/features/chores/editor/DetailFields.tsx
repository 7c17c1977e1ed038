import { useText } from "@pocket/i18n";
import { PARTS_OF_DAY } from "@pocket/rules";
import { ChipChoice, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { PictureRow } from "../../../frame/pictures/PictureRow.tsx";
import type { ChoreValues } from "./chore-values.ts";

const PARTS = ["anyTime", ...PARTS_OF_DAY] as const;

export function DetailFields({ form }: { form: CommandForm<ChoreValues> }): ReactElement {
  const t = useText();
  return (
    <>
      <ChipChoice
        label={t("chores.partOfDay")}
        options={PARTS.map((value) => ({ value, label: t(`board.parts.${value}`) }))}
        {...form.field("partOfDay")}
      />
      <PictureRow subject="chore" title={form.values.title} {...form.field("picture")} />
      <TextField multiline label={t("chores.note")} {...form.field("note")} />
    </>
  );
}
