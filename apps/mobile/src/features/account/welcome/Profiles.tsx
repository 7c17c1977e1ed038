import { type Profile, useAccount, useClientState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { colors } from "@pocket/theme";
import { List, ListRow, PinField, Section } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { ForgottenPin } from "../account-fields.tsx";
import { usePinForm } from "../use-pin-form.ts";

/** The children who share this device. Each opens with their own PIN. */
export function Profiles(): ReactElement | null {
  const t = useText();
  const profiles = useClientState((state) => state.profiles).filter(({ isChild }) => isChild);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = profiles.find(({ memberId }) => memberId === chosenId);
  if (profiles.length === 0) return null;
  return (
    <Section title={t("account.whoAreYou")}>
      <List>
        {profiles.map((profile) => (
          <ListRow
            key={profile.memberId}
            chevron
            title={profile.displayName || t("account.someone")}
            avatar={{ name: profile.displayName, color: profile.color ?? colors.primary }}
            onPress={() => setChosenId(profile.memberId)}
          />
        ))}
      </List>
      {chosen && <PinSheet profile={chosen} onClose={() => setChosenId(undefined)} />}
    </Section>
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
