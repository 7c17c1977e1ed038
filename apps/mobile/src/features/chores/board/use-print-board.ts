import { useOwnFamily } from "@pocket/client";
import { printPage } from "@pocket/device";
import { useFormat, useText } from "@pocket/i18n";
import { loadIconFontFace } from "@pocket/ui";

import { useBadges } from "./marks.ts";
import { type BoardToPrint, printedBoard } from "./printed-board.ts";

export function usePrintBoard(): (board: BoardToPrint) => Promise<void> {
  const t = useText();
  const format = useFormat();
  const badges = useBadges();
  const familyName = useOwnFamily().name;
  return async (board) =>
    printPage(printedBoard(board, { t, format, badges, familyName, fontFace: await loadIconFontFace() }));
}
