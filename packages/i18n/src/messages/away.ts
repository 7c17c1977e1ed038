import { inThreeLanguages } from "./languages.ts";

export const away = inThreeLanguages({
  en: {
    add: "Add days away",
    title: "Away",
    isAway: "{{name}} is away",
    explained:
      "While a child is away, their chores are skipped and the children at home share their turns. Past days count too. For a child with two homes, let the days repeat.",
    repeats: {
      once: "Once",
      every1: "Every week",
      every2: "Every second week",
    },
    next: "Next: {{days}}",
    remove: "Remove days away",
    end: "End it today",
    removed: "Removed. The chores are back on the plan.",
    turnless: "{{name}} is always away on their turn at “{{title}}”, and would never do it.",
    otherOrder: "Use the other order",
    from: "First day",
    until: "Last day",
    lastDay: "Repeats until",
  },
  de: {
    add: "Abwesenheit eintragen",
    title: "Nicht zu Hause",
    isAway: "{{name}} ist nicht zu Hause",
    explained:
      "Ist ein Kind nicht zu Hause, fallen seine Aufgaben aus, und beim Abwechseln springen die anderen ein. Das geht auch rückwirkend. Hat ein Kind zwei Zuhause, lass die Tage wiederkehren.",
    repeats: {
      once: "Einmal",
      every1: "Jede Woche",
      every2: "Jede zweite Woche",
    },
    next: "Als Nächstes: {{days}}",
    remove: "Abwesenheit entfernen",
    end: "Ab heute beenden",
    removed: "Entfernt. Die Aufgaben stehen wieder im Plan.",
    turnless: "{{name}} ist nie zu Hause, wenn „{{title}}“ dran wäre, und käme nie an die Reihe.",
    otherOrder: "Andere Reihenfolge nehmen",
    from: "Erster Tag",
    until: "Letzter Tag",
    lastDay: "Wiederholt sich bis",
  },
  da: {
    add: "Tilføj fravær",
    title: "Ikke hjemme",
    isAway: "{{name}} er ikke hjemme",
    explained:
      "Når et barn ikke er hjemme, springes dets opgaver over, og de andre deles om dets ture. Det gælder også bagud i tid. Har et barn to hjem, kan dagene gentages.",
    repeats: {
      once: "Én gang",
      every1: "Hver uge",
      every2: "Hver anden uge",
    },
    next: "Næste gang: {{days}}",
    remove: "Fjern fraværet",
    end: "Stop fra i dag",
    removed: "Fjernet. Opgaverne er på planen igen.",
    turnless: "{{name}} er aldrig hjemme på sin tur til ”{{title}}” og ville aldrig få den.",
    otherOrder: "Brug den anden rækkefølge",
    from: "Første dag",
    until: "Sidste dag",
    lastDay: "Gentages til",
  },
});
