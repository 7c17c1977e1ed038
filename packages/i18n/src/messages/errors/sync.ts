import { inThreeLanguages } from "../languages.ts";

export const syncErrors = inThreeLanguages({
  en: {
    unauthenticated: "This device was signed out. Please sign in again.",
    deleted: "This profile has been deleted.",
    key_reused: "This has been saved already.",
    offline: "This needs a connection to the server.",
    storage_full: "This device's storage is full.",
  },
  de: {
    unauthenticated: "Dieses Gerät wurde abgemeldet. Bitte melde dich neu an.",
    deleted: "Dieses Profil wurde gelöscht.",
    key_reused: "Das wurde schon gespeichert.",
    offline: "Dafür brauchst du eine Verbindung zum Server.",
    storage_full: "Der Speicher dieses Geräts ist voll.",
  },
  da: {
    unauthenticated: "Denne enhed er blevet logget ud. Log ind igen.",
    deleted: "Profilen er slettet.",
    key_reused: "Det er allerede gemt.",
    offline: "Det kræver forbindelse til serveren.",
    storage_full: "Enhedens lager er fuldt.",
  },
});
