import { useMe, useRecords, useToday } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { plusDays } from "@pocket/rules";
import { List, Section } from "@pocket/ui";
import type { ReactElement } from "react";

import { ChoreRow } from "../ChoreRow.tsx";

const DAYS_AN_ANSWER_IS_SHOWN = 7;

/** A child's suggestions, and what became of them. */
export function Proposals(): ReactElement | null {
  const t = useText();
  const { id } = useMe();
  const since = plusDays(useToday(), -DAYS_AN_ANSWER_IS_SHOWN);
  const own = [...useRecords("chores").values()].filter(
    ({ createdBy, state, decidedOn = "" }) => createdBy === id && (state !== "active" || decidedOn >= since),
  );
  if (own.length === 0) return null;
  return (
    <Section title={t("chores.myProposals")}>
      <List>
        {own.map((chore) => (
          <ChoreRow key={chore.id} chore={chore} />
        ))}
      </List>
    </Section>
  );
}
