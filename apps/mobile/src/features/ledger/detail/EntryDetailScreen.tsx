import { useBalance, useEntry, useIsPending, useMe, useSessionState, useToday } from "@pocket/client";
import { entryWords } from "@pocket/i18n";
import { type Entry, isParent, questionAbout, sourceOf, type Transaction, undoObstacle } from "@pocket/rules";
import { IconBubble, List, ListRow, PendingTag, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

import { Gone } from "../../../frame/Gone.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { LINE_ICONS, toneOf } from "../looks.ts";
import { useEntryWording } from "../use-entry-wording.ts";
import { headingWords, valuesWords } from "../values-words.ts";
import { CountQuestion, EntryActions } from "./EntryActions.tsx";
import { EntryLinks } from "./EntryLinks.tsx";

export function EntryDetailScreen({ route }: ScreenProps<"EntryDetail">): ReactElement {
  const { entry, ...fetching } = useEntry(route.params.id);
  // A transfer is undone with the sibling's side, which may be older than the cache.
  useEntry(isParent(useMe()) && entry?.lead.siblingId ? entry.lead.linkedId : undefined);
  return entry ? <EntryDetail entry={entry} /> : <Gone fetching={fetching} />;
}

function EntryDetail({ entry }: { entry: Entry }): ReactElement {
  const { lead, line, amountMinor, reversal } = entry;
  const wording = useEntryWording();
  const { t, format, nameOf } = wording;
  const me = useMe();
  const records = useSessionState((state) => state.records);
  const isPending = useIsPending("transactions", (reversal ?? lead).id);
  const obstacle = undoObstacle(sourceOf(records), entry, me, useToday());
  const question = questionAbout(useBalance(lead.childId), entry);
  const { title, details } = entryWords(entry, wording);
  const heading = headingWords(line, wording);
  const tone = toneOf(line, amountMinor);
  const who = ({ createdBy }: Transaction): string => nameOf(createdBy) ?? t("common.formerMember");
  const actions = obstacle ? (
    obstacle === "undo_too_late" && (
      <Text tone="muted" center>
        {t("ledger.askAParent")}
      </Text>
    )
  ) : (
    <EntryActions entry={entry} />
  );
  return (
    <Screen title={heading} subtitle={nameOf(lead.childId)} footer={!reversal && actions}>
      <View className="items-center gap-1">
        <IconBubble icon={LINE_ICONS[line]} tone={tone} size={64} />
        <Text
          variant="balance"
          center
          struck={!!reversal}
          tone={reversal ? "muted" : tone === "positive" ? tone : "ink"}
        >
          {format.signedMoney(amountMinor)}
        </Text>
        {title !== heading && (
          <Text variant="strong" center selectable>
            {title}
          </Text>
        )}
        {[format.day(lead.date), ...details.filter((each) => each !== heading)].map((detail) => (
          <Text key={detail} tone="muted" center>
            {detail}
          </Text>
        ))}
        {isPending && (
          <View>
            <PendingTag />
          </View>
        )}
      </View>
      {question && isParent(me) && <CountQuestion entry={entry} countedOn={question.count.date} />}
      <EntryLinks entry={entry} />
      <List>
        <ListRow
          icon="person"
          tone="neutral"
          title={
            lead.createdBy
              ? t(lead.correctsId ? "ledger.correctedBy" : "ledger.recordedBy", { name: who(lead) })
              : t("ledger.automatic")
          }
          subtitle={lead.createdBy ? format.moment(lead.createdAt) : format.day(lead.recordedOn)}
        />
        {lead.before && (
          <ListRow
            testID="before"
            icon="history"
            tone="neutral"
            title={t("ledger.before")}
            subtitle={valuesWords(lead.before, wording).join(" · ")}
          />
        )}
        {reversal && (
          <ListRow
            icon="undo"
            tone="neutral"
            title={t("ledger.undoneBy", { name: who(reversal) })}
            subtitle={format.moment(reversal.createdAt)}
          />
        )}
      </List>
    </Screen>
  );
}
