export { CodeField } from "./account-fields.tsx";
export { JoinLinkSheet } from "./joining/JoinLinkSheet.tsx";
export { LeftBehindWrites } from "./LeftBehindWrites.tsx";
export { SharedDevice } from "./SharedDevice.tsx";
export { SignOutButton } from "./SignOutButton.tsx";
