export { OverviewScreen } from "./overview/OverviewScreen.tsx";
