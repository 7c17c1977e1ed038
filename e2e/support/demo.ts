import { pinSecret } from "@pocket/rules";
import { caller, DEMO, liveSampleFamily } from "@pocket/server/testing";

/** The sample family on a test server, with its parent and younger child signed in through the API. */
export async function demoMembers(server, now: string) {
  const codes = await liveSampleFamily(server.database, new Date(now));
  const member = async (path, body) => {
    const { memberId: id, token } = (await caller(server)("POST", path, body)).body;
    return { id, token, call: caller(server, token) };
  };
  return {
    codes,
    mia: await member("/auth/email", { mode: "signIn", ...DEMO }),
    ava: await member("/auth/join", { code: codes.Ava, pinHash: await pinSecret(DEMO.pin) }),
  };
}
