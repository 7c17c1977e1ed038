import { useSession, useSessionState } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";

import type { Wording } from "./wording.ts";

export function useWording(): Wording {
  const t = useText();
  const records = useSessionState((state) => state.records);
  return {
    t,
    format: useFormat(),
    records,
    readerId: useSession().memberId,
    nameOf: (memberId) => records.members.get(memberId ?? "")?.displayName ?? t("news.someone"),
  };
}
