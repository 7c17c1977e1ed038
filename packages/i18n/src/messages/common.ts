import { inThreeLanguages } from "./languages.ts";

export const common = inThreeLanguages({
  "en": {
    "appName": "Pocket Money",
    "save": "Save",
    "cancel": "Cancel",
    "delete": "Delete",
    "edit": "Edit",
    "back": "Back",
    "close": "Close",
    "retry": "Try again",
    "done": "Done",
    "today": "Today",
    "yesterday": "Yesterday",
    "tomorrow": "Tomorrow",
    "pending": "Pending",
    "loading": "Loading",
    "showPassword": "Show password",
    "hidePassword": "Hide password",
    "formerMember": "A former family member",
    "tabs": {
      "overview": "Overview",
      "calendar": "Calendar",
      "goals": "Goals",
      "settings": "Settings"
    }
  },
  "de": {
    "appName": "Taschengeld",
    "save": "Speichern",
    "cancel": "Abbrechen",
    "delete": "Löschen",
    "edit": "Bearbeiten",
    "back": "Zurück",
    "close": "Schließen",
    "retry": "Noch einmal",
    "done": "Fertig",
    "today": "Heute",
    "yesterday": "Gestern",
    "tomorrow": "Morgen",
    "pending": "Ausstehend",
    "loading": "Lädt",
    "showPassword": "Passwort zeigen",
    "hidePassword": "Passwort verbergen",
    "formerMember": "Ein früheres Familienmitglied",
    "tabs": {
      "overview": "Übersicht",
      "calendar": "Kalender",
      "goals": "Ziele",
      "settings": "Einstellungen"
    }
  },
  "da": {
    "appName": "Lommepenge",
    "save": "Gem",
    "cancel": "Annuller",
    "delete": "Slet",
    "edit": "Rediger",
    "back": "Tilbage",
    "close": "Luk",
    "retry": "Prøv igen",
    "done": "Færdig",
    "today": "I dag",
    "yesterday": "I går",
    "tomorrow": "I morgen",
    "pending": "Afventer",
    "loading": "Indlæser",
    "showPassword": "Vis adgangskode",
    "hidePassword": "Skjul adgangskode",
    "formerMember": "Et tidligere familiemedlem",
    "tabs": {
      "overview": "Overblik",
      "calendar": "Kalender",
      "goals": "Mål",
      "settings": "Indstillinger"
    }
  }
});
