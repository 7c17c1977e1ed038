import { useIsPending, useMe, useNameOf } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Chore, isParent } from "@pocket/rules";
import { ListRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { pictureOf } from "../../frame/pictures/pictures.ts";
import { useWhenSubscribed } from "../subscription/index.ts";
import { STATUS_LOOKS } from "./looks.ts";
import { scheduleWords } from "./schedule-words.ts";

const PROPOSAL_LOOKS = {
  proposed: STATUS_LOOKS.done,
  active: STATUS_LOOKS.approved,
  declined: STATUS_LOOKS.rejected,
};

/** A chore's plan in one row. A child also sees how their own proposal stands. */
export function ChoreRow({ chore }: { chore: Chore }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const me = useMe();
  const {
    id,
    title,
    rewardMinor,
    assignment,
    childIds,
    state,
    reason,
    createdBy,
    proposedRewardMinor = rewardMinor,
  } = chore;
  const edit = useWhenSubscribed()(() => navigation.navigate("ChoreEditor", { id }));
  const isOwnProposal = !isParent(me) && createdBy === me.id;
  const facts = [
    scheduleWords(chore, t, format),
    chore.partOfDay && t(`board.parts.${chore.partOfDay}`),
    assignment !== "one" && t(`chores.${assignment}`),
    isParent(me) && childIds.map(nameOf).join(", "),
    isOwnProposal &&
      proposedRewardMinor !== rewardMinor &&
      t("chores.askedFor", { amount: format.money(proposedRewardMinor) }),
    reason && t("common.quoted", { text: reason }),
  ];
  const { icon, tone } = pictureOf("chore", title, chore.picture);
  const canEdit = isParent(me) || state === "proposed";
  return (
    <ListRow
      {...(isOwnProposal || state === "proposed" ? { icon: "idea" } : { icon, tone })}
      title={title}
      subtitle={facts.filter(Boolean).join(" · ")}
      value={rewardMinor > 0 ? format.money(rewardMinor) : undefined}
      valueTone="positive"
      status={
        isOwnProposal && state !== "ended"
          ? { ...PROPOSAL_LOOKS[state], label: t(`chores.proposalStates.${state}`) }
          : undefined
      }
      pending={useIsPending("chores", id)}
      onPress={canEdit ? edit : undefined}
    />
  );
}
