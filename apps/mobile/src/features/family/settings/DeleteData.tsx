import { useMe, useSession } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { isOwner, isParent } from "@pocket/rules";
import { Notice } from "@pocket/ui";
import type { ReactElement } from "react";

import { ConfirmButton } from "../../../frame/ConfirmButton.tsx";
import { useReport } from "../../../frame/refusals.tsx";

/** The owner deletes the family, the co-parent their account, and a child asks the parents. */
export function DeleteData(): ReactElement {
  const t = useText();
  const report = useReport();
  const session = useSession();
  const { id, role, deletionAskedAt } = useMe();
  if (isOwner({ role }))
    return (
      <ConfirmButton
        label={t("settings.deleteFamily")}
        message={t("settings.deleteFamilyBody")}
        onConfirm={() => report(session.submit("deleteFamily", {}))}
      />
    );
  if (isParent({ role }))
    return (
      <ConfirmButton
        label={t("settings.deleteMyData")}
        message={t("settings.removeCoparentBody")}
        onConfirm={() => report(session.submit("removeCoparent", { id }))}
      />
    );
  if (deletionAskedAt)
    return (
      <Notice
        message={t("settings.deletionAsked")}
        action={{
          label: t("settings.withdrawDeletion"),
          onPress: () => report(session.submit("dropDeletionRequest", { id })),
        }}
      />
    );
  return (
    <ConfirmButton
      label={t("settings.deleteMyData")}
      message={t("settings.askForDeletion")}
      onConfirm={() => report(session.submit("askForDeletion", {}))}
    />
  );
}
