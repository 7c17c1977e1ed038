import { type Profile, useAccount } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { loadPinHashing } from "@pocket/rules";
import { colors } from "@pocket/theme";
import { Avatar, PinField, Text, Touchable, View } from "@pocket/ui";
import { type ReactElement, useEffect, useState } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { ForgottenPin } from "../account-fields.tsx";
import { usePinForm } from "../use-pin-form.ts";

/** The children who share this device, as faces that need no reading. Each opens with their own PIN. */
export function Profiles({ profiles }: { profiles: Profile[] }): ReactElement {
  const t = useText();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = profiles.find(({ memberId }) => memberId === chosenId);
  // The connection may be gone by the time a PIN is typed.
  useEffect(() => void loadPinHashing().catch(() => undefined), []);
  return (
    <View className="grow justify-center gap-6 py-6">
      <Text role="heading" variant="display" center>
        {t("account.whoAreYou")}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-3">
        {profiles.map(({ memberId, displayName, color = colors.primary }) => {
          const name = displayName || t("account.someone");
          return (
            <Touchable
              key={memberId}
              label={name}
              namedByContent
              className="w-[46%] max-w-48 items-center gap-2 rounded-card border border-line bg-surface px-1 py-4"
              onPress={() => setChosenId(memberId)}
            >
              <Avatar name={name} color={color} size={80} />
              <Text variant="strong" center className="max-w-full">
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {chosen && <PinSheet profile={chosen} onClose={() => setChosenId(undefined)} />}
    </View>
  );
}

function PinSheet({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactElement {
  const t = useText();
  const account = useAccount();
  const form = usePinForm(({ pin }) => account.switchTo(profile.memberId, pin));
  return (
    <FormSheet
      title={t("account.hello", { name: profile.displayName })}
      form={form}
      submit={{ label: t("common.next") }}
      onClose={onClose}
    >
      <PinField autoFocus label={t("account.pin")} onSubmitEditing={form.submit} {...form.field("pin")} />
      <ForgottenPin name={profile.displayName} />
    </FormSheet>
  );
}
