import { device } from "@pocket/device";
import { useCallback, useEffect, useState } from "react";

/**
 * A small choice that this device keeps between starts, such as a view. It outlives a sign-out, so it must say nothing
 * about a person. The value is undefined until it has been read, and null where nothing was chosen.
 */
export function useRemembered(
  name: string,
): [value: string | null | undefined, remember: (value: string) => void] {
  const key = `pocket.1.choice.${name}`;
  const [value, setValue] = useState<string | null>();
  useEffect(() => {
    void device.storage
      .read([key])
      .catch(() => [])
      .then(([stored = null]) => setValue((chosen) => chosen ?? stored));
  }, [key]);
  const remember = useCallback(
    (chosen: string) => {
      setValue(chosen);
      // With no room to store it, the choice lasts until the app is closed.
      device.storage.write({ [key]: chosen }).catch(() => undefined);
    },
    [key],
  );
  return [value, remember];
}
