import { useGoals } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { LIMITS } from "@pocket/rules";
import { AmountField, Button, Chip, ChipChoice, Segments, SwitchRow, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { restingWords } from "../payday-words.ts";
import type { AllowanceValues, TypedShare } from "./allowance-values.ts";

const SHARE_KINDS = ["percent", "fixed"] as const;
const USUAL_PERCENT = "10";

export function SavingsRow({
  form,
  childId,
}: {
  form: CommandForm<AllowanceValues>;
  childId: string;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const { live, bought } = useGoals(childId);
  const { value: shares, onChange: setShares, error } = form.field("savings");
  const isFree = ({ id }: { id: string }): boolean => !shares.some(({ goalId }) => goalId === id);
  const add = (): void =>
    setShares([...shares, { goalId: live.find(isFree)?.id ?? "", kind: "percent", typed: USUAL_PERCENT }]);
  const change = (at: number, changed: Partial<TypedShare>): void =>
    setShares(shares.map((share, place) => (place === at ? { ...share, ...changed } : share)));

  // A goal that is made from here is chosen for the share that it was made for.
  const making = useRef<{ at: number; known: string[] }>(undefined);
  const chooseMade = useEffectEvent(() => {
    const made = making.current && live.find(({ id }) => !making.current?.known.includes(id));
    if (!making.current || !made) return;
    change(making.current.at, { goalId: made.id });
    making.current = undefined;
  });
  useEffect(() => chooseMade(), [live]);
  const makeGoal = (at: number): void => {
    making.current = { at, known: live.map(({ id }) => id) };
    navigation.navigate("GoalEditor", { childId });
  };

  return (
    <SwitchRow
      label={t("allowance.saving")}
      hint={t("allowance.savingHint")}
      value={shares.length > 0}
      onChange={(isOn) => (isOn ? add() : setShares([]))}
    >
      {shares.map(({ goalId, kind, typed }, at) => {
        const resting = bought.filter(({ id }) => id === goalId);
        const goals = [...resting, ...live.filter((goal) => goal.id === goalId || isFree(goal))];
        const [, place, faulty] = form.refusal?.field?.split(".") ?? [];
        const ownError = place === String(at) ? error : undefined;
        return (
          <View key={at} testID="share" className={`gap-3 ${at > 0 ? "border-t border-line pt-3" : ""}`}>
            <ChipChoice
              label={t("allowance.savingFor")}
              hint={restingWords(
                goals.find(({ id }) => id === goalId),
                t,
              )}
              error={faulty === "goalId" ? ownError : undefined}
              options={goals.map(({ id, name }) => ({ value: id, label: name }))}
              value={goalId}
              onChange={(chosen) => change(at, { goalId: chosen })}
            >
              <Chip icon="add" label={t("goals.add")} onPress={() => makeGoal(at)} />
            </ChipChoice>
            <Segments
              label={t("allowance.savingShare")}
              options={SHARE_KINDS.map((value) => ({ value, label: t(`allowance.${value}`) }))}
              value={kind}
              // 25 percent must not turn into 25.00.
              onChange={(chosen) => chosen !== kind && change(at, { kind: chosen, typed: "" })}
            />
            <AmountField
              label={t("allowance.savingShare")}
              currency={kind === "fixed" ? format.currencySign : "%"}
              error={faulty === "goalId" ? undefined : ownError}
              value={typed}
              onChange={(text) => change(at, { typed: text })}
            />
            {shares.length > 1 && (
              <Button
                size="small"
                variant="quietDanger"
                label={t("allowance.removeShare")}
                onPress={() => setShares(shares.filter((_, other) => other !== at))}
              />
            )}
          </View>
        );
      })}
      {shares.length < LIMITS.savingShares && (
        <Button size="small" variant="quiet" icon="add" label={t("allowance.anotherShare")} onPress={add} />
      )}
    </SwitchRow>
  );
}
