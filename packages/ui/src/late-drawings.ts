export * from "./drawings.ts";

export async function loadDrawings(): Promise<unknown> {
  return undefined;
}
