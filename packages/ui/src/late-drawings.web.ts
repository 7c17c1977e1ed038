import { loadedLater } from "./base/loaded-later.tsx";

// These bring d3 and SVG, which the balance need not wait for. A phone has them in its one bundle.
const { load, part } = loadedLater(() => import("./drawings.ts"));

export const loadDrawings = load;
export const EarnedSpentChart = part((drawings) => drawings.EarnedSpentChart);
export const QrCode = part((drawings) => drawings.QrCode);
export const RingChart = part((drawings) => drawings.RingChart);
export const WelcomeArt = part((drawings) => drawings.WelcomeArt);
