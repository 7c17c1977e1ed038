import { type Profile, useAccount, useClientState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { colors } from "@pocket/theme";
import { List, ListRow, PinField, Section } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";

/** The children who share this device. Each opens with their own PIN. */
export function Profiles(): ReactElement | null {
  const t = useText();
  const profiles = useClientState((state) => state.profiles).filter(({ isChild }) => isChild);
  const [chosen, setChosen] = useState<Profile>();
  if (profiles.length === 0) return null;
  return (
    <Section title={t("account.whoAreYou")}>
      <List>
        {profiles.map((profile) => (
          <ListRow
            key={profile.memberId}
            chevron
            title={profile.displayName}
            avatar={{ name: profile.displayName, color: profile.color ?? colors.primary }}
            onPress={() => setChosen(profile)}
          />
        ))}
      </List>
      {chosen && <PinSheet profile={chosen} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}

function PinSheet({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactElement {
  const t = useText();
  const account = useAccount();
  const form = useCommandForm({
    initial: { pin: "" },
    save: ({ pin }) => account.switchTo(profile.memberId, pin),
  });
  return (
    <FormSheet
      title={t("overview.hello", { name: profile.displayName })}
      form={form}
      submit={{ label: t("common.next") }}
      onClose={onClose}
    >
      <PinField autoFocus label={t("account.pin")} onSubmitEditing={form.submit} {...form.field("pin")} />
    </FormSheet>
  );
}
