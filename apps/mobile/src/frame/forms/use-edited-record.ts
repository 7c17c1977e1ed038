import { useState } from "react";

/** A record as its editor opened with it, whatever sync brings, and a way to catch up once the member has been told. */
export function useEditedRecord<Edited>(live: Edited): [edited: Edited, catchUp: () => void] {
  const [edited, setEdited] = useState(live);
  return [edited, () => setEdited(live)];
}
