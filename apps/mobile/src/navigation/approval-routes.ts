
import type { Screens } from "./stack.tsx";

export type ApprovalRoutes = {
  Approvals: undefined;
  Occurrence: { id: string };
};

export const APPROVAL_SCREENS: Screens<ApprovalRoutes> = {};
