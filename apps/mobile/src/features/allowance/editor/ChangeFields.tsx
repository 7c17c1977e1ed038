import { type Changeover, isSameRhythm, nextPaydays, plusDays } from "@pocket/rules";
import { colors } from "@pocket/theme";
import { Button, DateField, Icon, List, Section, Text, Touchable, View } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { usePaydayWording } from "../payday-words.ts";
import { type AllowanceValues, type Edited, runningTerms } from "./allowance-values.ts";
import { useForeseen } from "./use-foreseen.ts";

interface ChangeProps {
  childId: string;
  form: CommandForm<AllowanceValues>;
  edited: Edited;
}

/** When a new amount or rhythm begins, and what becomes of the days between. Until there is one, nothing. */
export function ChangeFields(props: ChangeProps): ReactElement | false {
  const { form, edited } = props;
  const { t, format, today } = usePaydayWording();
  const running = runningTerms(edited);
  const { laterStart } = form.values;
  const isNewRhythm = !!running && !isSameRhythm(form.values, running);
  return (
    (isNewRhythm || form.amountOf("amountMinor") !== running?.amountMinor) && (
      <>
        {isNewRhythm && <ChangeoverChoice {...props} />}
        <View>
          <DateField
            label={t("allowance.start")}
            min={plusDays(today, 1)}
            text={laterStart ? format.day(laterStart) : t("allowance.change.soon")}
            {...form.field("laterStart")}
          />
          {!!laterStart && (
            <Button
              size="small"
              variant="quiet"
              className="self-start"
              label={t("allowance.change.soon")}
              onPress={() => form.set({ laterStart: "" })}
            />
          )}
        </View>
      </>
    )
  );
}

/** A choice's first two payouts under the change, in words. */
function useChoice(
  changeover: Changeover,
  { childId, form, edited }: ChangeProps,
): { changeover: Changeover; payouts?: string } {
  const { t, format, day } = usePaydayWording();
  const foreseen = useForeseen(childId, { values: { ...form.values, changeover }, seen: form.seen }, edited);
  if (!foreseen) return { changeover };
  const { allowance, paidNow } = foreseen;
  const payouts = [
    ...paidNow,
    ...nextPaydays({ ...allowance, paused: false }, format.currency, 2, allowance.pending?.from),
  ]
    .slice(0, 2)
    .map(({ date, amountMinor }) =>
      t("allowance.next", { amount: format.money(amountMinor), day: day(date) }),
    );
  return { changeover, payouts: payouts.join("\n") };
}

function ChangeoverChoice(props: ChangeProps): ReactElement | false {
  const { t } = usePaydayWording();
  const { form } = props;
  const all = [useChoice("bridge", props), useChoice("skip", props), useChoice("restart", props)];
  const chosen = all.find(({ changeover }) => changeover === form.values.changeover);
  // Choices that pay the same are one choice.
  const choices = all.filter(
    ({ payouts }, at) => payouts && all.findIndex((each) => each.payouts === payouts) === at,
  );
  const hasBridge = all[0]?.payouts !== all[1]?.payouts;
  return (
    choices.length > 1 && (
      <Section title={t("allowance.change.choice")}>
        <View role="radiogroup" aria-label={t("allowance.change.choice")}>
          <List>
            {choices.map(({ changeover, payouts }) => {
              const isChosen = payouts === chosen?.payouts;
              const label = t(
                `allowance.change.choices.${changeover === "bridge" && !hasBridge ? "wait" : changeover}`,
              );
              return (
                <Touchable
                  key={changeover}
                  namedByContent
                  role="radio"
                  label={label}
                  checked={isChosen}
                  className="flex-row items-center gap-3 px-4 py-2.5"
                  onPress={() => form.set({ changeover })}
                >
                  <Icon
                    name={isChosen ? "checked" : "open"}
                    color={isChosen ? colors.primary : colors.muted}
                  />
                  <View className="flex-1">
                    <Text variant="strong">{label}</Text>
                    <Text variant="caption" tone="muted">
                      {payouts}
                    </Text>
                  </View>
                </Touchable>
              );
            })}
          </List>
        </View>
      </Section>
    )
  );
}
