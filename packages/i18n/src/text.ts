// The part that needs no React, for the server.
export { formatsFor } from "./formats.ts";
export { LANGUAGE_NAMES, translatorFor } from "./translator.ts";
export { html } from "./html.ts";
export * from "./entry-words.ts";
