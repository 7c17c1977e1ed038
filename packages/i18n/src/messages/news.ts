import { inThreeLanguages } from "./languages.ts";

export const news = inThreeLanguages({
  en: {
    title: "News",
    unread: "News, {{count}} unread",
    new: "New",
    several: "{{count}} things are new",
    seeAll: "Open the app to see them all.",
    empty: "No news",
    emptyBody: "What happens to money and chores shows here for 30 days.",
    someone: "Someone",
  },
  de: {
    title: "Neuigkeiten",
    unread: "Neuigkeiten, {{count}} ungelesen",
    new: "Neu",
    several: "{{count}} Neuigkeiten",
    seeAll: "Öffne die App, um alles zu sehen.",
    empty: "Nichts Neues",
    emptyBody: "Was mit Geld und Aufgaben passiert, steht 30 Tage lang hier.",
    someone: "Jemand",
  },
  da: {
    title: "Nyheder",
    unread: "Nyheder, {{count}} ikke læst",
    new: "Ny",
    several: "{{count}} nyheder",
    seeAll: "Åbn appen for at se det hele.",
    empty: "Intet nyt",
    emptyBody: "Det, der sker med penge og opgaver, står her i 30 dage.",
    someone: "Nogen",
  },
});
