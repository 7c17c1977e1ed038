import { inThreeLanguages } from "../languages.ts";

export const syncErrors = inThreeLanguages({
  en: {
    unauthenticated:
      "This device was signed out. A parent signs in again, and a child needs a new join code.",
    deleted: "This profile has been deleted.",
    key_reused: "This has been saved already.",
    offline: "This needs a connection to the server.",
    storage_full: "This device's storage is full.",
    currency_changed: "The amount was typed in {{typedIn}}, but the family now uses {{currency}}.",
    unknown_command: "Another version of the app made this change, and this one cannot send it.",
    app_outdated: "The server has been updated. Please update the app.",
    server_outdated: "The app is newer than the server. Ask whoever runs the server to update it.",
    too_many_waits: "The app is open in too many tabs. Close some of them.",
    rule_failed: "The app could not work out this change.",
    count_not_repeated: "A count is not sent again. Please count the money anew.",
  },
  de: {
    unauthenticated:
      "Dieses Gerät wurde abgemeldet. Eltern melden sich neu an, und ein Kind braucht einen neuen Code.",
    deleted: "Dieses Profil wurde gelöscht.",
    key_reused: "Das wurde schon gespeichert.",
    offline: "Dafür brauchst du eine Verbindung zum Server.",
    storage_full: "Der Speicher dieses Geräts ist voll.",
    currency_changed:
      "Der Betrag wurde in {{typedIn}} eingegeben, aber die Familie nutzt jetzt {{currency}}.",
    unknown_command:
      "Diese Änderung stammt aus einer anderen Version der App. Diese Version kann sie nicht senden.",
    app_outdated: "Der Server wurde aktualisiert. Bitte aktualisiere die App.",
    server_outdated:
      "Die App ist neuer als der Server. Bitte die Person, die ihn betreibt, ihn zu aktualisieren.",
    too_many_waits: "Die App ist in zu vielen Tabs geöffnet. Schließe ein paar davon.",
    rule_failed: "Die App konnte diese Änderung nicht berechnen.",
    count_not_repeated: "Eine Zählung wird nicht erneut gesendet. Bitte zähle das Geld neu.",
  },
  da: {
    unauthenticated:
      "Denne enhed er blevet logget ud. En forælder logger ind igen, og et barn skal have en ny kode.",
    deleted: "Profilen er slettet.",
    key_reused: "Det er allerede gemt.",
    offline: "Det kræver forbindelse til serveren.",
    storage_full: "Enhedens lager er fuldt.",
    currency_changed: "Beløbet blev skrevet i {{typedIn}}, men familien bruger nu {{currency}}.",
    unknown_command: "Ændringen er lavet i en anden version af appen, og denne version kan ikke sende den.",
    app_outdated: "Serveren er blevet opdateret. Opdater appen.",
    server_outdated: "Appen er nyere end serveren. Bed den, der står for serveren, om at opdatere den.",
    too_many_waits: "Appen er åben i for mange faner. Luk nogle af dem.",
    rule_failed: "Appen kunne ikke beregne denne ændring.",
    count_not_repeated: "En optælling sendes ikke igen. Tæl pengene på ny.",
  },
});
