export { writeWords } from "./write-words.ts";
