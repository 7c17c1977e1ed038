import { useNameOf } from "@pocket/client";
import { type EntryWording, useFormat, useText } from "@pocket/i18n";
import { useMemo } from "react";

export function useEntryWording(): EntryWording {
  const t = useText();
  const format = useFormat();
  const nameOf = useNameOf();
  return useMemo(() => ({ t, format, nameOf }), [t, format, nameOf]);
}
