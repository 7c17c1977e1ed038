import { failure, type Outcome } from "../outcome.ts";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$)/i;

function parse(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

/** No other device can reach such an address. */
export function isOwnMachine(serverUrl: string): boolean {
  return LOOPBACK.test(serverUrl.replace(/^\w+:\/\//, ""));
}

/** Reads a server's address as people type it. Plain HTTP is for this device itself, and for development. */
export function readServerAddress(typed: string, allowsPlainHttp: boolean): Outcome<string> {
  const [, scheme, rest = ""] = /^(?:([a-z]+):\/\/)?(.*)$/is.exec(typed.trim()) ?? [];
  if (rest === "") return failure({ code: "required", field: "address" });
  const isLoopback = LOOPBACK.test(rest);
  const url = /\s/.test(rest) ? undefined : parse(`${scheme ?? (isLoopback ? "http" : "https")}://${rest}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username)
    return failure({ code: "bad_address", field: "address" });
  if (url.protocol === "http:" && !isLoopback && !allowsPlainHttp)
    return failure({ code: "insecure_address", field: "address" });
  return { ok: true, value: url.origin + url.pathname.replace(/\/+$/, "") };
}
