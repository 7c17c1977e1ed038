import { inThreeLanguages } from "./languages.ts";

export const terms = inThreeLanguages({
  "en": {
    "lines": {
      "allowance": "Allowance",
      "reward": "Chore reward",
      "deposit": "Deposit",
      "spend": "Spending",
      "toGoal": "Saved for a goal",
      "fromGoal": "Taken from a goal",
      "adjustment": "Adjustment",
      "opening": "Opening balance",
      "cash": "Paid out in cash",
      "count": "Money counted",
      "advance": "Advance",
      "toys": "Toys",
      "games": "Games",
      "food": "Food",
      "clothes": "Clothes",
      "gifts": "Gifts",
      "other": "Other"
    },
    "statuses": {
      "open": "Open",
      "done": "Done",
      "approved": "Approved",
      "rejected": "Rejected",
      "missed": "Missed",
      "skipped": "Skipped"
    }
  },
  "de": {
    "lines": {
      "allowance": "Taschengeld",
      "reward": "Belohnung",
      "deposit": "Einzahlung",
      "spend": "Ausgabe",
      "toGoal": "Für ein Ziel gespart",
      "fromGoal": "Aus einem Ziel genommen",
      "adjustment": "Anpassung",
      "opening": "Startguthaben",
      "cash": "Bar ausgezahlt",
      "count": "Geld gezählt",
      "advance": "Vorschuss",
      "toys": "Spielzeug",
      "games": "Spiele",
      "food": "Essen",
      "clothes": "Kleidung",
      "gifts": "Geschenke",
      "other": "Anderes"
    },
    "statuses": {
      "open": "Offen",
      "done": "Erledigt",
      "approved": "Bestätigt",
      "rejected": "Abgelehnt",
      "missed": "Verpasst",
      "skipped": "Ausgelassen"
    }
  },
  "da": {
    "lines": {
      "allowance": "Lommepenge",
      "reward": "Belønning",
      "deposit": "Indbetaling",
      "spend": "Køb",
      "toGoal": "Sparet op til et mål",
      "fromGoal": "Taget fra et mål",
      "adjustment": "Justering",
      "opening": "Startsaldo",
      "cash": "Udbetalt kontant",
      "count": "Penge talt op",
      "advance": "Forskud",
      "toys": "Legetøj",
      "games": "Spil",
      "food": "Mad",
      "clothes": "Tøj",
      "gifts": "Gaver",
      "other": "Andet"
    },
    "statuses": {
      "open": "Åben",
      "done": "Udført",
      "approved": "Godkendt",
      "rejected": "Afvist",
      "missed": "Misset",
      "skipped": "Sprunget over"
    }
  }
});
