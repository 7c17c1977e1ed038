import { randomUUID } from "node:crypto";

import type { FAMILY_COMMANDS } from "@pocket/rules";

import type { Cast, Samples } from "./sample.ts";

export async function familySamples({ ava, tom }: Cast): Promise<Samples<typeof FAMILY_COMMANDS>> {
  const [childId, id, joinCode] = [ava.id, randomUUID(), "XXXXXXXX"];
  return {
    editFamily: ["200 200 403 403 200 401", { name: "New", timeZone: "Europe/Berlin" }],
    editMyself: ["200 200 200 200 200 401 always", { locale: "da", notifications: false }],
    inviteCoparent: ["422 422 403 403 200 401 always", { joinCode }],
    withdrawInvitation: ["409 409 403 403 200 401 always", {}],
    signOutDevices: ["200 200 403 403 404 401 always", { id: childId }],
    removeCoparent: ["200 200 403 403 404 401 always", { id: tom.id }],
    subscribe: ["200 403 403 403 200 401 always", { planId: "monthly", receipt: "local" }],
    deleteFamily: ["200 403 403 403 200 401 always", {}],
    addChild: [
      "200 200 403 403 200 401",
      { id, displayName: "Carl", color: "#000000", birthYear: 2019, joinCode },
    ],
    editChild: ["200 200 403 403 404 401", { id: childId, displayName: "Eva" }],
    renewJoinCode: ["200 200 403 403 404 401 always", { id: childId, joinCode }],
    resetPin: ["200 200 403 403 404 401 always", { id: childId, joinCode }],
    askForDeletion: ["403 403 200 200 403 401 always", {}],
    dropDeletionRequest: ["200 200 200 404 404 401 always", { id: childId }],
    deleteChild: ["200 200 403 403 404 401 always", { id: childId }],
  };
}
