import { useChildren, useCommand } from "@pocket/client";
import { pushGateway } from "@pocket/device";
import { useEffect } from "react";

/** Asks once the family has a child, since there is nothing to tell before that. The system asks only once. */
export function useNotificationPermission(wanted: boolean, storedEndpoint: string | undefined): void {
  const editMyself = useCommand("editMyself");
  const isDue = useChildren().length > 0 && wanted;
  const isStored = storedEndpoint !== undefined;
  useEffect(() => {
    if (!isDue) return;
    void pushGateway.register().then((pushEndpoint) => {
      if (pushEndpoint && !isStored) void editMyself({ pushEndpoint });
    });
  }, [isDue, isStored, editMyself]);
}
