export { CodeField } from "./account-fields.tsx";
