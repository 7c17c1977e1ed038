// The part that needs no React, for the server.
export { formatsFor } from "./formats.ts";
export { translatorFor } from "./translator.ts";
export { Html, html } from "./html.ts";
export * from "./entry-words.ts";
