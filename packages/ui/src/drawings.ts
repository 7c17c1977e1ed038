export * from "./base/QrCode.tsx";
export * from "./charts/EarnedSpentChart.tsx";
export * from "./charts/RingChart.tsx";
export * from "./feedback/WelcomeArt.tsx";
