import { DONE, failure, useAccount, useClient, useRecords } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { CodeField } from "../../account/index.ts";

/** For a parent without a family, or with one that has nobody else in it. */
export function InvitationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useText();
  const account = useAccount();
  const { locale } = useFormat();
  const navigation = useNavigation();
  const { serverUrl = "" } = useClient();
  const hasFamily = useRecords("families").size > 0;
  const form = useCommandForm({
    initial: { code: "" },
    async save({ code }) {
      const found = await account.lookUpCode({ code });
      if (!found.ok) return found;
      const { invitation, displayName: name } = found.value;
      if (!invitation) return failure({ code: "childs_code", field: "code", details: { name } });
      if (!hasFamily) return account.joinAsCoparent({ code, locale });
      // The link's own sheet says what is left behind, and asks.
      onClose();
      navigation.navigate("Home", undefined, { pop: true });
      account.holdLink({ code, serverUrl });
      return DONE;
    },
  });
  return (
    <FormSheet
      title={t("account.haveInvitation")}
      form={form}
      submit={{ label: t("account.join") }}
      onClose={onClose}
    >
      <CodeField
        autoFocus
        label={t("account.invitation")}
        hint={t("account.whereIsInvitation")}
        onSubmitEditing={form.submit}
        {...form.field("code")}
      />
    </FormSheet>
  );
}
