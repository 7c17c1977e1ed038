export { RefusedWrites } from "./RefusedWrites.tsx";
