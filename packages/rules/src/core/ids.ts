import { parse, v5 } from "uuid";

// Stored ids depend on this value, so it never changes.
const NAMESPACE = parse("6f1d3c52-8a47-4b0e-9c35-d27e40b9a8f1");
const encoder = new TextEncoder();

/** The same parts give the same id on a device and on the server, so offline commands can build on each other. */
export function derivedId(...parts: string[]): string {
  return v5(encoder.encode(parts.join("/")), NAMESPACE);
}
