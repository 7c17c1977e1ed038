import { buyPlan, type Plan, restorePlan, useIsOnline, useOwnFamily, useSession } from "@pocket/client";
import { billing } from "@pocket/device";
import { formatsFor, useFormat, useText } from "@pocket/i18n";
import type { PlanId } from "@pocket/rules";
import { Button, Notice, Segments, showToast, Text, View } from "@pocket/ui";
import { type ReactElement, useEffect, useState } from "react";

import { SubmitButton } from "../../frame/forms/SubmitButton.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import { useReport } from "../../frame/refusals.tsx";
import { whatEnded } from "./ended-words.ts";

export function PlanChoice({ onSubscribed }: { onSubscribed: () => void }): ReactElement {
  const t = useText();
  const { locale } = useFormat();
  const report = useReport();
  const session = useSession();
  const isOnline = useIsOnline();
  const family = useOwnFamily();
  const [plans, setPlans] = useState<Plan[]>([]);
  useEffect(() => void billing.getPlans(family.currency).then(setPlans), [family.currency]);

  const form = useCommandForm({
    initial: { planId: (family.planId ?? "yearly") as PlanId },
    save: ({ planId }) => buyPlan(session, billing, planId),
    onSaved() {
      showToast({ message: t("paywall.subscribed") });
      onSubscribed();
    },
  });
  const restore = async (): Promise<void> => {
    if (await report(restorePlan(session, billing), t("paywall.subscribed"))) onSubscribed();
  };
  const plan = plans.find(({ id }) => id === form.values.planId);
  const isActive = family.subscriptionStatus === "active";
  const isCurrent = isActive && family.planId === plan?.id;
  return (
    <>
      <Text tone="muted">
        {t(family.subscriptionStatus === "expired" ? whatEnded(family) : "paywall.covers")}
      </Text>
      <Segments
        label={t("paywall.plan")}
        options={plans.map(({ id }) => ({ value: id, label: t(`paywall.plans.${id}`) }))}
        value={form.values.planId}
        onChange={(planId) => form.set({ planId })}
      />
      {plan && (
        <View className="items-center gap-1 py-2">
          <Text variant="balance">{formatsFor(locale, plan.currency).money(plan.priceMinor)}</Text>
          <Text tone="muted" center>
            {t(`paywall.${family.subscriptionStatus === "trial" ? "terms" : "periods"}.${plan.id}`, {
              days: plan.trialDays,
            })}
          </Text>
        </View>
      )}
      <Text variant="caption" tone="muted" center>
        {t(billing.charges ? "paywall.cancelInStore" : "paywall.nothingToCancel")}
      </Text>
      {!billing.charges && <Notice message={t("paywall.chargesNothing")} />}
      {!isOnline && <Notice tone="warning" icon="offline" message={t("paywall.offline")} />}
      <View className="gap-1">
        <SubmitButton
          form={form}
          label={t(isCurrent ? "paywall.current" : isActive ? "paywall.switch" : "paywall.subscribe")}
          disabled={!isOnline || !plan || isCurrent}
        />
        <Button
          variant="quiet"
          label={t("paywall.restore")}
          disabled={!isOnline}
          onPress={() => void restore()}
        />
      </View>
    </>
  );
}
