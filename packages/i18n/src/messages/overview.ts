import { inThreeLanguages } from "./languages.ts";

export const overview = inThreeLanguages({
  en: {
    firstChild: "Add your first child",
    firstChildBody: "Then set an allowance and plan chores.",
    hello: "Hi, {{name}}",
    available: "Available",
    saved: "In goals",
    earned: "Earned",
    spent: "Spent",
    chart: "The last six months",
    history: "Where did my money go?",
  },
  de: {
    firstChild: "Füge dein erstes Kind hinzu",
    firstChildBody: "Dann kommen Taschengeld und Aufgaben.",
    hello: "Hallo, {{name}}",
    available: "Verfügbar",
    saved: "In Zielen",
    earned: "Verdient",
    spent: "Ausgegeben",
    chart: "Die letzten sechs Monate",
    history: "Wo ist mein Geld hin?",
  },
  da: {
    firstChild: "Tilføj dit første barn",
    firstChildBody: "Så kan I vælge lommepenge og opgaver.",
    hello: "Hej, {{name}}",
    available: "Til rådighed",
    saved: "I mål",
    earned: "Tjent",
    spent: "Brugt",
    chart: "De sidste seks måneder",
    history: "Hvor blev mine penge af?",
  },
});
